import type { CheerioAPI } from 'cheerio';
import { z } from 'zod';

import { NoMediaError } from '../linkRefusals';
import {
  findStringLiteral,
  lenientSecondsAsMs,
  lenientString,
  makeLenient,
  parseHtml,
  parseJson,
  readText,
} from '../parsing';
import { createSource, type Extractor, type MediaSource } from '../post';
import { requireSuccess } from '../resource';

const mediaSchema = z.object({
  is_video: makeLenient(z.boolean()),
  video_url: lenientString,
  video_duration: lenientSecondsAsMs,
  display_url: lenientString,
});
const carouselSchema = z.object({ edges: z.array(z.object({ node: mediaSchema })) });
const contextSchema = z.object({
  gql_data: z.object({
    shortcode_media: mediaSchema.extend({ edge_sidecar_to_children: makeLenient(carouselSchema) }),
  }),
});

function toSource(media: z.infer<typeof mediaSchema>): MediaSource {
  const isVideo = media.is_video ?? media.video_url !== undefined;
  return isVideo ? createSource([media.video_url], media.video_duration) : createSource([media.display_url]);
}

function readCaption($: CheerioAPI): string {
  const caption = $('.Caption').first();
  caption.find('.CaptionUsername, .CaptionComments, br').replaceWith(' ');
  return caption.text();
}

function listSources($: CheerioAPI, html: string): MediaSource[] {
  const media = parseJson(findStringLiteral(html, /"contextJSON"\s*:/), contextSchema)?.gql_data
    .shortcode_media;
  if (media)
    return media.edge_sidecar_to_children?.edges.map(({ node }) => toSource(node)) ?? [toSource(media)];
  if ($('.EmbedBrokenMedia').length > 0) return [];

  // For any other type the image is a cover or the first slide only.
  const mediaType = $('[data-media-type]').attr('data-media-type');
  const imageUrl = $('img.EmbeddedMediaImage').attr('src');
  if (mediaType === 'GraphImage' && imageUrl) return [createSource([imageUrl])];
  throw new NoMediaError(mediaType === 'GraphVideo' ? 'noFile' : 'blocked');
}

export const extractInstagramPost: Extractor = async ({ id }, fetchResource) => {
  const sourceUrl = `https://www.instagram.com/p/${id}/`;
  const page = requireSuccess(await fetchResource(`${sourceUrl}embed/captioned/`));
  const $ = parseHtml(page);
  return { sourceUrl, sources: listSources($, readText(page)), title: readCaption($) };
};
