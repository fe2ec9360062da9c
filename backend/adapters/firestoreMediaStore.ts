import { MediaStoreError } from '@quipstash/core/errors';
import { chunk, range } from 'es-toolkit';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';

import { FORMAT_VERSION } from '../src/models/references';
import type { MediaMetadata, MediaStore } from '../src/services/storage/mediaStore';
import type { UrlSigner } from '../src/services/storage/urlSigner';

/** A Firestore document holds at most 1 MiB. Stored objects depend on this value. */
const CHUNK_BYTES = 900_000;
const PARALLEL_CHUNK_COUNT = 6;

function getChunkReference(key: string, chunkIndex: number): DocumentReference {
  return getFirestore().doc(`${key}/chunks/${chunkIndex}`);
}

async function readChunk(key: string, chunkIndex: number): Promise<Buffer> {
  const snapshot = await getChunkReference(key, chunkIndex).get();
  if (!snapshot.exists)
    throw new MediaStoreError('refused', `Chunk ${chunkIndex} of key ${key} does not exist`);
  return snapshot.get('bytes') as Buffer;
}

async function getMetadata(key: string): Promise<MediaMetadata | null> {
  const snapshot = await getFirestore().doc(key).get();
  return snapshot.exists ? (snapshot.data() as MediaMetadata) : null;
}

/** Stores an object as the Firestore document whose path is its key, with the bytes in a `chunks` subcollection. */
export function createFirestoreMediaStore(urlSigner: UrlSigner): MediaStore {
  return {
    getMetadata,

    async put(key, bytes, mime) {
      const chunkIndexes = range(Math.ceil(bytes.length / CHUNK_BYTES));
      for (const group of chunk(chunkIndexes, PARALLEL_CHUNK_COUNT)) {
        await Promise.all(
          group.map((index) =>
            getChunkReference(key, index).set({
              bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
            }),
          ),
        );
      }
      await getFirestore().doc(key).set({ formatVersion: FORMAT_VERSION, mime, sizeBytes: bytes.length });
    },

    async *readBytes(key, byteRange) {
      const { start, end } = byteRange ?? { start: 0, end: ((await getMetadata(key))?.sizeBytes ?? 0) - 1 };
      if (end < 0) throw new MediaStoreError('refused', `Key ${key} does not exist`);
      const chunkIndexes = range(Math.floor(start / CHUNK_BYTES), Math.floor(end / CHUNK_BYTES) + 1);
      for (const group of chunk(chunkIndexes, PARALLEL_CHUNK_COUNT)) {
        yield* await Promise.all(
          group.map(async (index) => {
            const offset = index * CHUNK_BYTES;
            return (await readChunk(key, index)).subarray(Math.max(0, start - offset), end + 1 - offset);
          }),
        );
      }
    },

    getSignedUrl: async (key, ttlSeconds) =>
      urlSigner.signUrl({ method: 'GET', key, bodyBytes: 0 }, ttlSeconds),
    getSignedUploadUrl: async (key, bodyBytes, ttlSeconds) =>
      urlSigner.signUrl({ method: 'PUT', key, bodyBytes }, ttlSeconds),
    delete: (key) => getFirestore().recursiveDelete(getFirestore().doc(key)),
    deletePrefix: (prefix) => getFirestore().recursiveDelete(getFirestore().collection(prefix)),
  };
}
