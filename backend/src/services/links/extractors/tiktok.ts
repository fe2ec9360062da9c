import type { CheerioAPI } from 'cheerio';
import { z } from 'zod';

import { NoMediaError } from '../linkRefusals';
import { lenientSecondsAsMs, lenientString, makeLenient, parseHtml, parseJson } from '../parsing';
import { createSource, type Extractor, type PostContent } from '../post';
import { requireSuccess, type Resource } from '../resource';

const ORIGIN = 'https://www.tiktok.com';

const imageSchema = z.object({ urlList: z.array(z.string()) });
const videoDataSchema = z.object({
  itemInfos: z.object({
    text: lenientString,
    video: makeLenient(
      z.object({
        urls: z.array(z.string()),
        videoMeta: makeLenient(z.object({ duration: lenientSecondsAsMs })),
      }),
    ),
  }),
  imagePostInfo: makeLenient(z.object({ displayImages: z.array(imageSchema).min(1) })),
});
const embedStateSchema = z.object({
  source: z.object({ data: z.record(z.string(), makeLenient(z.object({ videoData: videoDataSchema }))) }),
});

const itemSchema = z.object({
  desc: lenientString,
  video: makeLenient(z.object({ playAddr: lenientString, duration: lenientSecondsAsMs })),
  imagePost: makeLenient(z.object({ images: z.array(z.object({ imageURL: imageSchema })).min(1) })),
});
const pageStateSchema = z.object({
  __DEFAULT_SCOPE__: z.object({
    'webapp.video-detail': z.object({
      statusMsg: lenientString,
      itemInfo: makeLenient(z.object({ itemStruct: itemSchema })),
    }),
  }),
});

function readEmbed($: CheerioAPI): PostContent | null {
  const state = parseJson($('#__FRONTITY_CONNECT_STATE__').text(), embedStateSchema);
  const videoData = Object.values(state?.source.data ?? {}).find(Boolean)?.videoData;
  if (!videoData) return null;
  const { text, video } = videoData.itemInfos;
  const imageSources = videoData.imagePostInfo?.displayImages.map((image) => createSource(image.urlList));
  if (imageSources) return { title: text, sources: imageSources };
  return video?.urls.length
    ? { title: text, sources: [createSource(video.urls, video.videoMeta?.duration)] }
    : null;
}

function readVideoPage($: CheerioAPI): PostContent {
  const state = parseJson($('#__UNIVERSAL_DATA_FOR_REHYDRATION__').text(), pageStateSchema);
  // A page without state is a script challenge.
  if (!state) throw new NoMediaError('blocked');
  const { itemInfo, statusMsg = '' } = state.__DEFAULT_SCOPE__['webapp.video-detail'];
  if (!itemInfo) throw new NoMediaError(/block|region|cross_border/i.test(statusMsg) ? 'blocked' : 'absent');
  const { desc, video, imagePost } = itemInfo.itemStruct;
  const imageSources = imagePost?.images.map((image) => createSource(image.imageURL.urlList));
  return { title: desc, sources: imageSources ?? [createSource([video?.playAddr], video?.duration)] };
}

/** The media hosts require the referrer, and the anonymous cookie that was set by the page that listed the URL. */
function addMediaHeaders(content: PostContent, page: Resource): PostContent {
  const cookie = page.headers['set-cookie']
    ?.find((value) => value.startsWith('tt_chain_token='))
    ?.split(';')[0];
  const headers = { referer: `${ORIGIN}/`, ...(cookie && { cookie }) };
  return { ...content, sources: content.sources.map((source) => ({ ...source, headers })) };
}

export const extractTikTokPost: Extractor = async ({ id, owner }, fetchResource) => {
  const sourceUrl = `${ORIGIN}/@${owner ?? 'i'}/video/${id}`;
  const embedPage = await fetchResource(`${ORIGIN}/embed/v2/${id}`);
  const embedContent = readEmbed(parseHtml(embedPage));
  if (embedContent) return { sourceUrl, ...addMediaHeaders(embedContent, embedPage) };

  const videoPage = requireSuccess(await fetchResource(`${ORIGIN}/@i/video/${id}`));
  return { sourceUrl, ...addMediaHeaders(readVideoPage(parseHtml(videoPage)), videoPage) };
};
