import { z } from 'zod';

import { NoMediaError } from '../linkRefusals';
import { removeQuery } from '../linkUrls';
import { readPageMetadata } from '../pages/pageMetadata';
import {
  findStringLiteral,
  lenientSecondsAsMs,
  lenientString,
  makeLenient,
  parseHtml,
  parseJson,
  readText,
} from '../parsing';
import { createSource, type Extractor, type PostContent } from '../post';
import { requireSuccess, type Resource } from '../resource';

const postSchema = z.object({
  title: lenientString,
  media: z.array(
    z.object({ url: z.string(), metadata: makeLenient(z.object({ duration: lenientSecondsAsMs })) }),
  ),
});

/** Only a file that has the post's id is the whole post; an album's preview is its cover. */
function readSingleFilePost(page: Resource, id: string): PostContent {
  const { title, hasVideo, videoUrls, openGraphImageUrls } = readPageMetadata(parseHtml(page), page.url);
  const fileUrls = (hasVideo ? videoUrls : openGraphImageUrls)
    .map((url) => new URL(url))
    .filter((url) => url.host === 'i.imgur.com');
  const fileUrl = fileUrls.find(
    (url) => url.pathname.startsWith(`/${id}.`) || url.pathname.startsWith(`/${id}h.`),
  );
  if (!fileUrl) throw new NoMediaError(fileUrls.length > 0 ? 'blocked' : 'absent');
  // The suffix "h" and the query select reduced copies.
  return { title, sources: [createSource([removeQuery(fileUrl).replace(`/${id}h.`, `/${id}.`)])] };
}

export const extractImgurPost: Extractor = async ({ id, url }, fetchResource) => {
  if (url.pathname.endsWith('.gifv'))
    return {
      sourceUrl: `https://imgur.com/${id}`,
      sources: [createSource([`https://i.imgur.com/${id}.mp4`])],
    };

  const sourceUrl = `https://imgur.com${url.pathname}`;
  const page = requireSuccess(await fetchResource(sourceUrl));
  const post = parseJson(findStringLiteral(readText(page), /window\.postDataJSON\s*=/), postSchema);
  if (!post) return { sourceUrl, ...readSingleFilePost(page, id) };
  const sources = post.media.map((media) => createSource([media.url], media.metadata?.duration));
  return { sourceUrl, title: post.title, sources };
};
