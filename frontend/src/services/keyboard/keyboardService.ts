import { revokeKeyboardTokenEndpoint } from '@quipstash/core/api/keyboard';
import { throttle, withTimeout } from 'es-toolkit';

import { getProperty } from '../database/properties';
import type { MediaCache } from '../media/mediaCache';
import type { HeadlessPlatform } from '../platform/platform';
import type { LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';
import { readKeyboardAccess, refreshKeyboardAccess } from './keyboardAccess';
import { PackDownloader } from './packDownloader';
import { KEYBOARD_DIRECTORY, PACK_DIRECTORY } from './packPaths';
import { publishPack, type PackContent } from './publishPack';

const PUBLISH_INTERVAL_MS = 1000;
const REVOCATION_TIMEOUT_MS = 3000;

/** `runNow` resolves when the index is published, which needs no network. */
export interface KeyboardService extends RetryingTask {
  /** Fetches the token and the files of the published index. It starts by itself after each publication. */
  downloads: RetryingTask;
}

/** Publishes the keyboard pack after changes to the library. */
export function createKeyboardService(context: LibraryContext, mediaCache: MediaCache): KeyboardService {
  const { database, events, platform, closeSignal } = context;
  let publishedContent: PackContent | null = null;
  let isAccessRefreshed = false;
  const downloader = new PackDownloader(context, mediaCache, () => publishedContent);

  async function refreshAccessOnce(): Promise<void> {
    if (isAccessRefreshed || !publishedContent || !platform.network.getState().isOnline) return;
    await refreshKeyboardAccess(context);
    isAccessRefreshed = true;
  }

  const downloads = createRetryingTask(context, () =>
    refreshAccessOnce().finally(() => downloader.downloadFiles()),
  );
  const publisher = createRetryingTask(context, async () => {
    // Until the first sync the keyboard shows its setup prompt, not an empty library.
    if ((await getProperty(database, 'user')) === null) return;
    const content = await publishPack(context, publishedContent);
    if (content === publishedContent) return;
    publishedContent = content;
    events.emit('change', 'keyboard');
    downloads.requestRun();
  });

  // The first change is published at once, because the user may switch to a chat, which suspends the app.
  const requestPublication = throttle(publisher.requestRun, PUBLISH_INTERVAL_MS, { signal: closeSignal });
  events.on('change', (topic) => {
    if (topic === 'memes' || (topic === 'user' && !publishedContent)) requestPublication();
  });
  return { ...publisher, downloads };
}

/** Removes everything that the keyboard holds and revokes its token. Never rejects for lack of a connection. */
export async function wipeKeyboardData({ files, server, logError }: HeadlessPlatform): Promise<void> {
  const access = await readKeyboardAccess(files);
  await files.removePath(PACK_DIRECTORY);
  await files.removePath(KEYBOARD_DIRECTORY);
  if (!access) return;
  // If the request fails, the token is still unusable: its only copy has just been deleted.
  const revokeToken = () => server.api.call(revokeKeyboardTokenEndpoint, { token: access.token });
  await withTimeout(revokeToken, REVOCATION_TIMEOUT_MS).catch(logError);
}
