import { uniq } from 'es-toolkit';

import type { Meme } from './models/meme';

export type MediaKeys = Pick<Meme, 'mediaKey' | 'thumbKey' | 'sendKey'>;

export function getMemeMediaKeys({ mediaKey, thumbKey, sendKey }: MediaKeys): string[] {
  return uniq([mediaKey, thumbKey, sendKey]);
}

export function getUserMediaPrefix(userId: string): string {
  return `users/${userId}/media`;
}

export function getUserMediaKey(userId: string, fileName: string): string {
  return `${getUserMediaPrefix(userId)}/${fileName}`;
}

/** The id of the user who owns `key`, or null for template media. */
export function getMediaOwnerId(key: string): string | null {
  const [root, ownerId] = key.split('/');
  return root === 'users' ? (ownerId ?? null) : null;
}

/** File names are unique across keys and their content never changes, so caches can use them as keys. */
export function getMediaFileName(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}
