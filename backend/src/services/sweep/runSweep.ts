import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quipstash/core/clock';
import type { Query } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import type { BackendContext } from '../../context';
import { deleteExpiredDocuments } from '../../models/expiringDocuments';
import {
  getQueryData,
  getSyncedCollection,
  getSyncedCollectionGroup,
  getUsersCollection,
} from '../../models/references';
import { refreshEntitlements } from '../billing/refreshEntitlements';
import { deleteMemeMedia } from '../imports/memeMedia';
import { failImportJob, RUNNING_STATUSES } from '../imports/updateImportJob';
import { deleteUploadParts } from '../imports/uploadParts';
import { failTagging } from '../tagging/failTagging';

/** Longer than a worker's timeout, so a task of this age is no longer running. */
const STALLED_AFTER_MS = 10 * MINUTE_MS;
/** A task that has been requeued for this long kills its worker every time. */
const FAILED_AFTER_MS = 6 * HOUR_MS;
const UPLOAD_TTL_MS = DAY_MS / 2;

/** One document's failure must not stop the sweep of the others. */
async function processDocuments<T extends { id: string }>(
  query: Query<T>,
  processDocument: (document: T) => Promise<unknown>,
): Promise<void> {
  for (const document of await getQueryData(query)) {
    await processDocument(document).catch((error: unknown) =>
      logError(`Sweep failed for document id ${document.id}`, error),
    );
  }
}

function removeDeletedMedia({ mediaStore }: BackendContext): Promise<void> {
  return processDocuments(
    getSyncedCollectionGroup('memes').where('isAwaitingSweep', '==', true),
    async (meme) => {
      await deleteMemeMedia(mediaStore, meme);
      await getSyncedCollection(meme.userId, 'memes').doc(meme.id).update({ isAwaitingSweep: false });
    },
  );
}

function removeAbandonedUploads({ mediaStore, clock }: BackendContext): Promise<void> {
  const query = getSyncedCollectionGroup('importJobs')
    .where('hasUploadParts', '==', true)
    .where('updatedAt', '<=', clock.now() - UPLOAD_TTL_MS);
  return processDocuments(query, async (job) => {
    await deleteUploadParts(mediaStore, job);
    await getSyncedCollection(job.userId, 'importJobs').doc(job.id).update({ hasUploadParts: false });
  });
}

/** Enqueues the task of each import, tagging and account closure that has made no progress for `stalledAfterMs`. */
export async function requeueStalledTasks(context: BackendContext, stalledAfterMs: number): Promise<void> {
  const { taskQueue, clock } = context;
  const now = clock.now();
  const jobs = getSyncedCollectionGroup('importJobs')
    .where('deleted', '==', false)
    .where('status', 'in', RUNNING_STATUSES);
  await processDocuments(jobs.where('updatedAt', '<=', now - stalledAfterMs), (job) =>
    job.updatedAt <= now - FAILED_AFTER_MS
      ? failImportJob(context, job, null)
      : taskQueue.enqueueTask('runImport', { userId: job.userId, jobId: job.id }),
  );
  await processDocuments(
    getSyncedCollectionGroup('memes').where('taggingStartedAt', '<=', now - stalledAfterMs),
    (meme) =>
      (meme.taggingStartedAt ?? now) <= now - FAILED_AFTER_MS
        ? failTagging(meme.userId, meme.id, now)
        : taskQueue.enqueueTask('tagMeme', { userId: meme.userId, memeId: meme.id }),
  );
  await processDocuments(getUsersCollection().where('status', '==', 'closing'), (user) =>
    taskQueue.enqueueTask('closeAccount', { userId: user.id }),
  );
}

export async function runSweep(context: BackendContext): Promise<void> {
  await requeueStalledTasks(context, STALLED_AFTER_MS);
  await removeDeletedMedia(context);
  await removeAbandonedUploads(context);
  await deleteExpiredDocuments(context.clock.now());
  await refreshEntitlements(context);
}
