import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { execa } from 'execa';
import serveStatic from 'sirv';

import { copyCanvasKit, DEV_PROJECT_OPTIONS } from '../../dev/node/expoCli';
import { HOST } from '../../dev/shared/addresses';
import startBackend from './startBackend';
import { ports } from './testSettings';

const OUTPUT_DIRECTORY = join(DEV_PROJECT_OPTIONS.cwd, `.cache/web-${ports.app}`);

async function exportWebApp(): Promise<void> {
  await copyCanvasKit();
  await execa(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    DEV_PROJECT_OPTIONS,
  );
}

/** Starts the backend and serves a fresh export of the dev app. Resolves to the function that stops both. */
export default async function startWebApp(): Promise<() => Promise<void>> {
  const [stopBackend] = await Promise.all([startBackend(), exportWebApp()]);
  const server = createServer(serveStatic(OUTPUT_DIRECTORY, { single: true, dev: true })).listen(
    ports.app,
    HOST,
  );
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await stopBackend();
  };
}
