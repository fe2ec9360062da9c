import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getOrigin, HOST } from '../../dev/shared/addresses';

/** Serves `handleRequest` on a free loopback port. */
export async function startTestServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, HOST);
  await once(server, 'listening');
  return {
    origin: getOrigin((server.address() as AddressInfo).port),
    stopServer: () => server.close().closeAllConnections(),
  };
}
