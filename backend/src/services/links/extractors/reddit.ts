import type { CheerioAPI } from 'cheerio';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';

import { NoMediaError, tryInOrder } from '../linkRefusals';
import { lenientSecondsAsMs, lenientString, parseHtml, parseJson, urlObjectSchema } from '../parsing';
import { createSource, type Extractor, type MediaSource, type PostContent } from '../post';
import { parseHttpUrl, requireSuccess, type FetchResource } from '../resource';
import { fetchRedditListing } from './redditListing';

const UNKNOWN_SUBREDDIT = '_';
const DELETION_NOTICE_PATTERN = /this post (has been|was) (deleted|removed)/i;

const screenviewSchema = z.object({ post: z.object({ type: lenientString, url: lenientString }) });
const packagedMediaSchema = z.object({
  playbackMp4s: z.object({
    duration: lenientSecondsAsMs,
    permutations: z.array(z.object({ source: urlObjectSchema })),
  }),
});

/** The playlist has the audio track, which the MP4 files beside it lack. */
function getPlaylistUrl(videoId: string): string {
  return `https://v.redd.it/${videoId}/HLSPlaylist.m3u8`;
}

function readCanonicalPath($: CheerioAPI): { subreddit?: string; slug?: string } {
  const path = parseHttpUrl($('#canonical-url-updater').attr('value'))?.pathname ?? '';
  const [, scope, name, , , slug] = path.split('/');
  return { subreddit: scope === 'user' ? `u_${name}` : name, slug };
}

function readTextOutsideTitle($: CheerioAPI): string {
  return $('body').clone().find('#embed-title, script').remove().end().text();
}

/** A slide shows a resized preview, whose file name ends with that of the original. */
function listGallerySources($: CheerioAPI): MediaSource[] {
  const fileNames = $('gallery-carousel')
    .find('img, faceplate-img')
    .toArray()
    .map(
      ({ attribs }) =>
        /\/\/(?:preview|i)\.redd\.it\/(?:[^/?]*-)?(\w+\.\w+)/.exec(
          attribs.src ?? attribs['data-lazy-src'] ?? '',
        )?.[1],
    );
  return uniq(compact(fileNames)).map((fileName) => createSource([`https://i.redd.it/${fileName}`]));
}

function listVideoSources($: CheerioAPI, postUrl: string): MediaSource[] {
  const player = $('shreddit-player, shreddit-player-2');
  const videoId = /\/\/v\.redd\.it\/(\w+)/.exec(`${postUrl} ${player.attr('src') ?? ''}`)?.[1];
  const packaged = parseJson(player.attr('packaged-media-json'), packagedMediaSchema)?.playbackMp4s;
  const mp4Urls = packaged?.permutations.map(({ source }) => source.url).reverse() ?? [];
  return videoId || packaged
    ? [createSource([videoId && getPlaylistUrl(videoId), ...mp4Urls], packaged?.duration)]
    : [];
}

async function fetchEmbed(subreddit: string, id: string, fetchResource: FetchResource): Promise<PostContent> {
  const $ = parseHtml(
    requireSuccess(await fetchResource(`https://embed.reddit.com/r/${subreddit}/comments/${id}/`)),
  );
  const canonical = readCanonicalPath($);
  if (subreddit === UNKNOWN_SUBREDDIT && canonical.subreddit && canonical.subreddit !== subreddit)
    return fetchEmbed(canonical.subreddit, id, fetchResource);

  const post = parseJson($('shreddit-screenview-data').attr('data'), screenviewSchema)?.post;
  const notices = readTextOutsideTitle($);
  if (!post?.url) throw new NoMediaError(/network security/i.test(notices) ? 'blocked' : 'absent');
  if (post.url.endsWith('/undefined') || DELETION_NOTICE_PATTERN.test(notices))
    throw new NoMediaError('absent');
  return {
    title: $('#embed-title, h1').first().text().trim() || canonical.slug?.replaceAll('_', ' '),
    // A GIF post has a player too, for an MP4 rendition of its file.
    sources: post.type === 'gif' ? [] : [...listGallerySources($), ...listVideoSources($, post.url)],
    // A text post links to itself.
    outboundUrl: post.url.includes(`/comments/${id}/`) ? null : post.url,
  };
}

export const extractRedditPost: Extractor = async ({ id, owner, url }, fetchResource) => {
  if (url.host === 'v.redd.it')
    return { sourceUrl: `https://v.redd.it/${id}`, sources: [createSource([getPlaylistUrl(id)])] };
  const subreddit = owner?.replace(/^r\//, '').replace(/^(u|user)\//, 'u_') ?? UNKNOWN_SUBREDDIT;
  const content = await tryInOrder([
    () => fetchEmbed(subreddit, id, fetchResource),
    () => fetchRedditListing(id, fetchResource),
  ]);
  return { ...content, sourceUrl: `https://www.reddit.com/${owner ? `${owner}/` : ''}comments/${id}/` };
};
