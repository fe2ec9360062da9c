import type { SemanticHit } from '@quipstash/core/api/search';
import { FieldValue } from 'firebase-admin/firestore';

import type { ChangeSet } from './changeSet';
import { FORMAT_VERSION, getUserReference } from './references';

export interface Embedding {
  vector: number[];
  textIndexed: string;
}

export function getEmbeddingReference(userId: string, memeId: string) {
  return getUserReference(userId).collection('embeddings').doc(memeId);
}

export function putEmbedding(changes: ChangeSet, memeId: string, { vector, textIndexed }: Embedding): void {
  changes.batch.set(getEmbeddingReference(changes.user.id, memeId), {
    formatVersion: FORMAT_VERSION,
    memeId,
    textIndexed,
    vector: FieldValue.vector(vector),
  });
}

export async function findNearestEmbeddings(
  userId: string,
  queryVector: number[],
  limit: number,
): Promise<SemanticHit[]> {
  const snapshot = await getUserReference(userId)
    .collection('embeddings')
    .select('distance')
    .findNearest({
      vectorField: 'vector',
      queryVector,
      limit,
      distanceMeasure: 'COSINE',
      distanceResultField: 'distance',
    })
    .get();
  return snapshot.docs.map((document) => ({
    memeId: document.id,
    similarity: 1 - (document.get('distance') as number),
  }));
}
