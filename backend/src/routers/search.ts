import { semanticSearchEndpoint } from '@quipstash/core/api/search';

import { defineUserRoute } from './route';

export const searchRoutes = [
  defineUserRoute(semanticSearchEndpoint, async ({ user, input }) => {
    // Loaded lazily, so that the other functions start without the embedding model.
    const { findSimilarMemes } = await import('../services/search/findSimilarMemes');
    return { hits: await findSimilarMemes(user.id, input.query) };
  }),
];
