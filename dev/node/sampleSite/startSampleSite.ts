import { once } from 'node:events';
import { createServer } from 'node:http';

import { getOrigin, HOST } from '../../shared/addresses';
import { createSampleReply } from './sampleReplies';

/** Serves the pages of `SAMPLE_LINKS` on loopback. Resolves to the function that stops the site. */
export async function startSampleSite(port: number): Promise<() => Promise<void>> {
  const server = createServer(async (request, response) => {
    try {
      const {
        statusCode = 200,
        headers,
        body,
      } = await createSampleReply(new URL(getOrigin(port) + request.url));
      response.statusCode = statusCode;
      response.setHeaders(new Headers(headers)).end(body);
    } catch (error) {
      console.error(`The sample site failed for url ${request.url}`, error);
      response.writeHead(500).end();
    }
  });
  await once(server.listen(port, HOST), 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
