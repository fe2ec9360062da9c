import { listTemplatesEndpoint } from '@quipstash/core/api/templates';

import { defineUserRoute } from './route';

export const templateRoutes = [defineUserRoute(listTemplatesEndpoint, async () => ({ templates: [] }))];
