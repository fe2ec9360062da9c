import { submitImportEndpoint } from '@quipstash/core/api/imports';
import { RefusalError, type RefusalCode } from '@quipstash/core/errors';
import { range, sumBy } from 'es-toolkit';

import {
  incrementAttemptCount,
  listNextUnsentSaves,
  setSaveStatus,
  type OutboxSave,
} from '../database/saveRows';
import { requestMedia } from '../media/requestMedia';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';

const PARALLEL_UPLOAD_COUNT = 3;
/** Repeating the same request cannot succeed after one of these refusals. */
const FINAL_REFUSAL_CODES: RefusalCode[] = ['invalid-argument', 'not-found', 'failed-precondition'];

export interface Uploader extends RetryingTask {
  /** From 0 to 1 while the save is being sent; otherwise undefined. */
  getProgress(saveId: string): number | undefined;
}

export function createUploader(context: LibraryContext): Uploader {
  const { database, events, platform } = context;
  const progressById = new Map<string, number>();

  async function sendSave({ request, localPath }: OutboxSave): Promise<void> {
    let { missingParts } = await platform.server.api.call(submitImportEndpoint, request);
    while (missingParts.length > 0) {
      let missingBytes = sumBy(missingParts, (part) => part.length);
      for (const { url, offset, length } of missingParts) {
        assertLibraryIsOpen(context);
        if (
          localPath === null ||
          request.sizeBytes === null ||
          (await platform.files.getFileSize(localPath)) !== request.sizeBytes
        ) {
          throw new RefusalError('not-found', 'This file is no longer on your phone', 'Add it again.');
        }
        const body = await platform.files.readBytes(localPath, offset, length);
        await requestMedia(platform.server, url, {
          method: 'PUT',
          body,
          headers: { 'Content-Type': 'application/octet-stream' },
        });
        missingBytes -= length;
        progressById.set(request.id, 1 - missingBytes / request.sizeBytes);
        events.emit('change', 'saves');
      }
      assertLibraryIsOpen(context);
      ({ missingParts } = await platform.server.api.call(submitImportEndpoint, request));
    }
  }

  async function processSave(save: OutboxSave): Promise<void> {
    const { id } = save.request;
    try {
      await sendSave(save);
      await setSaveStatus(database, [id], { from: 'unsent', to: 'submitted' });
    } catch (error) {
      if (!(error instanceof RefusalError && FINAL_REFUSAL_CODES.includes(error.code))) {
        await incrementAttemptCount(database, id);
        throw error;
      }
      await setSaveStatus(database, [id], {
        from: 'unsent',
        to: 'refused',
        failure: { message: error.message, detail: error.detail },
      });
    } finally {
      progressById.delete(id);
      events.emit('change', 'saves');
    }
  }

  /** An entry in `progressById` marks a save as taken by one of the parallel tasks. */
  async function claimNextSave(): Promise<OutboxSave | undefined> {
    const candidates = await listNextUnsentSaves(database, PARALLEL_UPLOAD_COUNT);
    const save = candidates.find(({ request }) => !progressById.has(request.id));
    if (save) progressById.set(save.request.id, 0);
    return save;
  }

  async function sendUnsentSaves(resetBackoff: () => void): Promise<void> {
    while (platform.network.getState().isOnline) {
      const save = await claimNextSave();
      if (!save) return;
      assertLibraryIsOpen(context);
      await processSave(save);
      resetBackoff();
    }
  }

  const tasks = range(PARALLEL_UPLOAD_COUNT).map(() => createRetryingTask(context, sendUnsentSaves));
  const requestRun = () => tasks.forEach((task) => task.requestRun());
  events.on('savesQueued', requestRun);
  return {
    requestRun,
    async runNow() {
      await Promise.all(tasks.map((task) => task.runNow()));
    },
    getProgress: (saveId) => progressById.get(saveId),
  };
}
