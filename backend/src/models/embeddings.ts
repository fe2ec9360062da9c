// Vectors are grouped in shard documents, so that a search reads a bounded number of documents.
import { createHash } from 'node:crypto';

import { clamp } from 'es-toolkit';
import { FieldValue, type CollectionReference } from 'firebase-admin/firestore';

import type { ChangeSet } from './changeSet';
import { FORMAT_VERSION, getUserReference } from './references';

export const SHARD_COUNT = 64;
/** A stored vector has one signed byte per dimension: the unit vector times this factor. */
export const STORED_VECTOR_SCALE = 400;

export interface Embedding {
  /** A unit vector. */
  vector: ArrayLike<number>;
  textIndexed: string;
}

interface ShardDocument {
  formatVersion: number;
  /** The user's sequence number at the last write. */
  sequence: number;
  /** By meme id. Missing if the shard has only had deletions. */
  vectors?: Record<string, Buffer>;
}

export interface VectorShard {
  id: string;
  sequence: number;
  entries: { memeId: string; storedVector: Int8Array }[];
}

function getShardCollection(userId: string) {
  return getUserReference(userId).collection('vectorShards') as CollectionReference<ShardDocument>;
}

function getShardId(memeId: string): string {
  return String(createHash('sha256').update(memeId).digest().readUInt8() % SHARD_COUNT);
}

function getEmbeddingReference(userId: string, memeId: string) {
  return getUserReference(userId).collection('embeddings').doc(memeId);
}

function stageVector({ batch, user }: ChangeSet, memeId: string, value: Buffer | FieldValue): void {
  batch.set(
    getShardCollection(user.id).doc(getShardId(memeId)),
    { formatVersion: FORMAT_VERSION, sequence: user.sequence + 1, vectors: { [memeId]: value } },
    { merge: true },
  );
}

export function putEmbedding(changes: ChangeSet, memeId: string, { vector, textIndexed }: Embedding): void {
  changes.batch.set(getEmbeddingReference(changes.user.id, memeId), {
    formatVersion: FORMAT_VERSION,
    memeId,
    vectorId: getShardId(memeId),
    textIndexed,
  });
  const storedVector = Int8Array.from(vector, (value) =>
    clamp(Math.round(value * STORED_VECTOR_SCALE), -127, 127),
  );
  stageVector(changes, memeId, Buffer.copyBytesFrom(storedVector));
}

export function deleteEmbedding(changes: ChangeSet, memeId: string): void {
  changes.batch.delete(getEmbeddingReference(changes.user.id, memeId));
  stageVector(changes, memeId, FieldValue.delete());
}

export async function findEmbedding(userId: string, memeId: string): Promise<Embedding | null> {
  const [reference, shard] = await Promise.all([
    getEmbeddingReference(userId, memeId).get(),
    getShardCollection(userId).doc(getShardId(memeId)).get(),
  ]);
  const bytes = shard.data()?.vectors?.[memeId];
  if (!bytes) return null;
  return {
    vector: Float32Array.from(new Int8Array(bytes), (value) => value / STORED_VECTOR_SCALE),
    textIndexed: reference.get('textIndexed') as string,
  };
}

export async function listShardsChangedAfter(userId: string, sequence: number): Promise<VectorShard[]> {
  const snapshot = await getShardCollection(userId).where('sequence', '>', sequence).get();
  return snapshot.docs.map((document) => {
    const shard = document.data();
    const entries = Object.entries(shard.vectors ?? {}).map(([memeId, bytes]) => ({
      memeId,
      storedVector: new Int8Array(bytes),
    }));
    return { id: document.id, sequence: shard.sequence, entries };
  });
}
