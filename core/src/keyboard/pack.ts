import { z } from 'zod';

import { mediaTypeSchema } from '../models/meme';
import { matchQuery } from '../search/matchQuery';
import { rankDocuments } from '../search/rankDocuments';

export const PACK_VERSION = 1;

const packMemeSchema = z.object({
  id: z.string(),
  /** For screen readers. */
  label: z.string(),
  mediaType: mediaTypeSchema,
  mime: z.string(),
  /** A file name in the pack's `thumbs` directory. */
  thumbFile: z.string(),
  /** A file name in the pack's `media` directory; the file may not be downloaded yet. */
  sendFile: z.string(),
  sendSizeBytes: z.int(),
  collectionIds: z.array(z.string()),
  userTags: z.array(z.string()),
});
export type PackMeme = z.infer<typeof packMemeSchema>;

export const packSchema = z.object({
  version: z.literal(PACK_VERSION),
  /** True when the library holds memes that the pack omits. */
  hasOlderMemes: z.boolean(),
  collections: z.array(z.object({ id: z.string(), name: z.string() })),
  /** Most used first. */
  userTags: z.array(z.string()),
  /** Oldest first: a meme's index is its document number. */
  memes: z.array(packMemeSchema),
  stopWords: z.array(z.string()),
  terms: z.array(z.string()),
  /** Parallel to `terms`. */
  postingLists: z.array(z.string()),
});
export type Pack = z.infer<typeof packSchema>;

export function searchPack(pack: Pack, query: string): PackMeme[] {
  const hits = rankDocuments(matchQuery(pack, query), {
    documentCount: pack.memes.length,
    getPostingList: (termIndex) => pack.postingLists[termIndex] ?? '',
  });
  return hits.flatMap((hit) => pack.memes[hit.documentNumber] ?? []);
}
