import { z } from 'zod';

import { NoMediaError } from '../linkRefusals';
import {
  lenientNumber,
  listNestedObjects,
  makeLenient,
  parseHtml,
  parseJsonScripts,
  urlObjectSchema,
} from '../parsing';
import { isBrandingUrl } from '../placeholders';
import { createSource, type Extractor, type MediaSource } from '../post';
import { parseHttpUrl, requireSuccess } from '../resource';

const VIDEO_MEDIA_TYPE = 2;

const mediaSchema = z.object({
  media_type: lenientNumber,
  video_versions: makeLenient(z.array(urlObjectSchema)),
  image_versions2: makeLenient(z.object({ candidates: z.array(urlObjectSchema) })),
});
const postSchema = mediaSchema.extend({
  code: z.string(),
  caption: makeLenient(z.object({ text: z.string() })),
  carousel_media: makeLenient(z.array(mediaSchema).min(1)),
});

function listSources(media: z.infer<typeof mediaSchema>): MediaSource[] {
  const video = media.video_versions?.[0];
  if (video || media.media_type === VIDEO_MEDIA_TYPE) return [createSource([video?.url])];
  const imageUrl = parseHttpUrl(media.image_versions2?.candidates[0]?.url);
  return imageUrl && !isBrandingUrl(imageUrl) ? [createSource([imageUrl.href])] : [];
}

/** Threads often omits the post from a page that a browser did not request; that is reported as a block. */
export const extractThreadsPost: Extractor = async ({ id, owner }, fetchResource) => {
  const sourceUrl = `https://www.threads.com/@${owner}/post/${id}`;
  const $ = parseHtml(requireSuccess(await fetchResource(sourceUrl)));
  // The page also holds the post's replies and the posts that it answers.
  const post = listNestedObjects(parseJsonScripts($, 'application/json'))
    .filter((object) => 'post' in object)
    .map((threadItem) => postSchema.safeParse(threadItem.post).data)
    .find((candidate) => candidate?.code === id);
  if (!post) throw new NoMediaError('blocked');
  return {
    sourceUrl,
    title: post.caption?.text,
    sources: (post.carousel_media ?? [post]).flatMap(listSources),
  };
};
