// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { matchQuery } from '../search/matchQuery';
import { rankDocuments, type SearchHit } from '../search/rankDocuments';

export const PACK_VERSION = 1;

/** Excludes separators and a leading dot, so that a name cannot leave its directory. */
export const packFileNameSchema = z.string().regex(/^\w[\w.-]{0,127}$/);

/** Unlike `z.array`, this does not copy the thousands of entries that it checks. */
const largeStringArraySchema = z.custom<string[]>(
  (value) => Array.isArray(value) && value.every((entry) => typeof entry === 'string'),
);

const packMemeSchema = z.object({
  id: z.string(),
  /** For screen readers. */
  label: z.string(),
  /** Drawn over the thumbnail: "GIF", a video's duration, or empty. */
  badge: z.string(),
  mime: z.string(),
  /** A file name in the pack's `thumbs` directory; the file may not be downloaded yet. */
  thumbFile: packFileNameSchema,
  /** A file name in the pack's `media` directory; the file may not be downloaded yet. */
  sendFile: packFileNameSchema,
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
  /** The tags that get a chip, most used first. */
  userTags: z.array(z.string()),
  /** Oldest first: a meme's index is its document number. */
  memes: z.array(packMemeSchema),
  stopWords: z.array(z.string()),
  terms: largeStringArraySchema,
  /** Parallel to `terms`. */
  postingLists: largeStringArraySchema,
});
export type Pack = z.infer<typeof packSchema>;

export type PackState =
  { status: 'ready'; pack: Pack } | { status: 'loading' | 'missing' | 'damaged' | 'newer' };

const newerPackSchema = z.object({ version: z.int().gt(PACK_VERSION) });

/** Never throws. `indexText` is null when no index file exists. */
export function parsePack(indexText: string | null): PackState {
  if (indexText === null) return { status: 'missing' };
  const [, json] = attempt((): unknown => JSON.parse(indexText));
  if (newerPackSchema.safeParse(json).success) return { status: 'newer' };
  const pack = packSchema.safeParse(json).data;
  return pack && pack.terms.length === pack.postingLists.length
    ? { status: 'ready', pack }
    : { status: 'damaged' };
}

/** A character outside base 36, or an entry too long for a 32-bit integer. */
const MALFORMED_POSTING = /[^0-9a-z ]|\w{6}/;

/** Posting lists are checked on use, which keeps loading fast. A malformed list matches nothing. */
function getPostingList(pack: Pack, termIndex: number): string {
  const postingList = pack.postingLists[termIndex] ?? '';
  return MALFORMED_POSTING.test(postingList) ? '' : postingList;
}

export function rankPack(pack: Pack, query: string): SearchHit[] {
  return rankDocuments(matchQuery(pack, query), {
    documentCount: pack.memes.length,
    getPostingList: (termIndex) => getPostingList(pack, termIndex),
  });
}

export function searchPack(pack: Pack, query: string): PackMeme[] {
  return rankPack(pack, query).flatMap((hit) => pack.memes[hit.documentNumber] ?? []);
}
