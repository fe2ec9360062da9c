import type { ImportJob, ImportRequest } from '@quipstash/core/models/importJob';

import type { Database } from '../database/database';
import { listImportJobs } from '../database/entityRows';
import { getDocumentNumbers } from '../database/memeReads';
import { listSaves, type OutboxSave, type SaveFailure } from '../database/saveRows';
import type { Uploader } from './uploader';

export type SaveState =
  /** `progress` is undefined while the save waits for its turn. */
  | { step: 'uploading'; progress: number | undefined }
  | { step: 'copying' }
  | { step: 'uploadingElsewhere' }
  | { step: 'processing' }
  | { step: 'failed'; failure: SaveFailure; canRetry: boolean };

/** An unfinished save from this device's outbox, from the server's jobs, or from both. */
export interface PendingSave {
  request: ImportRequest;
  fileName: string | null;
  batch: OutboxSave['batch'];
  state: SaveState;
}

function getJobState(job: ImportJob): SaveState {
  if (job.status === 'failed')
    return { step: 'failed', failure: { message: job.error ?? '', detail: job.errorDetail }, canRetry: true };
  return { step: job.status === 'uploading' ? 'uploadingElsewhere' : 'processing' };
}

function getSaveState(save: OutboxSave, job: ImportJob | undefined, progress: number | undefined): SaveState {
  if (save.failure)
    return {
      step: 'failed',
      failure: save.failure,
      canRetry: save.localPath !== null || save.request.sizeBytes === null,
    };
  if (job?.status === 'failed') return getJobState(job);
  if (save.status === 'copying') return { step: 'copying' };
  return save.status === 'submitted' ? { step: 'processing' } : { step: 'uploading', progress };
}

/** Newest first. A save whose meme is already in the grid is listed only when it has failed. */
export function listPendingSaves(database: Database, uploader: Uploader): Promise<PendingSave[]> {
  return database.runTransaction(async (transaction) => {
    const jobsById = new Map((await listImportJobs(transaction)).map((job) => [job.id, job]));
    const pendingById = new Map<string, PendingSave>();
    for (const job of jobsById.values())
      pendingById.set(job.id, { request: job, fileName: null, batch: null, state: getJobState(job) });
    for (const save of await listSaves(transaction)) {
      const { request, fileName, batch } = save;
      pendingById.set(request.id, {
        request,
        fileName,
        batch,
        state: getSaveState(save, jobsById.get(request.id), uploader.getProgress(request.id)),
      });
    }
    const savedMemes = await getDocumentNumbers(transaction, [...pendingById.keys()]);
    return [...pendingById.values()]
      .filter(({ request, state }) => state.step === 'failed' || !savedMemes.has(request.id))
      .sort((first, second) => second.request.createdAt - first.request.createdAt);
  });
}
