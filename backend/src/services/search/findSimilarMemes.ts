import type { SemanticHit } from '@quipstash/core/api/search';

import { STORED_VECTOR_SCALE } from '../../models/embeddings';
import { computeSentenceVector } from '../tagger/analyzeText';
import { computeDotProduct } from '../tagger/vectorMath';
import { loadVectorShards } from './loadVectorShards';

const MAX_HIT_COUNT = 80;

/** The user's memes whose vectors are closest to that of `query`, closest first. */
export async function findSimilarMemes(userId: string, query: string): Promise<SemanticHit[]> {
  const [shards, queryVector] = await Promise.all([loadVectorShards(userId), computeSentenceVector(query)]);
  return shards
    .flatMap((shard) => shard.entries)
    .map(({ memeId, storedVector }) => ({
      memeId,
      similarity: computeDotProduct(queryVector, storedVector) / STORED_VECTOR_SCALE,
    }))
    .filter(({ similarity }) => similarity > 0)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_HIT_COUNT);
}
