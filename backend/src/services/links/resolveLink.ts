import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '@quipstash/core/limits';
import { identifyLink, type LinkPlatform } from '@quipstash/core/links/identifyLink';
import { normalizeWhitespace, truncateText } from '@quipstash/core/models/fields';

import { detectContent } from './detectContent';
import { EXTRACTOR_BY_PLATFORM } from './extractors';
import { NoMediaError } from './linkRefusals';
import { hasMediaExtension, removeTrackingParameters, unwrapUrl } from './linkUrls';
import { readGenericPage } from './pages/readGenericPage';
import { isPlaceholderUrl } from './placeholders';
import { createSource, type Post } from './post';
import { parseHttpUrl, requireSuccess, type FetchResource } from './resource';

/** Enough for a short link to a crosspost of a link post. */
const MAX_OUTBOUND_LINK_COUNT = 3;

interface PlatformPost extends Post {
  /** Null for a site without an extractor. */
  platform: LinkPlatform | null;
}

export interface ResolvedLink extends Pick<PlatformPost, 'platform' | 'sourceUrl' | 'sources'> {
  title: string | null;
}

/** Null when `url` is not a post of a known platform. */
async function extractKnownPost(url: URL, fetchResource: FetchResource): Promise<PlatformPost | null> {
  const { platform, post } = identifyLink(url.href) ?? {};
  if (!platform || !post) return null;
  return { platform, ...(await EXTRACTOR_BY_PLATFORM[platform]({ ...post, url }, fetchResource)) };
}

/** Reads a short link, a media file or a page. */
async function fetchOtherLink(url: URL, fetchResource: FetchResource): Promise<PlatformPost> {
  const resource = await fetchResource(url.href);
  // The post's own page may be blocked or redirect to a login while its embed route answers.
  for (const redirectUrl of resource.redirectUrls) {
    const post = await extractKnownPost(unwrapUrl(redirectUrl), fetchResource);
    if (post) return post;
  }

  const platform = identifyLink(requireSuccess(resource).url.href)?.platform ?? null;
  if ((await detectContent(resource)) !== 'other')
    return { platform, sourceUrl: removeTrackingParameters(url), sources: [{ urls: [url.href], resource }] };
  // On a known platform, the preview of a page that is not a post is a logo or an avatar.
  if (platform) throw new NoMediaError('absent');
  return {
    platform,
    sourceUrl: removeTrackingParameters(resource.url),
    ...(await readGenericPage(resource, fetchResource)),
  };
}

async function fetchPostWithMedia(
  wrappedUrl: URL,
  fetchResource: FetchResource,
  followedLinkCount: number,
): Promise<PlatformPost> {
  const url = unwrapUrl(wrappedUrl);
  const post = (await extractKnownPost(url, fetchResource)) ?? (await fetchOtherLink(url, fetchResource));
  if (post.sources.length > 0) return post;

  const outboundUrl = parseHttpUrl(post.outboundUrl, new URL(post.sourceUrl));
  if (!outboundUrl || isPlaceholderUrl(outboundUrl) || followedLinkCount === MAX_OUTBOUND_LINK_COUNT)
    throw new NoMediaError('absent');
  if (hasMediaExtension(outboundUrl) && !identifyLink(outboundUrl.href)?.post)
    return { ...post, sources: [createSource([outboundUrl.href])] };
  const linkedPost = await fetchPostWithMedia(outboundUrl, fetchResource, followedLinkCount + 1);
  return post.platform
    ? { ...post, title: post.title || linkedPost.title, sources: linkedPost.sources }
    : linkedPost;
}

/** Finds the media items of the post at `link`. Throws a `RefusalError` when it has none. */
export async function resolveLink(link: string, fetchResource: FetchResource): Promise<ResolvedLink> {
  const url = parseHttpUrl(link);
  if (!url) throw new NoMediaError('unreachable');
  const { platform, sourceUrl, title, sources } = await fetchPostWithMedia(url, fetchResource, 0);
  return {
    platform,
    sourceUrl: sourceUrl.length <= MAX_URL_LENGTH ? sourceUrl : link,
    title: truncateText(normalizeWhitespace(title ?? ''), MAX_TITLE_LENGTH) || null,
    sources,
  };
}
