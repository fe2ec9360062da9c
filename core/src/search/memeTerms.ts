import { getCaptionText, type Meme } from '../models/meme';
import { MAX_TERM_WEIGHT } from './postings';
import { getStem, tokenizeText } from './tokenize';

/** Increment when `getMemeTerms` changes its output: the app then rebuilds its term index. */
export const TERMS_VERSION = 1;

const TITLE_WEIGHT = 75;
const TEXT_WEIGHT = 65;
const AUTO_TAG_BASE_WEIGHT = 35;
const AUTO_TAG_CONFIDENCE_WEIGHT = 55;
const STEM_FACTOR = 0.9;

export type SearchableMeme = Pick<Meme, 'title' | 'text' | 'tags' | 'relatedWords' | 'composition'>;

/** Maps each term that finds `meme` to an integer weight from 1 to `MAX_TERM_WEIGHT`. */
export function getMemeTerms(meme: SearchableMeme): Map<string, number> {
  const weightsByTerm = new Map<string, number>();

  function addTerm(term: string, weight: number): void {
    weightsByTerm.set(term, Math.max(weightsByTerm.get(term) ?? 1, Math.round(weight)));
  }

  function addText(text: string, weight: number): void {
    for (const word of tokenizeText(text)) {
      addTerm(word, weight);
      addTerm(getStem(word), weight * STEM_FACTOR);
    }
  }

  for (const { label, category, confidence } of meme.tags) {
    addText(
      label,
      category === 'user' ? MAX_TERM_WEIGHT : AUTO_TAG_BASE_WEIGHT + AUTO_TAG_CONFIDENCE_WEIGHT * confidence,
    );
  }
  addText(meme.title ?? '', TITLE_WEIGHT);
  addText(getCaptionText(meme), TEXT_WEIGHT);
  addText(meme.text, TEXT_WEIGHT);
  for (const { word, weight } of meme.relatedWords) addText(word, weight);
  return weightsByTerm;
}
