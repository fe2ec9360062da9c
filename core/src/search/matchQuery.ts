// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import { getStem, tokenizeText } from './tokenize';

export const EXACT_FACTOR = 100;
export const STEM_FACTOR = 90;
const PREFIX_FACTOR = 50;
const TYPO_FACTOR = 50;
const MAX_QUERY_WORD_COUNT = 32;
const MAX_PREFIX_MATCH_COUNT = 128;
const MIN_TYPO_WORD_LENGTH = 4;

export interface Vocabulary {
  /** Sorted by UTF-16 code unit. */
  terms: readonly string[];
  stopWords: readonly string[];
}

export interface TermMatch {
  termIndex: number;
  /** How closely the term matches the query word, up to `EXACT_FACTOR`. */
  factor: number;
}

export interface WordMatch {
  isStopWord: boolean;
  termMatches: TermMatch[];
}

function findLowerBound(terms: readonly string[], word: string): number {
  let low = 0;
  let high = terms.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((terms[middle] ?? '') < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** True when one insertion, deletion, substitution or transposition turns `word` into `term`. */
export function isOneEditApart(word: string, term: string): boolean {
  if (Math.abs(word.length - term.length) > 1) return false;
  let start = 0;
  let wordEnd = word.length;
  let termEnd = term.length;
  while (start < wordEnd && start < termEnd && word[start] === term[start]) start++;
  while (wordEnd > start && termEnd > start && word[wordEnd - 1] === term[termEnd - 1]) {
    wordEnd--;
    termEnd--;
  }
  if (wordEnd - start <= 1 && termEnd - start <= 1) return true;
  const isPair = wordEnd - start === 2 && termEnd - start === 2;
  return isPair && word[start] === term[start + 1] && word[start + 1] === term[start];
}

function matchWord(terms: readonly string[], word: string, allowsPrefix: boolean): TermMatch[] {
  const matches: TermMatch[] = [];
  const firstIndex = findLowerBound(terms, word);
  for (let termIndex = firstIndex; termIndex < firstIndex + MAX_PREFIX_MATCH_COUNT; termIndex++) {
    const term = terms[termIndex];
    if (term === word) matches.push({ termIndex, factor: EXACT_FACTOR });
    else if (allowsPrefix && term?.startsWith(word)) matches.push({ termIndex, factor: PREFIX_FACTOR });
    else break;
  }

  const stem = getStem(word);
  const stemIndex = findLowerBound(terms, stem);
  if (stem !== word && terms[stemIndex] === stem) matches.push({ termIndex: stemIndex, factor: STEM_FACTOR });

  if (matches.length === 0 && word.length >= MIN_TYPO_WORD_LENGTH) {
    terms.forEach((term, termIndex) => {
      if (isOneEditApart(word, term)) matches.push({ termIndex, factor: TYPO_FACTOR });
    });
  }
  return matches;
}

/** The first half of a look-up: which terms each word of `query` matches. It needs no posting list. */
export function matchQuery({ terms, stopWords }: Vocabulary, query: string): WordMatch[] {
  const words = [...new Set(tokenizeText(query))].slice(0, MAX_QUERY_WORD_COUNT);
  return words.map((word, index) => {
    const isStopWord = stopWords.includes(word);
    const isLastWord = index === words.length - 1;
    return { isStopWord, termMatches: matchWord(terms, word, isLastWord || !isStopWord) };
  });
}
