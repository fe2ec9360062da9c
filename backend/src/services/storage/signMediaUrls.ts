import { RefusalError } from '@quipstash/core/errors';
import { SIGNED_URL_TTL_SECONDS } from '@quipstash/core/limits';
import { getMediaOwnerId } from '@quipstash/core/mediaKeys';

import type { MediaStore } from './mediaStore';

/** Signs GET URLs for the user's own media and for template media. */
export async function signMediaUrls(
  mediaStore: MediaStore,
  userId: string,
  keys: string[],
): Promise<Record<string, string>> {
  const isReadable = (key: string) => [userId, null].includes(getMediaOwnerId(key));
  if (!keys.every(isReadable)) throw new RefusalError('not-found', 'This meme is not in your library');
  const entries = keys.map(
    async (key) => [key, await mediaStore.getSignedUrl(key, SIGNED_URL_TTL_SECONDS)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}
