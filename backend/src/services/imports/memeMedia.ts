import { readFile } from 'node:fs/promises';

import { getMemeMediaKeys, getUserMediaKey, type MediaKeys } from '@quipstash/core/mediaKeys';
import type { Meme } from '@quipstash/core/models/meme';

import type { MediaFile, NormalizedMedia } from '../media/normalizeMedia';
import type { MediaStore } from '../storage/mediaStore';

export type StoredMemeMedia = MediaKeys & Pick<Meme, 'sizeBytes' | 'sendSizeBytes'> & { storedBytes: number };

export async function deleteMemeMedia(mediaStore: MediaStore, keys: MediaKeys): Promise<void> {
  await Promise.all(getMemeMediaKeys(keys).map((key) => mediaStore.delete(key)));
}

export async function storeMemeMedia(
  mediaStore: MediaStore,
  userId: string,
  memeId: string,
  media: NormalizedMedia,
): Promise<StoredMemeMedia> {
  async function storeFile({ path, mime, extension }: MediaFile, suffix: string) {
    const key = getUserMediaKey(userId, `${memeId}${suffix}.${extension}`);
    const bytes = await readFile(path);
    await mediaStore.put(key, bytes, mime);
    return { key, sizeBytes: bytes.length };
  }

  const [file, thumbnail, sendCopy] = await Promise.all([
    storeFile(media.file, ''),
    storeFile(media.thumbnail, '-thumb'),
    media.sendCopy && storeFile(media.sendCopy, '-send'),
  ]);
  return {
    mediaKey: file.key,
    thumbKey: thumbnail.key,
    sendKey: (sendCopy ?? file).key,
    sizeBytes: file.sizeBytes,
    sendSizeBytes: (sendCopy ?? file).sizeBytes,
    storedBytes: file.sizeBytes + thumbnail.sizeBytes + (sendCopy?.sizeBytes ?? 0),
  };
}
