import { find as findLinks } from 'linkifyjs';
import { z } from 'zod';

import { httpUrlSchema } from '../models/importJob';
import { identifyLink } from './identifyLink';

/** A clipboard can hold a whole document, and scanning it would block the UI thread. */
const MAX_SCANNED_LENGTH = 20_000;
/** Soft hyphens, zero-width characters and direction marks. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Quotation marks, the ellipsis, full-width punctuation and emoji, which follow a link without a space. */
const DELIMITERS =
  /["<>«»\u2018-\u201f\u2026\u2600-\u27bf\u3001-\u3003\u3008-\u3011\uff01\uff08\uff09\uff0c\uff1a\uff1b\uff1f\u{1f000}-\u{1faff}]/gu;
const TRAILING_PUNCTUATION = /[.,;:!?'*]+$/;

/**
 * The web link in pasted or shared text, or null. Of several links it prefers a post, then a short link of a
 * known platform, then a link with a scheme, because share sheets append adverts and captions name sites.
 */
export function findLinkInText(text: string): string | null {
  const cleanedText = text
    .slice(0, MAX_SCANNED_LENGTH)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DELIMITERS, ' ');
  const links = findLinks(cleanedText, 'url', { defaultProtocol: 'https' })
    .map(({ href, value }) => ({ url: href.replace(TRAILING_PUNCTUATION, ''), hasScheme: href === value }))
    .filter(({ url }) => /^https?:\/\/./i.test(url));
  const link =
    links.find(({ url }) => identifyLink(url)?.post) ??
    links.find(({ url, hasScheme }) => hasScheme && identifyLink(url)) ??
    links.find(({ hasScheme }) => hasScheme) ??
    links[0];
  // Phone keyboards capitalize the first letter.
  return link?.url.replace(/^https?/i, (scheme) => scheme.toLowerCase()) ?? null;
}

export const pastedLinkSchema = z
  .string()
  .transform((text) => findLinkInText(text) ?? '')
  .pipe(httpUrlSchema);
