import { z } from 'zod';

import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { compositionSchema } from './draft';
import { idSchema, normalizeWhitespace, timestampSchema } from './fields';

export const tagLabelSchema = z
  .string()
  .overwrite((label) =>
    normalizeWhitespace(label)
      .replace(/^[#\s]+/, '')
      .toLowerCase(),
  )
  .min(1, 'Type a tag first')
  .max(MAX_TAG_LENGTH, `A tag can have up to ${MAX_TAG_LENGTH} characters`);

export const titleSchema = z
  .string()
  .overwrite(normalizeWhitespace)
  .max(MAX_TITLE_LENGTH, `A title can have up to ${MAX_TITLE_LENGTH} characters`);

export const tagSchema = z.object({
  label: z.string(),
  category: z.enum(['topic', 'mood', 'situation', 'user']),
  confidence: z.number().min(0).max(1),
});
export type Tag = z.infer<typeof tagSchema>;
export type TagCategory = Tag['category'];

export const mediaTypeSchema = z.enum(['image', 'gif', 'video']);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const memeSchema = z.object({
  id: idSchema,
  userId: z.string(),
  kind: z.enum(['image', 'gif', 'video', 'made']),
  /** Equals `kind`, except that a made meme has the type of its file. */
  mediaType: mediaTypeSchema,
  mediaKey: z.string(),
  thumbKey: z.string(),
  /** The file that the keyboard sends: `mediaKey`, or a smaller copy with the same `mime`. */
  sendKey: z.string(),
  mime: z.string(),
  width: z.int(),
  height: z.int(),
  durationMs: z.int().nullable(),
  sizeBytes: z.int(),
  sendSizeBytes: z.int(),
  sourceUrl: z.string().nullable(),
  sourcePlatform: z.string().nullable(),
  title: z.string().nullable(),
  /** `pending` awaits the duplicate question; `tagging` holds one reserved use of the quota. */
  tagStatus: z.enum(['pending', 'tagging', 'tagged', 'skipped_quota', 'failed']),
  tags: z.array(tagSchema),
  /** Auto tags that the user removed; a re-tag does not restore them. */
  rejectedLabels: z.array(z.string()),
  /** Text recognized in the picture. */
  text: z.string(),
  /** Searchable words that are not shown as tags, with weights from 1 to 100. */
  relatedWords: z.array(z.object({ word: z.string(), weight: z.int() })),
  taggerVersion: z.int().nullable(),
  collectionItems: z.array(z.object({ collectionId: idSchema, addedAt: timestampSchema })),
  /** Set until the user answers "Already saved — keep both?". */
  duplicateOfId: idSchema.nullable(),
  composition: compositionSchema.nullable(),
  /** True when caption burn-in failed and only the first frame was exported. */
  isFirstFrameFallback: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type Meme = z.infer<typeof memeSchema>;
export type TagStatus = Meme['tagStatus'];
export type RelatedWord = Meme['relatedWords'][number];

/** Field values of a meme that has no source and has been neither tagged nor edited. */
export const NEW_MEME_DEFAULTS = {
  durationMs: null,
  sourceUrl: null,
  sourcePlatform: null,
  title: null,
  tagStatus: 'pending',
  tags: [],
  rejectedLabels: [],
  text: '',
  relatedWords: [],
  taggerVersion: null,
  collectionItems: [],
  duplicateOfId: null,
  composition: null,
  isFirstFrameFallback: false,
  deleted: false,
} satisfies Partial<Meme>;

/** A tombstone outlives the media, so it keeps none of the meme's content. */
export function toTombstone<T extends Meme>(meme: T): T {
  return { ...meme, ...NEW_MEME_DEFAULTS, deleted: true };
}

export function getTagLabels(meme: Meme, category: TagCategory): string[] {
  return meme.tags.filter((tag) => tag.category === category).map((tag) => tag.label);
}

export function getCaptionText(meme: Pick<Meme, 'composition'>): string {
  return (meme.composition?.layers ?? [])
    .map((layer) => layer.text)
    .join('\n')
    .trim();
}

const MAX_DESCRIPTION_LENGTH = 80;

/** A short label for screen readers. */
export function describeMeme(meme: Meme): string {
  const tagText = meme.tags.map((tag) => tag.label).join(', ');
  const description = normalizeWhitespace(meme.title || getCaptionText(meme) || meme.text || tagText);
  return [...description].slice(0, MAX_DESCRIPTION_LENGTH).join('') || 'Untitled meme';
}
