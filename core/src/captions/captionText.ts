import { normalizeWhitespace } from '../models/fields';
import type { Layer } from '../models/draft';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_CHARACTER = /\p{Cc}/gu;
/** From Hebrew to Arabic Extended-A, and the presentation forms of both scripts. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The text that is drawn for `typedText`. Line breaks are kept. */
export function normalizeCaption(typedText: string): string {
  return typedText
    .split(LINE_BREAK)
    .map((line) => normalizeWhitespace(line.replace(CONTROL_CHARACTER, ' ')))
    .join('\n')
    .trim();
}

export function hasText(layer: Layer): boolean {
  return normalizeCaption(layer.text) !== '';
}

/** The first letter decides a paragraph's direction, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text.match(/\p{L}/u)?.[0] ?? '');
}
