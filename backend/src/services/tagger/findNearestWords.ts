import { sortBy } from 'es-toolkit';

import type { AnalyzedText } from './analyzeText';
import { findLexiconEntries, listSearchWords } from './lexicon';
import { loadTaggerModel } from './model';
import { computeDotProduct, normalizeVector, projectVector } from './vectorMath';

const MAX_KEYWORD_COUNT = 16;
const SHORTLIST_LENGTH = 1000;
const SENTENCE_FACTOR = 0.65;
const KEYWORD_FACTOR = 0.35;
/** People search with common words. */
const SPECIFICITY_PENALTY = 0.2;

/** The `count` words closest to the whole text or to one of its keywords, closest first. */
export function findNearestWords({ text, sentenceVector }: AnalyzedText, count: number): string[] {
  const keywords = sortBy(findLexiconEntries(text), ['specificity']).slice(-MAX_KEYWORD_COUNT);
  if (keywords.length === 0) return [];
  const projection = normalizeVector(projectVector(sentenceVector, loadTaggerModel().principalAxes));
  const shortlist = listSearchWords()
    .map(({ word, vector, specificity }) => ({
      word,
      vector,
      score: SENTENCE_FACTOR * computeDotProduct(projection, vector) - SPECIFICITY_PENALTY * specificity,
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, SHORTLIST_LENGTH);
  for (const candidate of shortlist) {
    const similarities = keywords.map(
      ({ vector, specificity }) => computeDotProduct(vector, candidate.vector) * specificity ** 0.25,
    );
    candidate.score += KEYWORD_FACTOR * Math.max(...similarities);
  }
  return shortlist
    .sort((first, second) => second.score - first.score)
    .slice(0, count)
    .map(({ word }) => word);
}
