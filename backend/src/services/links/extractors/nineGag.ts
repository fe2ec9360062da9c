import { unescape } from 'es-toolkit';
import { z } from 'zod';

import {
  findStringLiteral,
  lenientSecondsAsMs,
  lenientString,
  makeLenient,
  parseJson,
  readText,
} from '../parsing';
import { createSource, type Extractor } from '../post';
import { isBlocked, requireSuccess } from '../resource';

const renditionSchema = makeLenient(z.object({ url: z.string(), duration: lenientSecondsAsMs }));
const configSchema = z.object({
  data: z.object({
    post: z.object({
      title: lenientString,
      type: z.string(),
      images: z.object({ image460sv: renditionSchema, image700: renditionSchema }),
    }),
  }),
});

export const extractNineGagPost: Extractor = async ({ id }, fetchResource) => {
  const sourceUrl = `https://9gag.com/gag/${id}`;
  const page = await fetchResource(sourceUrl);
  if (isBlocked(page)) {
    // A video's public URL follows from the id. So does an image's, but that image could be a video's cover.
    const resource = await fetchResource(`https://img-9gag-fun.9cache.com/photo/${id}_460sv.mp4`);
    if (resource.statusCode === 200) return { sourceUrl, sources: [{ urls: [resource.url.href], resource }] };
  }

  const configJson = findStringLiteral(readText(requireSuccess(page)), /window\._config\s*=\s*JSON\.parse\(/);
  const post = parseJson(configJson, configSchema)?.data.post;
  if (!post) return { sourceUrl, sources: [] };
  const rendition = /Animated|Video/.test(post.type) ? post.images.image460sv : post.images.image700;
  return {
    sourceUrl,
    title: unescape(post.title ?? ''),
    sources: [createSource([rendition?.url], rendition?.duration)],
  };
};
