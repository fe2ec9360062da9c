import { z } from 'zod';

import { collectionSchema } from '../models/collection';
import { importJobSchema } from '../models/importJob';
import { memeSchema } from '../models/meme';
import { userSchema } from '../models/user';
import { editSchema } from '../sync/edits';
import { defineEndpoint } from './endpoint';

export const MAX_EDITS_PER_PUSH = 100;

export const pushEditsEndpoint = defineEndpoint('sync.pushEdits', {
  input: z.object({ edits: z.array(editSchema).min(1).max(MAX_EDITS_PER_PUSH) }),
  output: z.null(),
});

const changePageSchema = z.object({
  user: userSchema,
  memes: z.array(memeSchema),
  collections: z.array(collectionSchema),
  importJobs: z.array(importJobSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type ChangePage = z.infer<typeof changePageSchema>;

export const pullChangesEndpoint = defineEndpoint('sync.pullChanges', {
  input: z.object({ cursor: z.int().min(0) }),
  output: changePageSchema,
});
