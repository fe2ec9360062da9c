import { parsePack } from '@quipstash/core/keyboard/pack';

import type { FileStore } from '../platform/fileStore';
import { KEYBOARD_CACHE_DIRECTORY, PACK_INDEX_PATH, PACK_MEDIA_DIRECTORY, PARTIAL_SUFFIX } from './packPaths';

export interface PackStatus {
  memeCount: number;
  /** How many of the memes the keyboard can send offline. */
  downloadedCount: number;
}

/**
 * expo-file-system replaces a file by deleting it and then renaming the new one. Between those steps the
 * partial file is the complete index, and it may be renamed just before it is read.
 */
const INDEX_READ_ORDER = [PACK_INDEX_PATH, PACK_INDEX_PATH + PARTIAL_SUFFIX, PACK_INDEX_PATH];

export async function readIndexText(files: FileStore): Promise<string | null> {
  for (const path of INDEX_READ_ORDER) {
    const text = await files.readText(path).catch(() => null);
    if (text !== null) return text;
  }
  return null;
}

/** Maps the name of each sendable file on the device to its path. */
export async function listSendablePaths(files: FileStore): Promise<Map<string, string>> {
  const pathsByName = new Map<string, string>();
  for (const directory of [KEYBOARD_CACHE_DIRECTORY, PACK_MEDIA_DIRECTORY]) {
    for (const name of await files.listNames(directory)) pathsByName.set(name, `${directory}/${name}`);
  }
  return pathsByName;
}

/** Null until a pack that the keyboard can read has been published. */
export async function readPackStatus(files: FileStore): Promise<PackStatus | null> {
  const packState = parsePack(await readIndexText(files));
  if (packState.status !== 'ready') return null;
  const { memes } = packState.pack;
  const sendablePaths = await listSendablePaths(files);
  return {
    memeCount: memes.length,
    downloadedCount: memes.filter((meme) => sendablePaths.has(meme.sendFile)).length,
  };
}
