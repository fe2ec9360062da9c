import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import { NoMediaError, tryInOrder } from '../linkRefusals';
import { readPageMetadata } from '../pages/pageMetadata';
import { lenientString, makeLenient, parseHtml, parseJson } from '../parsing';
import { createSource, type Extractor, type MediaSource, type PostContent } from '../post';
import { requireSuccess, type Resource } from '../resource';

const renditionSchema = z.object({ url: z.string(), width: z.number().catch(0) });
const blockSchema = z.object({
  type: z.string(),
  media: makeLenient(z.union([z.array(renditionSchema), renditionSchema])),
});
const postSchema = z.object({
  idString: z.string(),
  summary: lenientString,
  content: z.array(blockSchema).default([]),
  /** The posts that this one reblogs, oldest first. */
  trail: z.array(z.object({ content: z.array(blockSchema).default([]) })).default([]),
});
const stateSchema = z.object({
  PeeprRoute: z.object({ initialTimeline: z.object({ objects: z.array(makeLenient(postSchema)) }) }),
});

function toSource({ media = [] }: z.infer<typeof blockSchema>): MediaSource {
  return createSource([maxBy([media].flat(), (rendition) => rendition.width)?.url]);
}

function readPostPage(page: Resource, id: string): PostContent {
  const state = parseJson(parseHtml(page)('#___INITIAL_STATE___').text(), stateSchema);
  const post = state?.PeeprRoute.initialTimeline.objects.find((object) => object?.idString === id);
  if (!post) throw new NoMediaError('absent');
  const blocks = [...post.content, ...post.trail.flatMap((reblogged) => reblogged.content)];
  return {
    title: post.summary,
    sources: blocks.filter(({ type }) => type === 'image' || type === 'video').map(toSource),
  };
}

/** A blog's own page has one `og:image` for each picture of the post. */
function readBlogPage(page: Resource): PostContent {
  const metadata = readPageMetadata(parseHtml(page), page.url);
  const imageUrls = metadata.openGraphImageUrls.filter((url) => !metadata.isBranding(url));
  return {
    title: metadata.title,
    sources: metadata.hasVideo
      ? [createSource(metadata.videoUrls)]
      : imageUrls.map((url) => createSource([url])),
  };
}

export const extractTumblrPost: Extractor = async ({ id, owner }, fetchResource) => {
  const sourceUrl = `https://www.tumblr.com/${owner}/${id}`;
  const content = await tryInOrder([
    async () => readPostPage(requireSuccess(await fetchResource(sourceUrl)), id),
    async () => readBlogPage(requireSuccess(await fetchResource(`https://${owner}.tumblr.com/post/${id}`))),
  ]);
  return { sourceUrl, ...content };
};
