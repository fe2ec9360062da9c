import { PackBuilder } from '@quipstash/core/keyboard/buildPack';
import { chunk } from 'es-toolkit';

import { listCollections } from '../database/entityRows';
import { isOutboxPath } from '../outbox/outboxFiles';
import type { FileStore } from '../platform/fileStore';
import type { LibraryContext } from '../session/libraryContext';
import { publishCopy, publishText, removeOtherFiles, removePartialFiles } from './packFiles';
import { readPackItems, type PackItem } from './packItems';
import {
  KEYBOARD_CACHE_DIRECTORY,
  PACK_INDEX_PATH,
  PACK_MEDIA_DIRECTORY,
  PACK_THUMBS_DIRECTORY,
} from './packPaths';
import { selectPackMemes } from './packSelection';

/** Each batch is one asynchronous query, so the JavaScript thread is free between batches. */
const MEMES_PER_BATCH = 50;

export interface PackContent {
  indexText: string;
  /** Newest first. */
  items: PackItem[];
}

async function buildPackContent(
  { database, userId }: LibraryContext,
  previousItems: PackItem[],
): Promise<PackContent> {
  const collections = await listCollections(database, userId);
  const { documentNumbers, hasOlderMemes } = await selectPackMemes(database, collections);
  const cachedItems = new Map(previousItems.map((item) => [item.documentNumber, item]));
  const builder = new PackBuilder();
  const items: PackItem[] = [];
  for (const batchNumbers of chunk(documentNumbers, MEMES_PER_BATCH)) {
    const batchItems = await readPackItems(database, batchNumbers, cachedItems);
    builder.addEntries(batchItems);
    items.push(...batchItems);
  }
  return { indexText: JSON.stringify(builder.getPack(collections, hasOlderMemes)), items: items.reverse() };
}

/** The server does not have a provisional meme, so the keyboard could not fetch its file. */
async function copyOutboxFiles(context: LibraryContext, items: PackItem[]): Promise<void> {
  const { files, logError } = context.platform;
  for (const { mediaKey, path } of items.flatMap((item) => [item.thumbnail, item.sendable])) {
    if (!isOutboxPath(mediaKey) || (await files.getFileSize(path)) !== null) continue;
    // A failed copy must not delay the index. The download task retries it.
    await publishCopy(context, mediaKey, path).catch(logError);
  }
}

async function removeUnlistedFiles(files: FileStore, items: PackItem[]): Promise<void> {
  const thumbnails = items.map((item) => item.thumbnail);
  const sendables = items.map((item) => item.sendable);
  await removeOtherFiles(files, PACK_THUMBS_DIRECTORY, thumbnails);
  await removeOtherFiles(files, PACK_MEDIA_DIRECTORY, sendables);
  await removeOtherFiles(files, KEYBOARD_CACHE_DIRECTORY, sendables);
}

/**
 * Publishes the index without using the network. `previous` is the result of the last call, or null for
 * the first; it is returned as is when nothing that the keyboards see has changed.
 */
export async function publishPack(
  context: LibraryContext,
  previous: PackContent | null,
): Promise<PackContent> {
  const { files } = context.platform;
  if (!previous) {
    await removePartialFiles(files, PACK_THUMBS_DIRECTORY);
    await removePartialFiles(files, PACK_MEDIA_DIRECTORY);
  }
  const content = await buildPackContent(context, previous?.items ?? []);
  // Comparing with the file instead of `previous` also repairs a damaged index.
  const isStored = content.indexText === (await files.readText(PACK_INDEX_PATH).catch(() => null));
  if (isStored && content.indexText === previous?.indexText) return previous;

  await copyOutboxFiles(context, content.items);
  if (!isStored) await publishText(context, PACK_INDEX_PATH, content.indexText);
  await removeUnlistedFiles(files, content.items);
  return content;
}
