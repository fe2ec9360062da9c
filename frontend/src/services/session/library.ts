import { createNanoEvents } from 'nanoevents';

import type { Database } from '../database/database';
import { discardOutdatedTerms } from '../database/indexQueue';
import { createDraftService } from '../drafts/draftService';
import { createKeyboardService } from '../keyboard/keyboardService';
import { PACK_MEDIA_DIRECTORY, PACK_THUMBS_DIRECTORY } from '../keyboard/packPaths';
import { createMediaCache } from '../media/mediaCache';
import { removeOrphanedOutboxFiles } from '../outbox/outboxFiles';
import { failInterruptedCopies } from '../outbox/saves';
import { createUploader } from '../outbox/uploader';
import type { HeadlessPlatform } from '../platform/platform';
import { createMemeSearch } from '../search/memeSearch';
import { createShareInbox } from '../share/shareInbox';
import { createSyncTask } from '../sync/syncTask';
import { TEMPLATE_DIRECTORY } from '../templates/templateCatalogue';
import type { LibraryContext, LibraryEvents } from './libraryContext';

/** The running services of the signed-in user. */
export type Library = Awaited<ReturnType<typeof startLibrary>>;

export async function startLibrary(platform: HeadlessPlatform, database: Database, userId: string) {
  const closeController = new AbortController();
  const context: LibraryContext = {
    userId,
    platform,
    database,
    events: createNanoEvents<LibraryEvents>(),
    closeSignal: closeController.signal,
  };
  await database.runTransaction(discardOutdatedTerms);
  await failInterruptedCopies(context);
  await removeOrphanedOutboxFiles(context);

  const mediaCache = createMediaCache(context, [
    PACK_THUMBS_DIRECTORY,
    PACK_MEDIA_DIRECTORY,
    TEMPLATE_DIRECTORY,
  ]);
  const shareInbox = createShareInbox(context);
  const uploader = createUploader(context);
  const sync = createSyncTask(context);
  const drafts = createDraftService(context);
  const keyboard = createKeyboardService(context, mediaCache);
  // In the order in which one task's result feeds the next.
  const tasks = [shareInbox, uploader, sync, drafts, keyboard];
  for (const task of tasks) task.requestRun();

  return {
    ...context,
    mediaCache,
    shareInbox,
    uploader,
    sync,
    drafts,
    keyboard,
    searchMemes: createMemeSearch(context),
    /** Runs every task once. A task that fails schedules its own retry and does not stop the others. */
    async flushPendingWork(): Promise<void> {
      for (const task of tasks) await Promise.allSettled([task.runNow()]);
    },
    stopTasks: () => closeController.abort(),
  };
}
