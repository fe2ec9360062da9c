import { z } from 'zod';

import { removeQuery } from '../linkUrls';
import { readPageMetadata } from '../pages/pageMetadata';
import { makeLenient, parseHtml, parseJson, urlObjectSchema } from '../parsing';
import { createSource, type Extractor } from '../post';
import { requireSuccess } from '../resource';

const MEDIA_URL_PATTERN = /^https:\/\/(media\d*|c)\.tenor\.com\//;

const formatsSchema = z.object({ gif: makeLenient(urlObjectSchema), mp4: makeLenient(urlObjectSchema) });
const entrySchema = z.object({
  results: z.array(z.object({ media_formats: formatsSchema })),
});
const storeSchema = z.object({ gifs: z.object({ byId: z.record(z.string(), makeLenient(entrySchema)) }) });

export const extractTenorPost: Extractor = async ({ id, url }, fetchResource) => {
  const sourceUrl = removeQuery(url);
  const page = requireSuccess(await fetchResource(sourceUrl));
  const $ = parseHtml(page);
  const { title, openGraphImageUrls, videoUrls } = readPageMetadata($, page.url);
  const entriesById = parseJson($('#store-cache').text(), storeSchema)?.gifs.byId ?? {};
  const result = (entriesById[id] ?? Object.values(entriesById)[0])?.results[0];
  const { gif, mp4 } = result?.media_formats ?? {};
  const source = createSource([
    gif?.url,
    mp4?.url,
    ...[...openGraphImageUrls, ...videoUrls].filter((mediaUrl) => MEDIA_URL_PATTERN.test(mediaUrl)),
  ]);
  return {
    sourceUrl,
    title: title?.replace(/ - Discover & Share GIFs$/, ''),
    sources: source.urls.length > 0 ? [source] : [],
  };
};
