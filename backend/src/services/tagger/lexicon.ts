import { isOneEditApart } from '@quipstash/core/search/matchQuery';
import { STOP_WORDS } from '@quipstash/core/search/stopWords';
import { getStem, tokenizeText } from '@quipstash/core/search/tokenize';
import { once, uniq, uniqBy, zip } from 'es-toolkit';

import { getDataUrl, readTable } from './dataFiles';
import { loadTaggerModel, WORD_DIMENSION_COUNT } from './model';
import { addScaledVector, normalizeVector, type Vector } from './vectorMath';
import { listVocabularyWords } from './vocabulary';

/** The frequency rank at which a word's specificity is 0.5. */
const MEDIAN_SPECIFICITY_RANK = 400;
/** Rarer words, like proper names, become related words only if the vocabulary has them. */
const SEARCH_WORD_COUNT = 10_000;

export interface LexiconEntry {
  word: string;
  stem: string;
  vector: Vector;
  /** From 0 for the most frequent word to nearly 1 for a rare one. */
  specificity: number;
  isSearchWord: boolean;
}

const listEntries = once((): LexiconEntry[] => {
  const { words, wordVectors } = loadTaggerModel();
  const vocabularyWords = new Set(listVocabularyWords());
  const entries = zip(words, wordVectors).map(([spelling, vector], rank) => {
    const word = spelling.toLowerCase();
    return {
      word,
      stem: getStem(word),
      vector,
      specificity: rank / (rank + MEDIAN_SPECIFICITY_RANK),
      isSearchWord: vocabularyWords.has(word) || (word === spelling && rank < SEARCH_WORD_COUNT),
    };
  });
  return entries.filter(({ word }) => !STOP_WORDS.includes(word));
});

const getIndexes = once(() => ({
  byWord: new Map(listEntries().map((entry) => [entry.word, entry])),
  byStem: new Map(
    listEntries()
      .toReversed()
      .map((entry) => [entry.stem, entry]),
  ),
}));

/** The words that can be a meme's related words, one per stem. */
export const listSearchWords = once(() => {
  const blockedStems = new Set(readTable(getDataUrl('blocked-words.txt')).flat(2).map(getStem));
  return uniqBy(
    listEntries().filter((entry) => entry.isSearchWord && !blockedStems.has(entry.stem)),
    (entry) => entry.stem,
  );
});

/** The distinct content words of `text` that have a vector. */
export function findLexiconEntries(text: string): LexiconEntry[] {
  const { byWord, byStem } = getIndexes();
  const contentWords = tokenizeText(text).filter((word) => !STOP_WORDS.includes(word));
  return uniq(contentWords.flatMap((word) => byWord.get(word) ?? byStem.get(getStem(word)) ?? []));
}

/** The weighted mean direction of the words of `text`; zero when none has a vector. */
export function computeWordMean(text: string): Vector {
  const sum = new Float32Array(WORD_DIMENSION_COUNT);
  for (const { vector, specificity } of findLexiconEntries(text)) addScaledVector(sum, vector, specificity);
  return normalizeVector(sum);
}

export function isKnownWord(word: string): boolean {
  return getIndexes().byWord.has(word);
}

/** Tells English wording from a logo, a signature or another language. */
export function countKnownWords(text: string): number {
  return tokenizeText(text).filter(
    (word) => (word.length > 1 && STOP_WORDS.includes(word)) || (word.length > 2 && isKnownWord(word)),
  ).length;
}

/** The most frequent known word that is one edit away from `word`. */
export function findCorrection(word: string): string | undefined {
  return listEntries().find((entry) => isOneEditApart(word, entry.word))?.word;
}
