import { rm } from 'node:fs/promises';

import { RefusalError } from '@quipstash/core/errors';
import type { ImportJob } from '@quipstash/core/models/importJob';
import { error as logError } from 'firebase-functions/logger';

import type { BackendContext } from '../../context';
import { getSyncedCollection } from '../../models/references';
import { isUserActive } from '../../models/users';
import { withTemporaryDirectory } from '../storage/temporaryFiles';
import type { TaskPayloads } from '../taskQueue';
import { createMeme } from './createMeme';
import { readImportItems } from './importSource';
import { failImportJob, RUNNING_STATUSES, updateImportJob } from './updateImportJob';
import { deleteUploadParts } from './uploadParts';

/** A refused item does not block the other items of its post; the first refusal is thrown after them. */
async function createMemes(context: BackendContext, job: ImportJob, directory: string): Promise<void> {
  const refusals: RefusalError[] = [];
  let itemIndex = 0;
  for await (const item of readImportItems(context, job, directory)) {
    try {
      if (item instanceof RefusalError) throw item;
      await createMeme(context, job, item, itemIndex);
      await rm(item.path, { force: true });
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      refusals.push(error);
    }
    itemIndex += 1;
  }
  if (refusals[0]) throw refusals[0];
}

export async function runImport(
  context: BackendContext,
  { userId, jobId }: TaskPayloads['runImport'],
  isLastAttempt: boolean,
): Promise<void> {
  const job = (await getSyncedCollection(userId, 'importJobs').doc(jobId).get()).data();
  if (!job || job.deleted || !RUNNING_STATUSES.includes(job.status)) return;
  try {
    if (job.sizeBytes === null) await updateImportJob(context, job, ['queued'], { status: 'downloading' });
    await withTemporaryDirectory((directory) => createMemes(context, job, directory));
    // A finished job keeps none of the meme's content, which must disappear when the meme is deleted.
    await updateImportJob(context, job, [...RUNNING_STATUSES, 'failed'], {
      status: 'done',
      memeId: job.id,
      error: null,
      errorDetail: null,
      url: null,
      title: null,
      composition: null,
    });
    await deleteUploadParts(context.mediaStore, job);
  } catch (error) {
    // This run may have written after the purge of a closed account, so the purge is repeated.
    if (!(await isUserActive(userId))) return context.taskQueue.enqueueTask('closeAccount', { userId });
    if (error instanceof RefusalError) return failImportJob(context, job, error);
    if (!isLastAttempt) throw error;
    logError(`Import failed for jobId ${jobId}`, error);
    await failImportJob(context, job, null);
  }
}
