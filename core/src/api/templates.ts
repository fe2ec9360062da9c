import { z } from 'zod';

import { templateSchema } from '../models/template';
import { defineEndpoint } from './endpoint';

export const listTemplatesEndpoint = defineEndpoint('templates.list', {
  input: z.null(),
  output: z.object({ templates: z.array(templateSchema) }),
});
