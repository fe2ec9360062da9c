import { z } from 'zod';

import { mediaKeySchema } from '../models/fields';
import { defineEndpoint } from './endpoint';

export const MAX_KEYS_PER_SIGNING = 200;

export const signMediaUrlsEndpoint = defineEndpoint('media.signUrls', {
  input: z.object({ keys: z.array(mediaKeySchema).min(1).max(MAX_KEYS_PER_SIGNING) }),
  output: z.object({ urlsByKey: z.record(z.string(), z.string()) }),
});
