import { listTemplatesEndpoint } from '@quipstash/core/api/templates';

import { listTemplates } from '../models/templates';
import { defineUserRoute } from './route';

export const templateRoutes = [
  defineUserRoute(listTemplatesEndpoint, async () => ({ templates: await listTemplates() })),
];
