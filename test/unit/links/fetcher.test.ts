import { Socket } from 'node:net';
import { gzipSync } from 'node:zlib';

import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '@quipstash/core/limits';
import { afterEach, expect, test, vi } from 'vitest';

import { createFetcher, FETCH_CAPS } from '../../../backend/src/services/links/createFetcher';
import { HOST } from '../../../dev/shared/addresses';
import { startServer } from './startServer';

const UNREACHABLE = { reason: 'unreachable' };

const startPlainServer = () => startServer((_, response) => response.end('content'));
const startRedirectServer = (location) =>
  startServer((_, response) => response.writeHead(302, { location }).end());

afterEach(() => vi.restoreAllMocks());

test('an allowed origin is fetched through its redirects', async () => {
  const target = await startPlainServer();
  const { origin } = await startRedirectServer(`${target.origin}/file`);

  const resource = await createFetcher([origin, target.origin])(origin);

  expect(resource.body.toString()).toBe('content');
  expect([resource.url, ...resource.redirectUrls].map(String)).toEqual(
    Array(2).fill(`${target.origin}/file`),
  );
});

test.each([HOST, 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
  'loopback written as %s is refused',
  async (host) => {
    const { origin, requestedPaths } = await startPlainServer();

    await expect(createFetcher([])(origin.replace(HOST, host))).rejects.toMatchObject(UNREACHABLE);

    expect(requestedPaths).toEqual([]);
  },
);

test('a redirect from an allowed origin to another private origin is refused', async () => {
  const target = await startPlainServer();
  const { origin } = await startRedirectServer(target.origin);

  await expect(createFetcher([origin])(origin)).rejects.toMatchObject(UNREACHABLE);

  expect(target.requestedPaths).toEqual([]);
});

test('other private ranges are refused before a connection is attempted', async () => {
  const { origin } = await startPlainServer();
  // No socket can open while `connect` is stubbed. The allowed request proves that the stub is in effect.
  const connect = vi.spyOn(Socket.prototype, 'connect').mockImplementation(() => {
    throw new Error('Socket.connect is stubbed');
  });
  const fetchResource = createFetcher([origin]);
  await expect(fetchResource(origin)).rejects.toMatchObject(UNREACHABLE);
  expect(connect).toHaveBeenCalledOnce();

  for (const host of [
    '0.0.0.0',
    '10.1.2.3',
    '172.16.1.2',
    '192.168.1.2',
    '100.64.1.2',
    '169.254.1.2',
    '[::1]',
    '[fd00::2]',
    '[fe80::2]',
  ]) {
    for (const scheme of ['http', 'https'])
      await expect(fetchResource(`${scheme}://${host}/`)).rejects.toMatchObject(UNREACHABLE);
  }

  expect(connect).toHaveBeenCalledOnce();
});

test.each(['file:///missing.png', 'data:text/plain,a', 'http://['])(
  'a redirect to %s is refused',
  async (location) => {
    const { origin } = await startRedirectServer(location);

    await expect(createFetcher([origin])(origin)).rejects.toMatchObject(UNREACHABLE);
  },
);

test('a redirect loop stops at the cap', async () => {
  const { origin, requestedPaths } = await startRedirectServer('/again');

  await expect(createFetcher([origin])(origin)).rejects.toMatchObject(UNREACHABLE);

  expect(requestedPaths).toHaveLength(FETCH_CAPS.redirectCount + 1);
});

test.each(['idleTimeoutMs', 'totalTimeoutMs'])('a response that never ends stops at %s', async (capName) => {
  const { origin } = await startServer((_, response) => response.write('start'));
  const caps = { ...FETCH_CAPS, idleTimeoutMs: FETCH_CAPS.totalTimeoutMs, [capName]: 100 };

  await expect(createFetcher([origin], caps)(origin)).rejects.toMatchObject(UNREACHABLE);
});

test('a connection that closes before the declared length is refused', async () => {
  const { origin } = await startServer((_, response) =>
    response.writeHead(200, { 'content-length': 100 }).write('start', () => response.destroy()),
  );

  await expect(createFetcher([origin])(origin)).rejects.toMatchObject(UNREACHABLE);
});

test('a declared length over the limit is refused without waiting for the body', async () => {
  const { origin } = await startServer((_, response) =>
    response.writeHead(200, { 'content-length': MAX_VIDEO_BYTES + 1 }).write('start'),
  );

  await expect(createFetcher([origin])(origin)).rejects.toThrow('Too large');
});

test('the size limit applies to decompressed bytes', async () => {
  const body = gzipSync(Buffer.alloc(MAX_IMAGE_BYTES + 1, 'GIF89a'));
  const { origin } = await startServer((_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(body),
  );

  await expect(createFetcher([origin])(origin)).rejects.toThrow('Too large');
});

test('totalBytes spans the requests of one fetcher', async () => {
  const { origin } = await startPlainServer();
  const fetchResource = createFetcher([origin], { ...FETCH_CAPS, totalBytes: 10 });
  await fetchResource(origin);

  await expect(fetchResource(origin)).rejects.toThrow('Too large');
});
