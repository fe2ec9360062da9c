import { z } from 'zod';

import { defineEndpoint } from './endpoint';

/** Queues one page of skipped memes, newest first. A client repeats the call until `queuedCount` is 0. */
export const tagSkippedEndpoint = defineEndpoint('tagging.tagSkipped', {
  input: z.null(),
  output: z.object({ queuedCount: z.int() }),
});
