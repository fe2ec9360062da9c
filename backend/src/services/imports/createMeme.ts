import { RefusalError } from '@quipstash/core/errors';
import type { ImportJob } from '@quipstash/core/models/importJob';
import { NEW_MEME_DEFAULTS } from '@quipstash/core/models/meme';
import { v5 as createNameBasedUuid } from 'uuid';

import type { BackendContext } from '../../context';
import { commitChanges, type ChangeSet } from '../../models/changeSet';
import type { MemeDocument } from '../../models/documents';
import { getFingerprintReference } from '../../models/fingerprints';
import { getSyncedCollection } from '../../models/references';
import { registerFingerprint } from '../duplicates/registerFingerprint';
import { normalizeMedia } from '../media/normalizeMedia';
import { withTemporaryDirectory } from '../storage/temporaryFiles';
import { resolveCollectionId } from '../sync/collectionEdits';
import { enqueueStagedTasks } from '../sync/enqueueStagedTasks';
import { reserveTagging } from '../tagging/tagQuota';
import type { ImportItem } from './importSource';
import { deleteMemeMedia, storeMemeMedia } from './memeMedia';
import { assertStorageAvailable } from './storageLimit';

/** Derived from the job, so a repeated task creates no second meme. The first item takes the job's id. */
function getMemeId(jobId: string, itemIndex: number): string {
  return itemIndex === 0 ? jobId : createNameBasedUuid(String(itemIndex), jobId);
}

function prepareMeme(
  context: BackendContext,
  job: ImportJob,
  item: ImportItem,
  itemIndex: number,
): Promise<MemeDocument> {
  const { userId, composition } = job;
  const id = getMemeId(job.id, itemIndex);
  return withTemporaryDirectory(async (directory) => {
    const media = await normalizeMedia(item.path, directory);
    const [storedMedia, duplicateOfId] = await Promise.all([
      storeMemeMedia(context.mediaStore, userId, id, media),
      composition ? null : registerFingerprint(context, userId, id, media),
    ]);
    return {
      ...NEW_MEME_DEFAULTS,
      ...storedMedia,
      id,
      userId,
      kind: composition ? 'made' : media.mediaType,
      mediaType: media.mediaType,
      mime: media.file.mime,
      width: media.width,
      height: media.height,
      durationMs: media.durationMs,
      sourceUrl: job.url,
      ...item.fields,
      title: item.fields.title || job.title || null,
      composition,
      duplicateOfId,
      taggingStartedAt: null,
      isAwaitingSweep: false,
      // The grid is newest first, so a post's items appear in their original order.
      createdAt: Math.max(0, job.createdAt - itemIndex),
      updatedAt: context.clock.now(),
    };
  });
}

async function stageMeme(
  changes: ChangeSet,
  job: ImportJob,
  meme: MemeDocument,
  now: number,
): Promise<ChangeSet> {
  const [existingMeme, currentJob] = await Promise.all([
    changes.getDocument('memes', meme.id),
    changes.getDocument('importJobs', job.id),
  ]);
  if (existingMeme) return changes;
  if (currentJob?.deleted) throw new RefusalError('not-found', 'This save was cancelled');
  assertStorageAvailable(changes.user, meme.storedBytes);

  const collectionId = job.collectionId && (await resolveCollectionId(changes, job.collectionId));
  let staged = collectionId ? { ...meme, collectionItems: [{ collectionId, addedAt: now }] } : meme;
  if (meme.duplicateOfId === null) {
    staged = job.shouldAutoTag
      ? reserveTagging(changes, staged, now)
      : { ...staged, tagStatus: 'skipped_quota' };
  }
  changes.putDocument('memes', staged);
  changes.updateUser({ storageBytes: changes.user.storageBytes + meme.storedBytes });
  return changes;
}

/** Idempotent for one `job` and `itemIndex`. */
export async function createMeme(
  context: BackendContext,
  job: ImportJob,
  item: ImportItem,
  itemIndex: number,
): Promise<void> {
  const memeReference = getSyncedCollection(job.userId, 'memes').doc(getMemeId(job.id, itemIndex));
  if ((await memeReference.get()).exists) return;
  const meme = await prepareMeme(context, job, item, itemIndex);
  try {
    const committed = await commitChanges(job.userId, (changes) =>
      stageMeme(changes, job, meme, context.clock.now()),
    );
    await enqueueStagedTasks(context, committed);
  } catch (error) {
    // A repeated task may have created the meme meanwhile, under the same media keys.
    if (error instanceof RefusalError && !(await memeReference.get()).exists) {
      await deleteMemeMedia(context.mediaStore, meme);
      await getFingerprintReference(meme.userId, meme.id).delete();
    }
    throw error;
  }
}
