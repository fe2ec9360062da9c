import { z } from 'zod';

import { importRequestSchema } from '../models/importJob';
import { defineEndpoint } from './endpoint';

const uploadPartSchema = z.object({ offset: z.int(), length: z.int(), url: z.string() });
export type UploadPart = z.infer<typeof uploadPartSchema>;

/**
 * Idempotent. Returns a signed PUT URL for each part that the server lacks, and queues the job when
 * none is missing. A client repeats the call until `missingParts` is empty.
 */
export const submitImportEndpoint = defineEndpoint('imports.submit', {
  input: importRequestSchema,
  output: z.object({ missingParts: z.array(uploadPartSchema) }),
});
