import type { PostIdentifier } from '@quipstash/core/links/identifyLink';
import { compact, uniq } from 'es-toolkit';

import type { FetchResource, Resource } from './resource';

/** One item of a post. */
export interface MediaSource {
  /** Renditions of the item, best first. Empty for a video whose file the site withholds. */
  urls: string[];
  /** The duration that the site declares, which is checked before the download. */
  durationMs?: number;
  headers?: Record<string, string>;
  /** True for a page's preview image, which is refused when it is as small as an icon. */
  isPagePreview?: boolean;
  /** The response for the only element of `urls`, when resolving the link has fetched it already. */
  resource?: Resource;
}

export interface PostContent {
  title?: string | null;
  sources: MediaSource[];
  /** The link that the post shares. It is resolved when `sources` is empty. */
  outboundUrl?: string | null;
}

export interface Post extends PostContent {
  /** The post's URL without tracking parameters. */
  sourceUrl: string;
}

export interface PostLink extends PostIdentifier {
  url: URL;
}

/** Reads one platform's posts. Throws a `NoMediaError` when the post cannot be read. */
export type Extractor = (link: PostLink, fetchResource: FetchResource) => Promise<Post>;

export function createSource(urls: (string | null | undefined)[], durationMs?: number | null): MediaSource {
  return { urls: uniq(compact(urls)), durationMs: durationMs ?? undefined };
}
