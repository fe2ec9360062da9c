import { STOP_WORDS } from '@quipstash/core/search/stopWords';
import { windowed } from 'es-toolkit';

import { findCorrection, findLexiconEntries, isKnownWord } from './lexicon';

const MIN_COMPOUND_LENGTH = 7;
const MIN_CORRECTED_LENGTH = 4;

/** The words that a text probably means where a hyphen, a typo or a reading error has changed them. */
export function findRespellings(words: string[]): string[] {
  const compounds = windowed(words, 2)
    .map((pair) => pair.join(''))
    .filter((word) => word.length >= MIN_COMPOUND_LENGTH && isKnownWord(word));
  const corrections = words
    .filter((word) => word.length >= MIN_CORRECTED_LENGTH && !STOP_WORDS.includes(word))
    .filter((word) => findLexiconEntries(word).length === 0)
    .flatMap((word) => findCorrection(word) ?? []);
  return [...compounds, ...corrections];
}
