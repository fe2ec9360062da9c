// Runs the keyboards' own file and network code against real directories and a loopback server.
import { once } from 'node:events';
import { mkdirSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';

import { signKeyboardUrlEndpoint, type KeyboardAccess } from '@quipstash/core/api/keyboard';
import { MEGABYTE } from '@quipstash/core/limits';
import { z } from 'zod';

import {
  KEYBOARD_CACHE_DIRECTORY,
  PACK_ACCESS_PATH,
  PACK_INDEX_PATH,
  PACK_MEDIA_DIRECTORY,
  PARTIAL_SUFFIX,
} from '@/services/keyboard/packPaths';

import type { Vector } from './generateVectors';
import { buildKnownPack } from './samplePacks';

const FILE_NAME = 'smug.png';
const FILE_BYTES = 1000;
const LARGE_FILE_BYTES = 60 * MEGABYTE;

const callSchema = z.object({
  data: z.object({ endpoint: z.literal(signKeyboardUrlEndpoint.name), input: signKeyboardUrlEndpoint.input }),
});

/** The token selects the behavior: `valid`, `revoked`, `truncated`, `deleted` or `disconnected`. */
export async function startMediaServer(): Promise<Server> {
  const server = createServer(async (request, response) => {
    if (request.method === 'GET') {
      response.statusCode = request.url === '/deleted' ? 404 : 200;
      return response.end(Buffer.alloc(request.url === '/truncated' ? FILE_BYTES - 1 : FILE_BYTES));
    }
    const { token, fileName } = callSchema.parse(await json(request)).data.input;
    if (token === 'disconnected') return response.destroy();
    const isAccepted =
      token !== 'revoked' && fileName === FILE_NAME && request.headers['content-type'] === 'application/json';
    if (!isAccepted) return response.writeHead(401).end('{"error":{"status":"UNAUTHENTICATED"}}');
    return response.end(JSON.stringify({ result: { url: `http://${request.headers.host}/${token}` } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** A number is the size of a sparse file. Files get increasing modification times in the past. */
function writeFiles(directory: string, contentsByPath: Record<string, string | number>): void {
  for (const [index, [relativePath, content]] of Object.entries(contentsByPath).entries()) {
    const path = join(directory, relativePath);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, typeof content === 'string' ? content : '');
    if (typeof content === 'number') truncateSync(path, content);
    utimesSync(path, index + 1, index + 1);
  }
}

/** Creates each vector's files under `rootDirectory`. */
export function prepareStorageVectors(rootDirectory: string, server: Server): Vector[] {
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/api`;
  const indexText = JSON.stringify(buildKnownPack());
  const buildPackFiles = (token: string) => ({
    [PACK_INDEX_PATH]: indexText,
    [PACK_ACCESS_PATH]: JSON.stringify({ apiUrl, token } satisfies KeyboardAccess),
  });
  const cases: [name: string, files: Record<string, string | number>, expectedLine: string][] = [
    ['no pack exists', {}, 'no pack'],
    [
      'a prefetched file needs no token',
      { [PACK_INDEX_PATH]: indexText, [`${PACK_MEDIA_DIRECTORY}/${FILE_NAME}`]: FILE_BYTES },
      'sendable=true cache=',
    ],
    [
      'the index is read while the app replaces it',
      { [PACK_INDEX_PATH + PARTIAL_SUFFIX]: indexText },
      'sendable=false cache=',
    ],
    ['a download is cached', buildPackFiles('valid'), `sendable=true cache=${FILE_NAME}`],
    ['a revoked token caches nothing', buildPackFiles('revoked'), 'sendable=false cache='],
    ['a truncated download caches nothing', buildPackFiles('truncated'), 'sendable=false cache='],
    ['an error response caches nothing', buildPackFiles('deleted'), 'sendable=false cache='],
    ['a lost connection caches nothing', buildPackFiles('disconnected'), 'sendable=false cache='],
    [
      'a full cache evicts its oldest file',
      {
        ...buildPackFiles('valid'),
        [`${KEYBOARD_CACHE_DIRECTORY}/oldest.mp4`]: LARGE_FILE_BYTES,
        [`${KEYBOARD_CACHE_DIRECTORY}/newer.mp4`]: LARGE_FILE_BYTES,
      },
      `sendable=true cache=newer.mp4,${FILE_NAME}`,
    ],
  ];
  return [
    ...cases.map(([name, files, expectedLine], index): Vector => {
      const directory = join(rootDirectory, String(index));
      writeFiles(directory, files);
      return {
        name,
        steps: [['fetchNewestMeme', join(directory, 'shared')]],
        expectedTranscript: [expectedLine],
      };
    }),
    {
      name: 'recents survive a restart',
      steps: [
        ['replaceRecents', join(rootDirectory, 'recents'), 'b,a'],
        ['replaceRecents', join(rootDirectory, 'recents'), ''],
      ],
      expectedTranscript: ['recents=', 'recents=b,a'],
    },
  ];
}
