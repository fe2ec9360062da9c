import { clamp } from 'es-toolkit';

import { compareHits, type SearchHit } from './rankDocuments';

export interface SimilarDocument {
  documentNumber: number;
  similarity: number;
}

/** From this similarity, a meme is listed even though no word of the query matches anything. */
const STRONG_SIMILARITY = 0.45;
/** From this similarity, a meme joins other results if it is nearly as similar as the closest one. */
const WEAK_SIMILARITY = 0.25;
const MIN_SHARE_OF_MAX_SIMILARITY = 0.75;
/** What the best local hit adds to its similarity. */
const LOCAL_SCORE_WEIGHT = 0.6;

function getSimilarityFloor(similarDocuments: SimilarDocument[], hasLocalHits: boolean): number {
  if (!hasLocalHits) return STRONG_SIMILARITY;
  const maxSimilarity = Math.max(...similarDocuments.map((document) => document.similarity));
  return clamp(maxSimilarity * MIN_SHARE_OF_MAX_SIMILARITY, WEAK_SIMILARITY, STRONG_SIMILARITY);
}

/** Ranks document numbers by local score and similarity together. Exact local hits stay on top. */
export function blendHits(localHits: SearchHit[], similarDocuments: SimilarDocument[]): number[] {
  const maxLocalScore = localHits.reduce((max, hit) => Math.max(max, hit.score), 1);
  const hitsByNumber = new Map(
    localHits.map((hit) => [
      hit.documentNumber,
      { ...hit, score: (LOCAL_SCORE_WEIGHT * hit.score) / maxLocalScore },
    ]),
  );
  const similarityFloor = getSimilarityFloor(similarDocuments, localHits.length > 0);
  for (const { documentNumber, similarity } of similarDocuments) {
    const hit = hitsByNumber.get(documentNumber);
    if (hit) hit.score += similarity;
    else if (similarity >= similarityFloor)
      hitsByNumber.set(documentNumber, { documentNumber, score: similarity, isExact: false });
  }
  return [...hitsByNumber.values()].sort(compareHits).map((hit) => hit.documentNumber);
}
