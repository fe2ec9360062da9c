import { orderBy, unescape } from 'es-toolkit';
import { z } from 'zod';

import { lenientNumber, lenientString, makeLenient, parseJson, readText } from '../parsing';
import { createSource, type Extractor, type MediaSource } from '../post';
import { requireSuccess } from '../resource';

const variantSchema = z.object({ content_type: z.string(), url: z.string(), bitrate: z.number().default(0) });
const mediaSchema = z.object({
  type: z.string(),
  media_url_https: z.string(),
  video_info: makeLenient(z.object({ duration_millis: lenientNumber, variants: z.array(variantSchema) })),
});
const mediaListSchema = makeLenient(z.array(mediaSchema).min(1));
const tweetSchema = z.object({
  text: lenientString,
  mediaDetails: mediaListSchema,
  quoted_tweet: makeLenient(z.object({ mediaDetails: mediaListSchema })),
});

/** The checksum of the id that the public embed endpoint requires; it is not a credential. */
export function computeEmbedToken(id: string): string {
  return ((Number(id) / 1e15) * Math.PI).toString(36).replace(/[0.]/g, '');
}

function toSource({
  type,
  media_url_https: imageUrl,
  video_info: video,
}: z.infer<typeof mediaSchema>): MediaSource {
  if (type === 'photo') return createSource([`${imageUrl}?name=orig`, imageUrl]);
  const variants = video?.variants.filter((variant) => variant.content_type === 'video/mp4') ?? [];
  return createSource(
    orderBy(variants, ['bitrate'], ['desc']).map((variant) => variant.url),
    video?.duration_millis,
  );
}

export const extractXPost: Extractor = async ({ id, owner }, fetchResource) => {
  const endpointUrl = `https://cdn.syndication.twimg.com/tweet-result?id=${id}&lang=en&token=${computeEmbedToken(id)}`;
  const tweet = parseJson(readText(requireSuccess(await fetchResource(endpointUrl))), tweetSchema);
  return {
    sourceUrl: `https://x.com/${owner ?? 'i'}/status/${id}`,
    title: unescape(tweet?.text ?? '').replace(/https:\/\/t\.co\/\w+/g, ''),
    sources: (tweet?.mediaDetails ?? tweet?.quoted_tweet?.mediaDetails ?? []).map(toSource),
  };
};
