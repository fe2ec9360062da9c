import { MINUTE_MS } from '@quipstash/core/clock';
import { MediaStoreError } from '@quipstash/core/errors';

import type { Server } from '../platform/server';

/** Enough for one 4 MiB part at about 200 kbit/s. */
const TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS;
const HTTP_GONE = 410;

/** Requests a signed URL. Rejects with a `MediaStoreError`, whose message omits the URL because it is a credential. */
export async function requestMedia(server: Server, url: string, init: RequestInit): Promise<Response> {
  const response = await server
    .fetchMedia(url, { ...init, signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS) })
    .catch(() => {
      throw new MediaStoreError('timeout', 'The media request received no response');
    });
  if (response.ok) return response;
  throw new MediaStoreError(
    response.status === HTTP_GONE ? 'expired' : 'refused',
    `The media request failed with status ${response.status}`,
  );
}
