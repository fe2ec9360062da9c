import { MEGABYTE } from '@quipstash/core/limits';
import { searchPack } from '@quipstash/core/keyboard/pack';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { putMemes } from '@/services/database/memeWrites';
import { setProperty } from '@/services/database/properties';
import { wipeKeyboardData } from '@/services/keyboard/keyboardService';
import {
  KEYBOARD_CACHE_DIRECTORY,
  PACK_DIRECTORY,
  PACK_INDEX_PATH,
  PACK_MEDIA_DIRECTORY,
  PACK_THUMBS_DIRECTORY,
} from '@/services/keyboard/packPaths';
import { readPackStatus } from '@/services/keyboard/packStatus';
import { publishPack } from '@/services/keyboard/publishPack';
import { createCollection, editMemes } from '@/services/outbox/edits';
import { getOutboxPath } from '@/services/outbox/outboxFiles';

import { createPackDevice } from '../../support/packDevice';
import { createNumberedId, createNumberedMeme } from '../../support/packFixtures';

const createMemes = (count, fields = {}) => range(count).map((index) => createNumberedMeme(index, fields));

async function createDevice(memes) {
  const device = await createPackDevice(memes);
  onTestFinished(device.dispose);
  return device;
}

async function publishAndDownload({ keyboard }) {
  await keyboard.runNow();
  await keyboard.downloads.runNow();
}

const editMeme = (device, memeNumber, operation) =>
  editMemes(device.context, [createNumberedId(memeNumber)], operation);
const listMemeIds = async (device) => (await device.readPack()).memes.map((meme) => meme.id);

describe('the index', () => {
  test('holds the 500 newest memes and older ones that are in a collection', async () => {
    const device = await createDevice(createMemes(510));
    const collectionId = await createCollection(device.context, 'Classics');
    await editMeme(device, 3, { type: 'addToCollection', collectionId });

    await device.keyboard.runNow();

    expect(await listMemeIds(device)).toEqual([3, ...range(10, 510)].map(createNumberedId));
  });

  test.each([
    [500, false],
    [501, true],
  ])('of a library of %i memes has hasOlderMemes %s', async (memeCount, expected) => {
    const device = await createDevice(createMemes(memeCount));

    await device.keyboard.runNow();

    expect((await device.readPack()).hasOlderMemes).toBe(expected);
  });

  test('omits a meme that awaits the duplicate question', async () => {
    const original = createNumberedMeme(0);
    const device = await createDevice([original, createNumberedMeme(1, { duplicateOfId: original.id })]);

    await device.keyboard.runNow();

    expect(await device.readPack()).toMatchObject({ memes: [{ id: original.id }], hasOlderMemes: false });
  });

  test('is not published before the first sync', async () => {
    const device = await createDevice([]);
    await setProperty(device.context.database, 'user', null);

    await device.keyboard.runNow();

    expect(await readPackStatus(device.files)).toBeNull();
  });

  test('gets a new tag while a download hangs', async () => {
    const device = await createDevice(createMemes(2));
    device.mediaCache.downloadMedia = () => new Promise(() => {});
    await device.keyboard.runNow();

    await editMeme(device, 1, { type: 'addUserTag', label: 'payday' });

    await expect.poll(async () => searchPack(await device.readPack(), 'payday')).toHaveLength(1);
  });

  test('is published while changes keep arriving', async () => {
    const device = await createDevice(createMemes(2));
    device.context.events.emit('change', 'memes');
    await device.keyboard.runNow();
    const timer = setInterval(() => device.context.events.emit('change', 'memes'), 20);
    onTestFinished(() => clearInterval(timer));

    await editMeme(device, 0, { type: 'delete' });

    await expect.poll(() => listMemeIds(device)).toEqual([createNumberedId(1)]);
  });

  test('is not rewritten when nothing has changed, even after a restart', async () => {
    const { context, files } = await createDevice(createMemes(3));
    await publishPack(context, null);
    const writeFile = vi.spyOn(files, 'writeFile');

    await publishPack(context, await publishPack(context, null));

    expect(writeFile).not.toHaveBeenCalled();
  });

  test('derives terms again only for the meme that changed', async () => {
    const device = await createDevice(createMemes(3));
    const first = await publishPack(device.context, null);
    await putMemes(device.context.database, [createNumberedMeme(1, { title: 'New' })], {
      isProvisional: false,
    });

    const second = await publishPack(device.context, first);

    expect(second.items.map((item) => first.items.includes(item))).toEqual([true, false, true]);
  });

  test('is repaired when it is damaged', async () => {
    const device = await createDevice(createMemes(3));
    await device.keyboard.runNow();
    await device.files.writeFile(PACK_INDEX_PATH, '{"version":');

    await device.keyboard.runNow();

    expect(await listMemeIds(device)).toHaveLength(3);
  });

  test('stays readable when the app is killed between deleting the old file and renaming the new one', async () => {
    const { context, files } = await createDevice(createMemes(1));
    const content = await publishPack(context, null);
    await putMemes(context.database, [createNumberedMeme(1)], { isProvisional: false });
    vi.spyOn(files, 'moveFile').mockImplementation((_sourcePath, path) => files.removePath(path));

    await publishPack(context, content);

    expect(await readPackStatus(files)).toMatchObject({ memeCount: 2 });
  });

  test('does not reappear when the user signs out during a publication', async () => {
    const { context, files, stopTasks } = await createDevice(createMemes(1));
    const { writeFile } = files;
    files.writeFile = async (path, content) => {
      stopTasks();
      await wipeKeyboardData(context.platform);
      await writeFile(path, content);
    };

    await expect(publishPack(context, null)).rejects.toThrow('is closed');

    expect(await files.listNames(PACK_DIRECTORY)).toEqual([]);
  });
});

describe('the files', () => {
  test('of a meme made offline are sendable as soon as the index lists it', async () => {
    const outboxPath = getOutboxPath('made');
    const device = await createDevice([createNumberedMeme(0, { thumbKey: outboxPath, sendKey: outboxPath })]);
    device.networkState.isOnline = false;
    await device.files.writeFile(outboxPath, 'made bytes');

    await device.keyboard.runNow();

    const [{ sendFile }] = (await device.readPack()).memes;
    expect(sendFile).toMatch(/\.png$/);
    expect(await device.files.readText(`${PACK_MEDIA_DIRECTORY}/${sendFile}`)).toBe('made bytes');
  });

  test('that the app has cached are copied while offline', async () => {
    const device = await createDevice(createMemes(2));
    device.networkState.isOnline = false;
    await device.files.writeFile('cache/media/1-thumb.webp', 'thumbnail');

    await publishAndDownload(device);

    expect(await device.files.listNames(PACK_THUMBS_DIRECTORY)).toEqual(['1-thumb.webp']);
  });

  test('of a deleted meme leave the pack and the keyboard cache while offline', async () => {
    const device = await createDevice(createMemes(1));
    await publishAndDownload(device);
    await device.files.writeFile(`${KEYBOARD_CACHE_DIRECTORY}/0.png`, 'cached');
    device.networkState.isOnline = false;

    await editMeme(device, 0, { type: 'delete' });
    await device.keyboard.runNow();

    for (const directory of [PACK_THUMBS_DIRECTORY, PACK_MEDIA_DIRECTORY, KEYBOARD_CACHE_DIRECTORY])
      expect(await device.files.listNames(directory)).toEqual([]);
  });

  test('on a metered connection are every thumbnail but only the newest small memes', async () => {
    const device = await createDevice([
      ...createMemes(29),
      createNumberedMeme(29, { sendSizeBytes: 5 * MEGABYTE }),
    ]);
    device.networkState.isUnmetered = false;

    await publishAndDownload(device);

    expect(await device.files.listNames(PACK_THUMBS_DIRECTORY)).toHaveLength(30);
    expect(await device.files.listNames(PACK_MEDIA_DIRECTORY)).toEqual(
      range(20, 29).map((index) => `${index}.png`),
    );
  });

  test('stop downloading in bulk when Wi-Fi is lost', async () => {
    const device = await createDevice(createMemes(100));
    device.mediaCache.downloadMedia = async (key, path) => {
      if (key.endsWith('.png')) device.networkState.isUnmetered = false;
      await device.files.writeFile(path, key);
    };

    await publishAndDownload(device);

    expect((await readPackStatus(device.files)).downloadedCount).toBeLessThanOrEqual(10);
  });

  test('leave 100 MB of the 1 GB for the keyboard cache, and every meme stays listed', async () => {
    const device = await createDevice(createMemes(120, { sendSizeBytes: 10 * MEGABYTE }));

    await publishAndDownload(device);

    expect(await readPackStatus(device.files)).toEqual({ memeCount: 120, downloadedCount: 92 });
  });

  test('are not prefetched onto a nearly full device', async () => {
    const device = await createDevice(createMemes(2));
    device.files.getFreeBytes = async () => 100 * MEGABYTE;

    await publishAndDownload(device);

    expect(await readPackStatus(device.files)).toEqual({ memeCount: 2, downloadedCount: 0 });
  });

  test('are all attempted although one download fails', async () => {
    const device = await createDevice(createMemes(20));
    device.mediaCache.downloadMedia = async (key, path) => {
      if (key.endsWith('/19.png')) throw new Error('Download failed');
      await device.files.writeFile(path, key);
    };

    await expect(publishAndDownload(device)).rejects.toThrow('Download failed');

    expect(await readPackStatus(device.files)).toEqual({ memeCount: 20, downloadedCount: 19 });
  });

  test('that a killed process left half written are removed at the next start', async () => {
    const device = await createDevice([]);
    await device.files.writeFile(`${PACK_MEDIA_DIRECTORY}/0.png.partial`, 'half');

    await device.keyboard.runNow();

    expect(await device.files.listNames(PACK_MEDIA_DIRECTORY)).toEqual([]);
  });
});
