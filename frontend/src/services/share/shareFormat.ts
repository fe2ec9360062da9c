// The files that the app and the native share cards exchange. docs/phone-builds.md describes them.
import { idSchema, timestampSchema } from '@quipstash/core/models/fields';
import { z } from 'zod';

export const SHARE_FORMAT_VERSION = 1;
export const SHARE_ACCOUNT_PATH = 'shared/share/account.json';
export const INBOX_DIRECTORY = 'shared/share/inbox';
export const MANIFEST_NAME = 'manifest.json';

/** Written by the app while a user is signed in. */
export const shareAccountSchema = z.object({
  version: z.literal(SHARE_FORMAT_VERSION),
  userId: z.string(),
  collections: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type ShareAccount = z.infer<typeof shareAccountSchema>;

/** Written by a card after the files, when the user taps Save. Cards omit the fields that are null. */
export const shareManifestSchema = z.object({
  version: z.literal(SHARE_FORMAT_VERSION),
  id: idSchema,
  createdAt: timestampSchema,
  userId: z.string().nullable().default(null),
  collectionId: idSchema.nullable().default(null),
  /** Holds the link to import or, beside files, their source page. */
  text: z.string().nullable().default(null),
  /** Each file is stored beside the manifest under its `id`. */
  files: z.array(z.object({ id: idSchema, name: z.string().nullable().default(null) })),
});
export type ShareManifest = z.infer<typeof shareManifestSchema>;
