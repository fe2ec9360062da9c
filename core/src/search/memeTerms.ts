import { deburr } from 'es-toolkit';

import { getCaptionText, type Meme, type Tag } from '../models/meme';
import { EMOJI_EQUIVALENTS } from './emojiWords';
import { MAX_TERM_WEIGHT } from './postings';
import { MIN_EXACT_WEIGHT, MIN_PARTIAL_MATCH_WEIGHT } from './rankDocuments';
import { getStem, tokenizeText } from './tokenize';

/** Increment when `getMemeTerms` changes its output: the app then rebuilds its term index. */
export const TERMS_VERSION = 2;

/** Only the words of a long text take a meme past this count. */
export const MAX_TERM_COUNT = 150;
const TITLE_WEIGHT = 85;
const MAX_TEXT_WEIGHT = 99;
/** A text of this many words weighs midway between `MAX_TEXT_WEIGHT` and `MIN_EXACT_WEIGHT`. */
const TYPICAL_WORD_COUNT = 10;
const AUTO_TAG_BASE_WEIGHT = 30;
const AUTO_TAG_CONFIDENCE_WEIGHT = 45;
/** For the other forms of a word: its stem and its emoji. */
const VARIANT_FACTOR = 0.9;
/** Letters such as "ø" and "ß", which normalization leaves as they are. */
const EXTENDED_LATIN_LETTER = /[\u00df-\u017f]/;

export type SearchableMeme = Pick<Meme, 'title' | 'text' | 'tags' | 'relatedWords' | 'composition'>;

function getTagWeight({ category, confidence }: Tag): number {
  return category === 'user'
    ? MAX_TERM_WEIGHT
    : AUTO_TAG_BASE_WEIGHT + AUTO_TAG_CONFIDENCE_WEIGHT * confidence;
}

/** A word says more about a short text than about a long one. */
function getTextWeight(wordCount: number): number {
  const brevity = TYPICAL_WORD_COUNT / (TYPICAL_WORD_COUNT + wordCount);
  return MIN_EXACT_WEIGHT + (MAX_TEXT_WEIGHT - MIN_EXACT_WEIGHT) * brevity;
}

/** Maps each term that finds `meme` to an integer weight from 1 to `MAX_TERM_WEIGHT`. */
export function getMemeTerms(meme: SearchableMeme): Map<string, number> {
  const weightsByTerm = new Map<string, number>();

  function addTerm(term: string, weight: number): void {
    weightsByTerm.set(term, Math.max(weightsByTerm.get(term) ?? 1, Math.round(weight)));
  }

  function addWords(words: string[], weight: number): void {
    for (const word of words) {
      const stem = getStem(word);
      addTerm(stem, weight * VARIANT_FACTOR);
      // A whole word finds a weak association through its stem, and nothing else may find it.
      if (weight < MIN_PARTIAL_MATCH_WEIGHT) continue;
      addTerm(word, weight);
      if (EXTENDED_LATIN_LETTER.test(word)) addTerm(deburr(word), weight);
      for (const equivalent of EMOJI_EQUIVALENTS.get(stem) ?? [])
        addTerm(equivalent, weight * VARIANT_FACTOR);
    }
  }

  for (const tag of meme.tags) addWords(tokenizeText(tag.label), getTagWeight(tag));
  addWords(tokenizeText(meme.title ?? ''), TITLE_WEIGHT);
  for (const words of [getCaptionText(meme), meme.text].map(tokenizeText))
    addWords(words, getTextWeight(words.length));
  // The tagger lists the heaviest related words first.
  for (const { word, weight } of meme.relatedWords) {
    if (weightsByTerm.size >= MAX_TERM_COUNT) break;
    addWords(tokenizeText(word), weight);
  }
  return weightsByTerm;
}
