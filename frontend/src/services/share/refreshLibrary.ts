import { MINUTE_MS } from '@quipstash/core/clock';
import { delay } from 'es-toolkit';

import { countMemesWithStatus } from '../database/memeReads';
import { listPendingSaves } from '../outbox/pendingSaves';
import type { Library } from '../session/library';

const POLL_INTERVAL_MS = 2_000;
/** Both systems give a background task a few minutes. */
const PROCESSING_TIMEOUT_MS = 1.5 * MINUTE_MS;

async function isServerProcessing({ database, uploader }: Library): Promise<boolean> {
  const pendingSaves = await listPendingSaves(database, uploader);
  if (pendingSaves.some(({ state }) => state.step === 'processing')) return true;
  return (await countMemesWithStatus(database, 'tagging')) > 0;
}

/**
 * The work of the background task. It waits for the server to import and tag what it sent, so that a shared
 * meme reaches the keyboard in this run and not in the next one, which may be hours away.
 */
export async function refreshLibrary(library: Library): Promise<void> {
  const { clock } = library.platform;
  await library.flushPendingWork();
  const deadline = clock.now() + PROCESSING_TIMEOUT_MS;
  while (clock.now() < deadline && (await isServerProcessing(library))) {
    await delay(POLL_INTERVAL_MS);
    await library.sync.runNow();
  }
  await library.flushPendingWork();
  await library.keyboard.downloads.runNow();
}
