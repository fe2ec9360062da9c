import { buffer } from 'node:stream/consumers';

import { getMediaFileName, getMemeMediaKeys, getUserMediaKey } from '@quipstash/core/mediaKeys';
import { uniqBy } from 'es-toolkit';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import type { ImportJobDocument, MemeDocument, SyncedCollectionName } from '../../models/documents';
import { findEmbedding, putEmbedding } from '../../models/embeddings';
import { getFingerprintReference } from '../../models/fingerprints';
import { getQueryData, getSyncedCollection } from '../../models/references';
import { moveEntitlements } from '../billing/moveEntitlements';
import { getUploadParts } from '../imports/uploadParts';
import { createCollection, resolveCollectionId } from '../sync/collectionEdits';
import { enqueueStagedTasks } from '../sync/enqueueStagedTasks';
import { reserveTagging } from '../tagging/tagQuota';

function listLiveDocuments<Name extends SyncedCollectionName>(userId: string, name: Name) {
  return getQueryData(getSyncedCollection(userId, name).where('deleted', '==', false));
}

function getTargetKey(key: string, targetId: string): string {
  return getUserMediaKey(targetId, getMediaFileName(key));
}

async function copyMedia({ mediaStore }: BackendContext, keys: string[], targetId: string): Promise<void> {
  for (const key of keys) {
    const metadata = await mediaStore.getMetadata(key);
    if (metadata)
      await mediaStore.put(
        getTargetKey(key, targetId),
        await buffer(mediaStore.readBytes(key)),
        metadata.mime,
      );
  }
}

async function copyMeme(context: BackendContext, meme: MemeDocument, targetId: string): Promise<void> {
  if ((await getSyncedCollection(targetId, 'memes').doc(meme.id).get()).exists) return;
  await copyMedia(context, getMemeMediaKeys(meme), targetId);
  const committed = await commitChanges(targetId, async (changes) => {
    if (await changes.getDocument('memes', meme.id)) return changes;
    const collectionItems = [];
    for (const item of meme.collectionItems) {
      const collectionId = await resolveCollectionId(changes, item.collectionId);
      if (collectionId) collectionItems.push({ ...item, collectionId });
    }
    const copy: MemeDocument = {
      ...meme,
      userId: targetId,
      mediaKey: getTargetKey(meme.mediaKey, targetId),
      thumbKey: getTargetKey(meme.thumbKey, targetId),
      sendKey: getTargetKey(meme.sendKey, targetId),
      collectionItems: uniqBy(collectionItems, (item) => item.collectionId),
      taggingStartedAt: null,
    };
    changes.putDocument(
      'memes',
      meme.tagStatus === 'tagging' ? reserveTagging(changes, copy, context.clock.now()) : copy,
    );
    changes.updateUser({ storageBytes: changes.user.storageBytes + meme.storedBytes });
    const embedding = await findEmbedding(meme.userId, meme.id);
    if (embedding) putEmbedding(changes, meme.id, embedding);
    const fingerprint = (await getFingerprintReference(meme.userId, meme.id).get()).data();
    if (fingerprint) changes.batch.set(getFingerprintReference(targetId, meme.id), fingerprint);
    return changes;
  });
  await enqueueStagedTasks(context, committed);
}

async function copyImportJob(
  context: BackendContext,
  job: ImportJobDocument,
  targetId: string,
): Promise<void> {
  await copyMedia(
    context,
    getUploadParts(job).map((part) => part.key),
    targetId,
  );
  const committed = await commitChanges(targetId, async (changes) => {
    if (await changes.getDocument('importJobs', job.id)) return changes;
    changes.putDocument('importJobs', {
      ...job,
      userId: targetId,
      status: job.status === 'downloading' ? 'queued' : job.status,
    });
    return changes;
  });
  await enqueueStagedTasks(context, committed);
}

/** Copies a closing account's library to `targetId`. Ids are kept, so a repeated call skips what has arrived. */
export async function moveLibrary(
  context: BackendContext,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await moveEntitlements(context, sourceId, targetId);
  for (const collection of await listLiveDocuments(sourceId, 'collections')) {
    await commitChanges(targetId, (changes) =>
      createCollection(changes, { ...collection, userId: targetId }),
    );
  }
  for (const meme of await listLiveDocuments(sourceId, 'memes')) await copyMeme(context, meme, targetId);
  for (const job of await listLiveDocuments(sourceId, 'importJobs')) {
    if (job.status !== 'done') await copyImportJob(context, job, targetId);
  }
}
