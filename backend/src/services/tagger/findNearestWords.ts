import { sortBy } from 'es-toolkit';

import type { AnalyzedText } from './analyzeText';
import { findLexiconEntries, listSearchWords } from './lexicon';
import { loadTaggerModel } from './model';
import { computeDotProduct, normalizeVector, projectVector } from './vectorMath';

const MAX_KEYWORD_COUNT = 16;
const SENTENCE_FACTOR = 0.65;
const KEYWORD_FACTOR = 0.35;
/** People search with common words. */
const SPECIFICITY_PENALTY = 0.2;

/** The `count` words closest to the whole text or to one of its keywords, closest first. */
export function findNearestWords({ text, sentenceVector }: AnalyzedText, count: number): string[] {
  const keywords = sortBy(findLexiconEntries(text), ['specificity']).slice(-MAX_KEYWORD_COUNT);
  if (keywords.length === 0) return [];
  const projection = normalizeVector(projectVector(sentenceVector, loadTaggerModel().principalAxes));
  const scoredWords = listSearchWords().map(({ word, vector, specificity }) => {
    const keywordSimilarity = Math.max(
      ...keywords.map((keyword) => computeDotProduct(keyword.vector, vector) * keyword.specificity ** 0.25),
    );
    const similarity =
      SENTENCE_FACTOR * computeDotProduct(projection, vector) + KEYWORD_FACTOR * keywordSimilarity;
    return { word, score: similarity - SPECIFICITY_PENALTY * specificity };
  });
  return scoredWords
    .sort((first, second) => second.score - first.score)
    .slice(0, count)
    .map(({ word }) => word);
}
