import { z } from 'zod';

import { MAX_COLLECTION_NAME_LENGTH } from '../limits';
import { idSchema, normalizeWhitespace, timestampSchema } from './fields';

export const collectionNameSchema = z
  .string()
  .overwrite(normalizeWhitespace)
  .min(1, 'Give the collection a name')
  .max(MAX_COLLECTION_NAME_LENGTH, `A name can have up to ${MAX_COLLECTION_NAME_LENGTH} characters`);

export const collectionSchema = z.object({
  id: idSchema,
  userId: z.string(),
  name: z.string(),
  /** Null selects the most recently added meme. */
  coverMemeId: idSchema.nullable(),
  /** Set on a tombstone when another device created the same name first. */
  mergedIntoId: idSchema.nullable(),
  createdAt: timestampSchema,
  deleted: z.boolean(),
});
export type Collection = z.infer<typeof collectionSchema>;

/** Names are unique per user by this key. */
export function getCollectionNameKey(name: string): string {
  return normalizeWhitespace(name).toLowerCase();
}
