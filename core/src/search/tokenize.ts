// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.

/** Removed before normalization, which would turn U+00B4 into a space. */
const APOSTROPHES = /['`\u00b4\u02bc\u2018\u2019]/g;
/** Combining accents and the emoji variation selector. */
const IGNORED_MARKS = /[\u0300-\u036f]|\ufe0f/g;
/** Han characters are single tokens because Chinese and Japanese have no spaces. */
const HAN_CHARACTER = /[\u3400-\u9fff]/g;
/** A run of letters and digits, or one symbol such as an emoji. */
const TOKEN = /[\p{L}\p{N}\p{M}]+|\p{So}/gu;

export function tokenizeText(text: string): string[] {
  const normalized = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(HAN_CHARACTER, ' $& ');
  return normalized.match(TOKEN) ?? [];
}

const MIN_STEM_LENGTH = 3;
/** The first matching suffix applies; "ss" and "us" map to themselves so that they keep their "s". */
const SUFFIX_REPLACEMENTS = [
  ['ies', 'y'],
  ['ied', 'y'],
  ['ings', ''],
  ['ing', ''],
  ['ed', ''],
  ['es', ''],
  ['ss', 'ss'],
  ['us', 'us'],
  ['s', ''],
  ['ie', 'y'],
  ['e', ''],
] as const;
/** One syllable that ends in a vowel and a consonant. */
const SHORT_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

/** Maps English inflections to one key: "cries", "cried" and "crying" all give "cry". */
export function getStem(word: string): string {
  for (const [suffix, replacement] of SUFFIX_REPLACEMENTS) {
    if (!word.endsWith(suffix)) continue;
    const stem = word.slice(0, -suffix.length) + replacement;
    // The silent "e" keeps "made" apart from "mad", and "hating" from "hat".
    if (replacement === '' && suffix !== 's' && SHORT_SYLLABLE.test(stem)) return `${stem}e`;
    if (stem.length < MIN_STEM_LENGTH) continue;
    const hasDoubledConsonant = stem.length > MIN_STEM_LENGTH && /([bdgmnprt])\1$/.test(stem);
    return hasDoubledConsonant ? stem.slice(0, -1) : stem;
  }
  return word;
}
