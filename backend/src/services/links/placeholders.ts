import { createHash } from 'node:crypto';

import { words } from 'es-toolkit';

import type { Resource } from './resource';

/** Logos, generated cards and removal notices that platforms serve from their media hosts. */
const PLACEHOLDER_URL_PATTERNS = [
  /^share\.redd\.it\/preview\//,
  /^i\.redd\.it\/o0h58lzmax6a1\.png$/,
  /^(i\.)?imgur\.com\/removed\.png$/,
  /^assets\.tumblr\.com\//,
  /\/rsrc\.php\//,
  /\/t39\.92108-6\//,
];
const IMGUR_REMOVAL_NOTICE_MD5 = 'd835884373f4d6c8f24742ceabe74946';

/** Avatars of Instagram and Threads, Facebook, and Tumblr, then conventional directory names. */
const BRANDING_DIRECTORY_PATTERN =
  /\/(t51\.\d+-19|t39\.30808-1|s\d+x\d+u_c1|logos?|avatars?|favicons?|placeholders?|profile_images)\//i;
const BRANDING_WORD_PATTERN =
  /^((site|brand)?logos?|avatars?|favicon|icon|placeholder|default|fallback|sprite|spacer|masthead)$/;

export function isPlaceholderUrl(url: URL): boolean {
  return PLACEHOLDER_URL_PATTERNS.some((pattern) => pattern.test(url.host + url.pathname));
}

export function isPlaceholder({ url, body }: Resource): boolean {
  if (isPlaceholderUrl(url)) return true;
  return (
    url.host.endsWith('imgur.com') &&
    createHash('md5').update(body).digest('hex') === IMGUR_REMOVAL_NOTICE_MD5
  );
}

/** True when the path of a page's preview image names a logo, an avatar or a placeholder. */
export function isBrandingUrl(url: URL): boolean {
  const fileName = url.pathname.slice(url.pathname.lastIndexOf('/') + 1);
  return (
    isPlaceholderUrl(url) ||
    BRANDING_DIRECTORY_PATTERN.test(url.pathname) ||
    words(fileName).some((word) => BRANDING_WORD_PATTERN.test(word.toLowerCase()))
  );
}
