import type { Collection } from '@quipstash/core/models/collection';
import { NEW_MEME_DEFAULTS, type Meme, type Tag } from '@quipstash/core/models/meme';

export const PACK_USER_ID = 'pack-owner';

export function createNumberedId(idNumber: number): string {
  return `00000000-0000-4000-8000-${String(idNumber).padStart(12, '0')}`;
}

export function createUserTag(label: string): Tag {
  return { label, category: 'user', confidence: 1 };
}

/** A higher `memeNumber` gives a newer meme. Its files are `{memeNumber}.png` and `{memeNumber}-thumb.webp`. */
export function createNumberedMeme(memeNumber: number, fields: Partial<Meme> = {}): Meme {
  const keyPrefix = `users/${PACK_USER_ID}/media/${memeNumber}`;
  return {
    ...NEW_MEME_DEFAULTS,
    id: createNumberedId(memeNumber),
    userId: PACK_USER_ID,
    kind: 'image',
    mediaType: 'image',
    mime: 'image/png',
    mediaKey: `${keyPrefix}.png`,
    sendKey: `${keyPrefix}.png`,
    thumbKey: `${keyPrefix}-thumb.webp`,
    width: 640,
    height: 480,
    sizeBytes: 1000,
    sendSizeBytes: 1000,
    createdAt: memeNumber,
    updatedAt: memeNumber,
    ...fields,
  };
}

export function createNamedCollection(idNumber: number, name: string): Collection {
  const id = createNumberedId(idNumber);
  return {
    id,
    name,
    userId: PACK_USER_ID,
    coverMemeId: null,
    createdAt: idNumber,
    mergedIntoId: null,
    deleted: false,
  };
}
