import { randomBytes } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MINUTE_MS } from '@quipstash/core/clock';
import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, MEGABYTE, UPLOAD_PART_BYTES } from '@quipstash/core/limits';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listNextUnsentSaves } from '@/services/database/saveRows';
import { getOutboxPath } from '@/services/outbox/outboxFiles';
import { queuePickedFiles } from '@/services/outbox/pickedFiles';
import { removeSaves, retrySave } from '@/services/outbox/saves';

import { commitChanges } from '../../backend/src/models/changeSet';
import { toPickedFile } from '../../dev/node/headlessDevice';
import { createNetworkError } from '../../dev/shared/interceptServer';
import { createDevice, setClockOffset } from '../support/api';
import { getBackendContext } from '../support/backend';
import { writeLargeVideo } from '../support/largeVideo';
import { renderPattern } from '../support/patternImage';

const UNTAGGED = { shouldAutoTag: false };

async function writePickedFile(device, name, content, sizeBytes = content.length) {
  const path = join(device.directory, name);
  await writeFile(path, content);
  await truncate(path, sizeBytes);
  return toPickedFile(path);
}

/** The pictures are 100, 101, … pixels wide, which identifies their memes. */
function writeNumberedFiles(device, count) {
  return Promise.all(
    range(count).map(async (index) =>
      writePickedFile(device, `${index}.png`, await renderPattern(index, { width: 100 + index })),
    ),
  );
}

function queueFiles(device, files) {
  return queuePickedFiles(device.library, { files, origin: 'file', collectionId: null, autoTagCount: 0 });
}

const listFailures = async (device) =>
  (await device.listPendingSaves()).map(({ state }) => state.failure?.message);

test('a batch keeps its order', async () => {
  const device = await createDevice();

  await queueFiles(device, await writeNumberedFiles(device, 6));
  await device.waitUntilSettled();

  expect((await device.listMemes()).map((meme) => meme.width)).toEqual([100, 101, 102, 103, 104, 105]);
});

test('files that a killed app had not copied yet become visible failures', async () => {
  const device = await createDevice();
  const files = await writeNumberedFiles(device, 3);
  const { importFile } = device.platform.files;
  await new Promise((reportKilled) => {
    device.platform.files.importFile = (uri, path) =>
      uri === files[0].uri ? importFile(uri, path) : new Promise(() => reportKilled());
    void queueFiles(device, files);
  });

  await device.restart();
  await device.waitUntilSettled();

  expect(await device.listMemes()).toHaveLength(1);
  expect(await device.listPendingSaves()).toMatchObject([
    { fileName: '1.png', state: { step: 'failed' } },
    { fileName: '2.png', state: { step: 'failed' } },
  ]);
});

test('a single save goes ahead of a batch', async () => {
  const device = await createDevice();
  device.setNetworkState({ isOnline: false });
  await queueFiles(device, await writeNumberedFiles(device, 4));

  const singleId = await device.saveBytes(await renderPattern('single'), { createdAt: 1 });

  expect(await listNextUnsentSaves(device.library.database, 1)).toMatchObject([
    { request: { id: singleId } },
  ]);
});

test('an offline save survives a restart and uploads on reconnection', async () => {
  const device = await createDevice();
  device.setNetworkState({ isOnline: false });
  const id = await device.saveBytes(await renderPattern('offline'), UNTAGGED);

  await device.restart();
  device.setNetworkState({ isOnline: true });

  await expect.poll(() => device.listMemes()).toMatchObject([{ id }]);
});

test('the local copy is removed once the server has the meme', async () => {
  const device = await createDevice();
  const id = await device.saveBytes(await renderPattern('copy'), UNTAGGED);

  await device.waitUntilSettled();

  await expect.poll(() => device.platform.files.getFileSize(getOutboxPath(id))).toBeNull();
});

test('an upload whose URL has expired gets a new one', async () => {
  const device = await createDevice();
  await setClockOffset(0);
  device.intercept = async (name, sendRequest) => {
    if (name === 'media.PUT') await setClockOffset(16 * MINUTE_MS);
    return sendRequest();
  };

  await device.saveBytes(await renderPattern('expired'), UNTAGGED);
  await device.waitUntilSettled();

  expect(device.loggedErrors).toContainEqual(expect.objectContaining({ failure: 'expired' }));
  expect(await device.listMemes()).toHaveLength(1);
});

test.each([
  ['an image above 20 MB', 'GIF89a', MAX_IMAGE_BYTES + 1, null, 'Too large'],
  ['a file above 100 MB', '', MAX_VIDEO_BYTES + 1, null, 'Too large'],
  ['a video above 3 minutes', '', 1000, 4 * MINUTE_MS, 'Too large'],
  ['an empty file', '', 0, null, 'This file is empty'],
])('%s is refused on the device', async (_case, content, sizeBytes, durationMs, expectedMessage) => {
  const device = await createDevice();
  device.setNetworkState({ isOnline: false });

  await queueFiles(device, [{ ...(await writePickedFile(device, 'file', content, sizeBytes)), durationMs }]);

  expect(await listFailures(device)).toEqual([expectedMessage]);
});

test('too little free space is reported before anything is copied', async () => {
  const device = await createDevice();
  device.platform.files.getFreeBytes = async () => MEGABYTE;

  await expect(queueFiles(device, await writeNumberedFiles(device, 2))).rejects.toThrow(
    'Not enough free space',
  );
  expect(await device.listPendingSaves()).toEqual([]);
});

test('a refused file does not hold up the rest of its batch', async () => {
  const device = await createDevice();

  await queueFiles(device, [
    await writePickedFile(device, 'notes.jpg', 'not a picture'),
    ...(await writeNumberedFiles(device, 3)),
  ]);
  await device.waitUntilSettled();

  expect(await device.listMemes()).toHaveLength(3);
  expect(await device.listPendingSaves()).toMatchObject([
    { fileName: 'notes.jpg', state: { step: 'failed' } },
  ]);
});

test('a save whose local copy has vanished fails finally', async () => {
  const device = await createDevice();
  device.setNetworkState({ isOnline: false });
  await device.platform.files.removePath(getOutboxPath(await device.saveBytes(randomBytes(100))));

  device.setNetworkState({ isOnline: true });
  await device.waitUntilSettled();

  expect(await listFailures(device)).toEqual(['This file is no longer on your phone']);
});

test('Retry saves a refused file once the cause is gone', async () => {
  getBackendContext();
  const device = await createDevice();
  const setStorageBytes = (storageBytes) =>
    commitChanges(device.library.userId, (changes) => changes.updateUser({ storageBytes }));
  await setStorageBytes(2 ** 50);
  const id = await device.saveBytes(await renderPattern('retry'), UNTAGGED);
  await device.waitUntilSettled();

  await setStorageBytes(0);
  await retrySave(device.library, id);
  await device.waitUntilSettled();

  expect(await device.listMemes()).toMatchObject([{ id }]);
});

test('a cancellation that overtakes its submission creates no meme and no job', async () => {
  const device = await createDevice();
  device.setNetworkState({ isOnline: false });
  const id = await device.saveBytes(await renderPattern('cancelled'), UNTAGGED);
  device.intercept = async (name, sendRequest) => {
    if (name === 'imports.submit') await removeSaves(device.library, [id]).then(device.library.sync.runNow);
    return sendRequest();
  };

  device.setNetworkState({ isOnline: true });
  await device.library.flushPendingWork();

  expect(await device.listMemes()).toEqual([]);
  expect(await device.listPendingSaves()).toEqual([]);
});

test(
  'a 100 MB video resumes from the part where it broke, one part in memory at a time',
  { timeout: 600_000 },
  async () => {
    const device = await createDevice();
    const video = await toPickedFile(await writeLargeVideo(device.directory));
    const { readBytes } = device.platform.files;
    const readLengths = [];
    device.platform.files.readBytes = (path, offset, length) => (
      readLengths.push(length),
      readBytes(path, offset, length)
    );
    let sentPartCount = 0;
    let isBroken = true;
    device.intercept = async (name, sendRequest) => {
      if (name !== 'media.PUT') return sendRequest();
      if (isBroken && sentPartCount === 10) throw createNetworkError(name);
      return sendRequest().finally(() => sentPartCount++);
    };
    await queueFiles(device, [video]);
    await expect.poll(() => sentPartCount).toBe(10);

    await device.restart();
    isBroken = false;
    await device.waitUntilSettled(500_000);

    expect(sentPartCount).toBe(Math.ceil(video.sizeBytes / UPLOAD_PART_BYTES));
    expect(Math.max(...readLengths)).toBe(UPLOAD_PART_BYTES);
    const [meme] = await device.listMemes();
    expect(meme.sizeBytes).toBeGreaterThan(90 * MEGABYTE);
    const seekResponse = await fetch(await device.library.mediaCache.getSignedUrl(meme.mediaKey), {
      headers: { Range: 'bytes=90000000-90000099' },
    });
    expect((await seekResponse.arrayBuffer()).byteLength).toBe(100);
  },
);
