import { buildPack } from '@quipstash/core/keyboard/buildPack';
import { getMediaFileName } from '@quipstash/core/mediaKeys';
import type { Meme } from '@quipstash/core/models/meme';
import { debounce } from 'es-toolkit';

import { getJsonRows, JSON_VALUES } from '../database/database';
import { listCollections } from '../database/entityRows';
import { countMemes, MEME_JSON_COLUMN } from '../database/memeReads';
import type { MediaCache } from '../media/mediaCache';
import type { HeadlessPlatform } from '../platform/platform';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';
import { PACK_INDEX_PATH, PACK_MEDIA_DIRECTORY, PACK_THUMBS_DIRECTORY } from './packPaths';

const NEWEST_MEME_COUNT = 500;
const PUBLISH_DEBOUNCE_MS = 500;

async function syncDirectory(
  { platform }: LibraryContext,
  mediaCache: MediaCache,
  directory: string,
  keys: string[],
): Promise<void> {
  const orphanedNames = new Set(await platform.files.listNames(directory));
  const missingKeys = keys.filter((key) => !orphanedNames.delete(getMediaFileName(key)));
  for (const name of orphanedNames) await platform.files.removePath(`${directory}/${name}`);
  await Promise.all(
    missingKeys.map((key) => mediaCache.downloadMedia(key, `${directory}/${getMediaFileName(key)}`)),
  );
}

async function publishPack(context: LibraryContext, mediaCache: MediaCache): Promise<void> {
  const { database, platform, userId } = context;
  const collections = await listCollections(database, userId);
  const memes = await getJsonRows<Meme>(
    database,
    `SELECT ${MEME_JSON_COLUMN} FROM memes WHERE document_number IN (
       SELECT * FROM (SELECT document_number FROM memes WHERE NOT is_deleted ORDER BY document_number DESC LIMIT ?)
       UNION SELECT document_number FROM collection_items WHERE collection_id IN ${JSON_VALUES}
     ) ORDER BY document_number DESC`,
    NEWEST_MEME_COUNT,
    JSON.stringify(collections.map((collection) => collection.id)),
  );
  const pack = buildPack(memes, collections, (await countMemes(database)) > memes.length);
  await syncDirectory(
    context,
    mediaCache,
    PACK_THUMBS_DIRECTORY,
    memes.map((meme) => meme.thumbKey),
  );
  await syncDirectory(
    context,
    mediaCache,
    PACK_MEDIA_DIRECTORY,
    memes.map((meme) => meme.sendKey),
  );
  assertLibraryIsOpen(context);
  await platform.files.writeFile(`${PACK_INDEX_PATH}.partial`, JSON.stringify(pack));
  await platform.files.moveFile(`${PACK_INDEX_PATH}.partial`, PACK_INDEX_PATH);
}

/** Publishes the keyboard pack after changes to the library. */
export function createKeyboardService(context: LibraryContext, mediaCache: MediaCache): RetryingTask {
  const task = createRetryingTask(context, () => publishPack(context, mediaCache));
  const requestDebouncedRun = debounce(task.requestRun, PUBLISH_DEBOUNCE_MS, { signal: context.closeSignal });
  context.events.on('change', (topic) => {
    if (topic === 'memes') requestDebouncedRun();
  });
  return task;
}

/** Removes everything that the keyboard holds. Runs before the Firebase sign-out, and never rejects for lack of a connection. */
export async function wipeKeyboardData({ files }: HeadlessPlatform): Promise<void> {
  await files.removePath('shared/pack');
}
