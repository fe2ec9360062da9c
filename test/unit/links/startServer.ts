import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { onTestFinished } from 'vitest';

import { getOrigin, HOST } from '../../../dev/shared/addresses';

/** A loopback server that stops when the test finishes. */
export async function startServer(handleRequest: RequestListener) {
  const requestedPaths: string[] = [];
  const server = createServer(handleRequest).on('request', (request) => requestedPaths.push(request.url));
  await once(server.listen(0, HOST), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { origin: getOrigin(server.address().port), requestedPaths };
}
