import { measureOverlap } from './textOverlap';
import { isKnownWord } from './wordCosts';

const MIN_CONFIDENCE = 0.6;
/** For a line without an English word, such as a name, a number or Chinese text. */
const MIN_UNKNOWN_TEXT_CONFIDENCE = 0.85;
const MIN_WATERMARK_OVERLAP = 0.6;
const MIN_WATERMARK_LENGTH = 7;
const CREDIT_MARGIN = 0.1;
const DOMAIN_NAME = /^([\w-]+\.)+(com|net|org|co|io|tv)$/i;

/** Meme makers, GIF sites and stock photo agencies. */
const WATERMARKS = [
  'imgflip.com',
  // In small print, the recognizer reads "fl" as one letter.
  'imgfip.com',
  'made with mematic',
  'ifunny.co',
  'via 9gag.com',
  'memegenerator.net',
  'makeameme.org',
  'quickmeme.com',
  'memecenter.com',
  'memegen.link',
  'kapwing',
  'makeagif.com',
  'gifsoup.com',
  'giphy.com',
  'tenor.com',
  'shutterstock',
  'istock by getty images',
  'alamy stock photo',
  'dreamstime.com',
  'depositphotos',
];

function listWords(text: string): string[] {
  return text.match(/[a-z']+(\.[a-z]+)?/gi) ?? [];
}

/** Whether `text` is more likely texture, an icon or an unsupported script than writing. */
export function isNoise(text: string, confidence: number): boolean {
  if (!/[a-z\d]|\p{L}{2}/iu.test(text)) return true;
  const hasEnglishWord = listWords(text).some((word) => word.length > 1 && isKnownWord(word));
  return confidence < (hasEnglishWord ? MIN_CONFIDENCE : MIN_UNKNOWN_TEXT_CONFIDENCE);
}

/** Whether the whole line `text` is a watermark, even a cropped or misread one. */
export function isWatermark(text: string): boolean {
  if (text.length < MIN_WATERMARK_LENGTH) return false;
  // Plain English such as "made with love" must contain the complete watermark.
  const isPlainEnglish = listWords(text).every(isKnownWord);
  return WATERMARKS.some(
    (watermark) =>
      measureOverlap(text, watermark) >= MIN_WATERMARK_OVERLAP &&
      (!isPlainEnglish || measureOverlap(watermark, text) === 1),
  );
}

/** Whether `text` is a bare domain name near the top or bottom edge. `relativeY` runs from 0 to 1. */
export function isSiteCredit(text: string, relativeY: number): boolean {
  return DOMAIN_NAME.test(text) && Math.min(relativeY, 1 - relativeY) <= CREDIT_MARGIN;
}
