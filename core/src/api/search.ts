import { z } from 'zod';

import { MAX_QUERY_LENGTH } from '../limits';
import { defineEndpoint } from './endpoint';

const semanticHitSchema = z.object({ memeId: z.string(), similarity: z.number() });
export type SemanticHit = z.infer<typeof semanticHitSchema>;

export const semanticSearchEndpoint = defineEndpoint('search.semantic', {
  callable: 'search',
  input: z.object({ query: z.string().trim().min(1).max(MAX_QUERY_LENGTH) }),
  output: z.object({ hits: z.array(semanticHitSchema) }),
});
