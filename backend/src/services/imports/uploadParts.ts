import { UPLOAD_PART_BYTES } from '@quipstash/core/limits';
import { getMediaOwnerId, getUserMediaKey } from '@quipstash/core/mediaKeys';
import type { ImportJob } from '@quipstash/core/models/importJob';
import { range } from 'es-toolkit';

import { isUserActive } from '../../models/users';
import type { MediaStore } from '../storage/mediaStore';

type Upload = Pick<ImportJob, 'id' | 'userId' | 'sizeBytes'>;

export interface StoredPart {
  key: string;
  offset: number;
  length: number;
}

export function getUploadParts({ id, userId, sizeBytes }: Upload): StoredPart[] {
  if (sizeBytes === null) return [];
  return range(0, sizeBytes, UPLOAD_PART_BYTES).map((offset) => ({
    key: getUserMediaKey(userId, `${id}.part-${offset}`),
    offset,
    length: Math.min(UPLOAD_PART_BYTES, sizeBytes - offset),
  }));
}

export async function findMissingParts(mediaStore: MediaStore, upload: Upload): Promise<StoredPart[]> {
  const parts = getUploadParts(upload);
  const metadata = await Promise.all(parts.map((part) => mediaStore.getMetadata(part.key)));
  return parts.filter((_, index) => metadata[index] === null);
}

export async function storeUploadPart(mediaStore: MediaStore, key: string, bytes: Uint8Array): Promise<void> {
  await mediaStore.put(key, bytes, 'application/octet-stream');
  // The account may have been purged during the write.
  const ownerId = getMediaOwnerId(key);
  if (ownerId !== null && !(await isUserActive(ownerId))) await mediaStore.delete(key);
}

export async function deleteUploadParts(mediaStore: MediaStore, upload: Upload): Promise<void> {
  await Promise.all(getUploadParts(upload).map((part) => mediaStore.delete(part.key)));
}
