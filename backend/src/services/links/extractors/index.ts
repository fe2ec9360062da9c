import type { LinkPlatform } from '@quipstash/core/links/identifyLink';

import { NoMediaError } from '../linkRefusals';
import type { Extractor } from '../post';
import { extractBlueskyPost } from './bluesky';
import { extractFacebookPost } from './facebook';
import { extractGiphyPost } from './giphy';
import { extractImgurPost } from './imgur';
import { extractInstagramPost } from './instagram';
import { extractMastodonPost } from './mastodon';
import { extractNineGagPost } from './nineGag';
import { extractPinterestPost } from './pinterest';
import { extractRedditPost } from './reddit';
import { extractTenorPost } from './tenor';
import { extractThreadsPost } from './threads';
import { extractTikTokPost } from './tiktok';
import { extractTumblrPost } from './tumblr';
import { extractXPost } from './x';

export const EXTRACTOR_BY_PLATFORM: Record<LinkPlatform, Extractor> = {
  '9gag': extractNineGagPost,
  bluesky: extractBlueskyPost,
  facebook: extractFacebookPost,
  giphy: extractGiphyPost,
  imgur: extractImgurPost,
  instagram: extractInstagramPost,
  mastodon: extractMastodonPost,
  pinterest: extractPinterestPost,
  reddit: extractRedditPost,
  tenor: extractTenorPost,
  threads: extractThreadsPost,
  tiktok: extractTikTokPost,
  tumblr: extractTumblrPost,
  x: extractXPost,
  // YouTube has no permitted route to a file.
  youtube: () => Promise.reject(new NoMediaError('noFile')),
};
