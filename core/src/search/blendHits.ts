import type { SearchHit } from './rankDocuments';

export interface SimilarDocument {
  documentNumber: number;
  similarity: number;
}

/** Below this similarity a meme is listed only if the local look-up also found it. */
const MIN_STANDALONE_SIMILARITY = 0.45;
const SEMANTIC_WEIGHT = 1.5;

/** Ranks document numbers by both scores. `localHits` is in rank order; its exact hits stay on top, in that order. */
export function blendHits(localHits: SearchHit[], similarDocuments: SimilarDocument[]): number[] {
  const exactNumbers = new Set(localHits.filter((hit) => hit.isExact).map((hit) => hit.documentNumber));
  const maxLocalScore = localHits.reduce((max, hit) => Math.max(max, hit.score), 1);
  const scores = new Map(localHits.map((hit) => [hit.documentNumber, hit.score / maxLocalScore]));
  for (const { documentNumber, similarity } of similarDocuments) {
    if (!scores.has(documentNumber) && similarity < MIN_STANDALONE_SIMILARITY) continue;
    scores.set(documentNumber, (scores.get(documentNumber) ?? 0) + SEMANTIC_WEIGHT * similarity);
  }
  const otherHits = [...scores].filter(([documentNumber]) => !exactNumbers.has(documentNumber));
  otherHits.sort(([, firstScore], [, secondScore]) => secondScore - firstScore);
  return [...exactNumbers, ...otherHits.map(([documentNumber]) => documentNumber)];
}
