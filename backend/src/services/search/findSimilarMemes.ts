import type { SemanticHit } from '@quipstash/core/api/search';

import { findNearestEmbeddings } from '../../models/embeddings';
import { embedTexts } from '../tagger/embedding';

const MAX_HIT_COUNT = 40;

export async function findSimilarMemes(userId: string, query: string): Promise<SemanticHit[]> {
  const [vector = []] = await embedTexts([query]);
  return findNearestEmbeddings(userId, vector, MAX_HIT_COUNT);
}
