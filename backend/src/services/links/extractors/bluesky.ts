import { z } from 'zod';

import { lenientString, makeLenient, parseJson, readText } from '../parsing';
import { createSource, type Extractor, type MediaSource } from '../post';
import { requireSuccess } from '../resource';

const ENDPOINT_URL = 'https://public.api.bsky.app/xrpc/app.bsky.feed.getPostThread';
const GIF_URL_PATTERN = /^https:\/\/(media\d*\.tenor\.com|static\.klipy\.com|media\d*\.giphy\.com)\//;

const imagesSchema = makeLenient(z.array(z.object({ fullsize: lenientString, playlist: lenientString })));
const attachmentSchema = z.object({
  images: imagesSchema,
  items: imagesSchema,
  playlist: lenientString,
  external: makeLenient(z.object({ uri: z.string() })),
});
/** A quote nests its own attachments under `media`. */
const embedSchema = attachmentSchema.extend({ media: makeLenient(attachmentSchema) });
const threadSchema = z.object({
  thread: z.object({
    post: z.object({
      record: makeLenient(z.object({ text: lenientString })),
      embed: makeLenient(
        embedSchema.extend({ record: makeLenient(z.object({ embeds: z.array(embedSchema) })) }),
      ),
    }),
  }),
});

function listSources(embed: z.infer<typeof embedSchema>): MediaSource[] {
  const { images, items, playlist, external } = embed.media ?? embed;
  if (playlist) return [createSource([playlist])];
  if (external && GIF_URL_PATTERN.test(external.uri)) return [createSource([external.uri])];
  return (images ?? items ?? []).map((item) => createSource([item.playlist ?? item.fullsize]));
}

export const extractBlueskyPost: Extractor = async ({ id, owner }, fetchResource) => {
  const reply = await fetchResource(
    `${ENDPOINT_URL}?depth=0&parentHeight=0&uri=at://${owner}/app.bsky.feed.post/${id}`,
  );
  const { record, embed } = parseJson(readText(requireSuccess(reply)), threadSchema)?.thread.post ?? {};
  const quotedEmbeds = embed?.record?.embeds;
  return {
    sourceUrl: `https://bsky.app/profile/${owner}/post/${id}`,
    title: record?.text,
    sources: (quotedEmbeds ?? (embed ? [embed] : [])).flatMap(listSources),
  };
};
