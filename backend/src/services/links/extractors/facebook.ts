import { compact, uniqBy } from 'es-toolkit';

import { NoMediaError } from '../linkRefusals';
import { findStringLiteral, parseHtml, readText } from '../parsing';
import { createSource, type Extractor } from '../post';
import { parseHttpUrl, requireSuccess, type FetchResource } from '../resource';

const ORIGIN = 'https://www.facebook.com';
const ID_PARAMETERS = ['fbid', 'story_fbid', 'id', 'v'];
const VIDEO_URL_PREFIXES = [
  /"browser_native_hd_url":/,
  /"browser_native_sd_url":/,
  /"progressive_url":/,
  /"hd_src":/,
  /"sd_src":/,
];
/** Avatars and video covers are in other directories. */
const PHOTO_DIRECTORY = '/t39.30808-6/';

function getPostUrl(url: URL): string {
  const query = new URLSearchParams([...url.searchParams].filter(([name]) => ID_PARAMETERS.includes(name)));
  return `${ORIGIN}${url.pathname}${query.size > 0 ? `?${query}` : ''}`;
}

/** A share link redirects to its post, or to a login page that names the post in `next`. */
async function resolveShareLink(url: URL, fetchResource: FetchResource): Promise<URL> {
  if (url.host !== 'fb.watch' && !url.pathname.startsWith('/share/')) return url;
  const page = await fetchResource(url.href);
  return parseHttpUrl(page.url.searchParams.get('next')) ?? requireSuccess(page).url;
}

export const extractFacebookPost: Extractor = async (link, fetchResource) => {
  const url = await resolveShareLink(link.url, fetchResource);
  const sourceUrl = getPostUrl(url);
  const isVideo = /^\/(reel|watch|video\.php|share\/[rv])\b|\/videos\//.test(url.pathname);
  const pageUrl = isVideo ? sourceUrl : `${ORIGIN}/plugins/post.php?href=${encodeURIComponent(sourceUrl)}`;
  const page = requireSuccess(await fetchResource(pageUrl));
  const html = readText(page);
  const $ = parseHtml(page);
  const title = $('[data-testid="post_message"]').text() || $('meta[property="og:title"]').attr('content');

  const video = createSource(VIDEO_URL_PREFIXES.map((prefix) => findStringLiteral(html, prefix)));
  if (video.urls.length > 0) return { sourceUrl, title, sources: [video] };
  if (isVideo) throw new NoMediaError($('#login_form').length > 0 ? 'blocked' : 'noFile');

  const photoUrls = compact(
    $(`img[src*="${PHOTO_DIRECTORY}"]`)
      .toArray()
      .map((image) => parseHttpUrl(image.attribs.src)),
  );
  const sources = uniqBy(photoUrls, (photoUrl) => photoUrl.pathname).map((photoUrl) =>
    createSource([photoUrl.href]),
  );
  return { sourceUrl, title, sources };
};
