import { RefusalError } from '@quipstash/core/errors';
import { MEGABYTE } from '@quipstash/core/limits';
import { hasImageSignature } from '@quipstash/core/mediaLimits';
import { TOO_LARGE_MESSAGE } from '@quipstash/core/models/importJob';
import got, { RequestError, type Request } from 'got';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';

import { assertFileSize } from '../media/mediaRefusals';
import { NoMediaError } from './linkRefusals';
import { parseHttpUrl, type FetchResource } from './resource';

/** `i.redd.it` answers with a page when `Accept` lists `text/html`. */
const DEFAULT_HEADERS = {
  'user-agent': 'Quipstash/1.0 (link import)',
  accept: '*/*',
  'accept-language': 'en',
};

/** The `total` caps span all requests of one fetcher. */
export const FETCH_CAPS = {
  redirectCount: 8,
  idleTimeoutMs: 15_000,
  totalTimeoutMs: 300_000,
  totalBytes: 500 * MEGABYTE,
};

function createAgents(options: RequestFilteringAgentOptions) {
  return {
    http: new RequestFilteringHttpAgent({ ...options, keepAlive: true, timeout: FETCH_CAPS.idleTimeoutMs }),
    https: new RequestFilteringHttpsAgent({ ...options, keepAlive: true, timeout: FETCH_CAPS.idleTimeoutMs }),
  };
}

/** These agents check the resolved address when they connect, so a DNS record cannot point at a private host. */
const publicAgents = createAgents({});
const privateAgents = createAgents({ allowPrivateIPAddress: true });

/** Creates the fetcher of one import. It connects only to public addresses and to `allowedPrivateOrigins`. */
export function createFetcher(allowedPrivateOrigins: string[], caps = FETCH_CAPS): FetchResource {
  const { idleTimeoutMs } = caps;
  const deadline = performance.now() + caps.totalTimeoutMs;
  let totalBytes = 0;
  const client = got.extend({
    headers: DEFAULT_HEADERS,
    throwHttpErrors: false,
    maxRedirects: caps.redirectCount,
    timeout: {
      lookup: idleTimeoutMs,
      connect: idleTimeoutMs,
      secureConnect: idleTimeoutMs,
      socket: idleTimeoutMs,
    },
    hooks: {
      // got runs this hook again for each redirect.
      beforeRequest: [
        (options) => {
          const { origin } = new URL(options.url ?? '');
          options.agent = allowedPrivateOrigins.includes(origin) ? privateAgents : publicAgents;
        },
      ],
    },
  });

  /** Counts decompressed bytes. Throwing inside the loop destroys `request`. */
  async function readBody(request: Request): Promise<Buffer> {
    const chunks: Buffer[] = [];
    let receivedBytes = 0;
    for await (const chunk of request as AsyncIterable<Buffer>) {
      chunks.push(chunk);
      receivedBytes += chunk.length;
      totalBytes += chunk.length;
      const declaredBytes = request.downloadProgress.total ?? 0;
      assertFileSize(Math.max(receivedBytes, declaredBytes), {
        isImage: hasImageSignature(chunks[0] ?? chunk),
      });
      if (totalBytes > caps.totalBytes)
        throw new RefusalError(
          'invalid-argument',
          TOO_LARGE_MESSAGE,
          `A post can have up to ${caps.totalBytes / MEGABYTE} MB of media.`,
        );
    }
    return Buffer.concat(chunks);
  }

  return async (reference, headers = {}) => {
    const url = parseHttpUrl(reference);
    const remainingMs = Math.floor(deadline - performance.now());
    if (!url || remainingMs <= 0) throw new NoMediaError('unreachable');
    const request = client.stream(url, { headers, signal: AbortSignal.timeout(remainingMs) });
    const body = await readBody(request).catch((error: unknown) => {
      // One message for every network failure, so that it reveals nothing about private hosts.
      throw error instanceof RequestError ? new NoMediaError('unreachable') : error;
    });
    const { response, redirectUrls } = request;
    if (!response) throw new NoMediaError('unreachable');
    return {
      url: new URL(response.url),
      redirectUrls,
      statusCode: response.statusCode,
      headers: response.headers,
      body,
    };
  };
}
