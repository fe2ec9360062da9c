import { openAccountEndpoint } from '@quipstash/core/api/accounts';
import {
  MAX_EDITS_PER_PUSH,
  pullChangesEndpoint,
  pushEditsEndpoint,
  type ChangePage,
} from '@quipstash/core/api/sync';
import { getMemeMediaKeys } from '@quipstash/core/mediaKeys';
import type { Edit } from '@quipstash/core/sync/edits';
import { chunk, once } from 'es-toolkit';

import { deleteEdits, listPushableEdits } from '../database/editRows';
import { isJobFinished, putCollections, putImportJobs } from '../database/entityRows';
import { indexQueuedMemes } from '../database/indexQueue';
import { putMemes, reapplyMemeEdits } from '../database/memeWrites';
import { getProperty, setProperty } from '../database/properties';
import { deleteSaves, setSaveStatus } from '../database/saveRows';
import { removeCachedMedia } from '../media/mediaCache';
import { removeSaveFiles } from '../outbox/outboxFiles';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';

/** `confirmedEdits` leave the outbox in the same transaction that stores their effect, so no edit flickers back. */
async function applyPage(
  { database, events, platform }: LibraryContext,
  page: ChangePage,
  confirmedEdits: Edit[],
): Promise<void> {
  const uploadingJobIds = page.importJobs.filter((job) => job.status === 'uploading').map((job) => job.id);
  const finishedSaves = await database.runTransaction(async (transaction) => {
    await putMemes(transaction, page.memes, { isProvisional: false });
    await putCollections(transaction, page.collections);
    await putImportJobs(transaction, page.importJobs);
    await deleteEdits(transaction, confirmedEdits);
    await reapplyMemeEdits(
      transaction,
      confirmedEdits.map((edit) => edit.targetId),
    );
    await setProperty(transaction, 'user', page.user);
    await setProperty(transaction, 'cursor', page.cursor);
    // A retried job returns to `uploading` when the server no longer has its parts.
    await setSaveStatus(transaction, uploadingJobIds, { from: 'submitted', to: 'unsent' });
    return deleteSaves(
      transaction,
      page.importJobs.filter(isJobFinished).map((job) => job.id),
    );
  });

  events.emit('change', 'user');
  if (page.memes.length + page.collections.length + confirmedEdits.length > 0) events.emit('change', 'memes');
  if (page.memes.length + page.importJobs.length + confirmedEdits.length > 0) events.emit('change', 'saves');
  if (uploadingJobIds.length > 0) events.emit('savesQueued');
  await removeSaveFiles(platform.files, finishedSaves);
  await removeCachedMedia(
    platform.files,
    page.memes.filter((meme) => meme.deleted).flatMap(getMemeMediaKeys),
  );
}

async function pushAndPull(context: LibraryContext): Promise<void> {
  const { database, platform } = context;
  const { api } = platform.server;
  let cursor = (await getProperty(database, 'cursor')) ?? 0;
  if (cursor === 0) await api.call(openAccountEndpoint, null);

  const edits = await listPushableEdits(database);
  for (const editChunk of chunk(edits, MAX_EDITS_PER_PUSH))
    await api.call(pushEditsEndpoint, { edits: editChunk });

  let hasMore = true;
  while (hasMore) {
    const page = await api.call(pullChangesEndpoint, { cursor });
    assertLibraryIsOpen(context);
    await applyPage(context, page, page.hasMore ? [] : edits);
    ({ cursor, hasMore } = page);
  }
  await database.runTransaction(indexQueuedMemes);
}

/** Pushes the outbox's edits and pulls the server's changes, whenever either side has news. */
export function createSyncTask(context: LibraryContext): RetryingTask {
  const { platform, events, closeSignal, userId } = context;
  const watchAccount = once(() =>
    closeSignal.addEventListener('abort', platform.server.watchAccount(userId, task.requestRun)),
  );
  const task = createRetryingTask(context, async () => {
    await pushAndPull(context);
    assertLibraryIsOpen(context);
    // The rules refuse a listener until the user document exists, which a successful pull proves.
    watchAccount();
  });
  events.on('editsQueued', task.requestRun);
  return task;
}
