import { randomBytes, randomUUID } from 'node:crypto';

import { submitImportEndpoint } from '@quipstash/core/api/imports';
import { MINUTE_MS } from '@quipstash/core/clock';
import { getUserMediaKey } from '@quipstash/core/mediaKeys';
import { expect, test } from 'vitest';

import { requestMedia } from '@/services/media/requestMedia';

import { createDevice, setClockOffset } from '../support/api';
import { getBackendContext } from '../support/backend';

/** Spans three chunk documents. */
const BYTES = randomBytes(2_000_000);

async function storeAndSignMedia() {
  const device = await createDevice();
  const key = getUserMediaKey(device.library.userId, 'clip.mp4');
  await getBackendContext().mediaStore.put(key, BYTES, 'video/mp4');
  return { device, url: await device.library.mediaCache.getSignedUrl(key) };
}

test('a signed URL serves the stored bytes with their type', async () => {
  const response = await fetch((await storeAndSignMedia()).url);

  expect(response.headers.get('Content-Type')).toBe('video/mp4');
  expect(BYTES.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('a Range request across a chunk boundary returns exactly that range', async () => {
  const response = await fetch((await storeAndSignMedia()).url, {
    headers: { Range: 'bytes=899990-900009' },
  });

  expect(response.headers.get('Content-Range')).toBe('bytes 899990-900009/2000000');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(BYTES.subarray(899_990, 900_010));
});

test('a Range request past the end is unsatisfiable', async () => {
  const response = await fetch((await storeAndSignMedia()).url, { headers: { Range: 'bytes=2000000-' } });

  expect(response.status).toBe(416);
});

test('a URL works for 15 minutes and then rejects with the typed error', async () => {
  const { device, url } = await storeAndSignMedia();

  await setClockOffset(13 * MINUTE_MS);
  await expect(requestMedia(device.platform.server, url, { method: 'HEAD' })).resolves.toMatchObject({
    status: 200,
  });
  await setClockOffset(15 * MINUTE_MS);
  await expect(requestMedia(device.platform.server, url, {})).rejects.toMatchObject({
    name: 'MediaStoreError',
    failure: 'expired',
  });
});

test.each([
  ['key', (url) => url.replace('clip.mp4', 'other.mp4')],
  ['expiry', (url) => url.replace('expires=1', 'expires=2')],
  ['signature', (url) => url.slice(0, -1)],
  ['query', (url) => url.split('?')[0]],
])('a URL with an altered %s is refused', async (_part, alterUrl) => {
  const response = await fetch(alterUrl((await storeAndSignMedia()).url));

  expect(response.status).toBe(403);
});

test('a download URL does not allow an upload', async () => {
  const response = await fetch((await storeAndSignMedia()).url, { method: 'PUT', body: 'replacement' });

  expect(response.status).toBe(403);
});

test('an upload URL refuses a body of another size', async () => {
  const { platform } = await createDevice();
  const { missingParts } = await platform.server.api.call(submitImportEndpoint, {
    id: randomUUID(),
    origin: 'file',
    sizeBytes: 10,
    createdAt: 0,
  });

  const response = await fetch(missingParts[0].url, {
    method: 'PUT',
    body: randomBytes(11),
    headers: { 'Content-Type': 'application/octet-stream' },
  });

  expect(response.status).toBe(403);
});
