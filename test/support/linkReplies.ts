import type { Resource } from '../../backend/src/services/links/resource';

/** A successful, empty response for `url`, overridden by `fields`. */
export function createResource(url: string, fields: Partial<Resource>): Resource {
  return {
    url: new URL(url),
    redirectUrls: [],
    statusCode: 200,
    headers: {},
    body: Buffer.alloc(0),
    ...fields,
  };
}
