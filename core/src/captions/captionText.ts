import type { Layer } from '../models/draft';
import { normalizeWhitespace } from '../models/fields';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_CHARACTER = /\p{Cc}/gu;
/** From Hebrew to Arabic Extended-A, and the presentation forms of both scripts. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** A run without spaces or hyphens. Emoji and scripts that break anywhere, such as Thai and Han, are not matched. */
const WORD = /[!-,.-\u0dff\u10a0-\u10ff\u1e00-\u1fff\u2018-\u2026\uac00-\ud7af]+-?/g;
/** A longer word, such as a link or a scream, is split across lines instead of shrinking the whole caption. */
const MAX_UNBREAKABLE_LENGTH = 24;
const GREEK_LETTER_WITH_ACCENT = /([\u0370-\u03ff]\u0308?)\u0301/g;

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

export function listUnbreakableWords(text: string): string[] {
  return (text.match(WORD) ?? []).filter((word) => word.length <= MAX_UNBREAKABLE_LENGTH);
}

/** Greek drops its stress accents when it is written in capitals. */
export function convertToCapitals(text: string): string {
  return text.normalize('NFD').replace(GREEK_LETTER_WITH_ACCENT, '$1').toUpperCase().normalize('NFC');
}
