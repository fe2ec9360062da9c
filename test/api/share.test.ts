import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS, MINUTE_MS } from '@quipstash/core/clock';
import { MAX_IMAGE_BYTES } from '@quipstash/core/limits';
import { describe, expect, test, vi } from 'vitest';

import { readPackStatus } from '@/services/keyboard/packStatus';
import { createCollection, deleteCollection, renameCollection } from '@/services/outbox/edits';
import { refreshLibrary } from '@/services/share/refreshLibrary';
import { INBOX_DIRECTORY, MANIFEST_NAME } from '@/services/share/shareFormat';
import { countInboxItems } from '@/services/share/shareInbox';

import { renderCaptionCard } from '../../dev/node/captionCard';
import { readShareAccount, writeShare } from '../../dev/shared/fakeShareCard';
import { createDevice, createSignedOutDevice } from '../support/api';
import { createAddress } from '../support/backend';

// Only offline devices share this link, so the backend never fetches it.
const LINK = 'https://memes.example/posts/1';

async function createOfflineDevice() {
  const device = await createDevice();
  device.setNetworkState({ isOnline: false });
  await drainInbox(device);
  return device;
}

async function createOnlineDevice() {
  const device = await createDevice();
  await drainInbox(device);
  return device;
}

async function writeSourceFile(device, name, bytes?) {
  const uri = join(device.directory, randomUUID());
  await writeFile(uri, bytes ?? (await renderCaptionCard(name)));
  return { uri, name };
}

async function shareFiles(device, names, options = {}) {
  const files = await Promise.all(names.map((name) => writeSourceFile(device, name)));
  return writeShare(device.platform, { files, ...options });
}

const drainInbox = (device) => device.library.shareInbox.runNow();
const listInbox = (device) => device.platform.files.listNames(INBOX_DIRECTORY);
const listUnclaimedShares = (device) => device.library.shareInbox.getState().unclaimedShares;
const listPendingNames = async (device) => (await device.listPendingSaves()).map((save) => save.fileName);

/** Drains the inbox, kills the app at call number `callNumber` of a file store method, and reopens it. */
async function killDuringDrain(device, methodName, callNumber) {
  const { files } = device.platform;
  const callOriginal = files[methodName];
  let callCount = 0;
  const spy = vi.spyOn(files, methodName).mockImplementation(async (path, ...rest) => {
    if (path.startsWith(INBOX_DIRECTORY) && ++callCount === callNumber) {
      device.library.stopTasks();
      throw new Error('The process was killed');
    }
    return callOriginal(path, ...rest);
  });
  await expect(drainInbox(device)).rejects.toThrow('The process was killed');
  spy.mockRestore();
  await device.restart();
  await drainInbox(device);
}

describe('taking shares', () => {
  test('shared files become memes in the chosen collection', async () => {
    const device = await createOnlineDevice();
    const collectionId = await createCollection(device.library, 'Reactions');
    await device.library.sync.runNow();
    await shareFiles(device, ['Monday again', 'Send help'], { collectionId });

    await drainInbox(device);
    await device.waitUntilSettled();

    const expectedMeme = { collectionItems: [{ collectionId }] };
    expect(await device.listMemes()).toMatchObject([expectedMeme, expectedMeme]);
    expect(await listInbox(device)).toEqual([]);
  });

  test('a share whose collection was deleted meanwhile is still saved', async () => {
    const device = await createOnlineDevice();
    const collectionId = await createCollection(device.library, 'Short-lived');
    await shareFiles(device, ['Still here'], { collectionId });
    await deleteCollection(device.library, collectionId);
    await device.library.sync.runNow();

    await drainInbox(device);
    await device.waitUntilSettled();

    expect(await device.listMemes()).toMatchObject([{ collectionItems: [] }]);
  });

  test('a share survives the removal of the sender’s file', async () => {
    const device = await createOnlineDevice();
    const file = await writeSourceFile(device, 'Access has lapsed');
    await writeShare(device.platform, { files: [file] });
    await rm(file.uri);

    await drainInbox(device);
    await device.waitUntilSettled();

    expect(await device.listMemes()).toHaveLength(1);
  });

  test('files keep the order in which they were shared', async () => {
    const device = await createOfflineDevice();
    await shareFiles(device, ['first', 'second', 'third']);

    await drainInbox(device);

    expect(await listPendingNames(device)).toEqual(['first', 'second', 'third']);
  });

  test.each([LINK, `Look at this 😂 ${LINK} so true`, `A title\n${LINK}\n`])(
    'the text %j queues its link',
    async (text) => {
      const device = await createOfflineDevice();
      await writeShare(device.platform, { text });

      await drainInbox(device);

      expect(await device.listPendingSaves()).toMatchObject([
        { request: { origin: 'share', url: LINK, sizeBytes: null } },
      ]);
    },
  );

  test('a link beside a file is its source and not a second import', async () => {
    const device = await createOfflineDevice();
    await shareFiles(device, ['picture'], { text: `Seen at ${LINK}` });

    await drainInbox(device);

    expect(await device.listPendingSaves()).toMatchObject([
      { request: { url: LINK, sizeBytes: expect.any(Number) } },
    ]);
  });

  test('one background run brings a shared file into the keyboard', async () => {
    const device = await createOnlineDevice();
    await shareFiles(device, ['Told you so. I was right all along']);

    await refreshLibrary(device.library);

    expect(await device.listMemes()).toMatchObject([{ tagStatus: 'tagged' }]);
    expect(await readPackStatus(device.platform.files)).toEqual({ memeCount: 1, downloadedCount: 1 });
  });
});

describe('bad input', () => {
  const listFailures = async (device) =>
    (await device.listPendingSaves()).map((save) => save.state.failure?.message ?? null);

  test('text without a link shows a failed tile', async () => {
    const device = await createOfflineDevice();
    await writeShare(device.platform, { text: 'just some words' });

    await drainInbox(device);

    expect(await listFailures(device)).toEqual(['No link in what you shared']);
  });

  test('each refused file of a share gets its own outcome', async () => {
    const device = await createOfflineDevice();
    const files = await Promise.all([
      writeSourceFile(device, 'large.gif', Buffer.alloc(MAX_IMAGE_BYTES + 1, 'GIF89a')),
      writeSourceFile(device, 'empty.png', Buffer.alloc(0)),
      writeSourceFile(device, 'valid.png'),
    ]);
    await writeShare(device.platform, { files });

    await drainInbox(device);

    expect(await listFailures(device)).toEqual(['Too large', 'This file is empty', null]);
  });

  test('a damaged manifest shows a failed tile and does not block later shares', async () => {
    const device = await createOfflineDevice();
    await device.platform.files.writeFile(`${INBOX_DIRECTORY}/1-damaged/${MANIFEST_NAME}`, '{"version":');
    await writeShare(device.platform, { text: LINK });

    await drainInbox(device);

    expect(new Set(await listFailures(device))).toEqual(new Set(["Couldn't read what you shared", null]));
    expect(await listInbox(device)).toEqual([]);
  });
});

describe('interruptions', () => {
  test.each([
    ['before the second file is copied', 'copyFile', 2],
    ['after a file is queued but before it leaves the inbox', 'removePath', 1],
    ['before the emptied share is removed', 'removePath', 3],
  ])('a kill %s saves each file exactly once', async (_moment, methodName, callNumber) => {
    const device = await createOnlineDevice();
    await shareFiles(device, ['Monday again', 'Send help']);

    await killDuringDrain(device, methodName, callNumber);
    await device.waitUntilSettled();

    expect(await device.listMemes()).toHaveLength(2);
    expect(await device.listPendingSaves()).toEqual([]);
    expect(await listInbox(device)).toEqual([]);
  });

  test('a kill after a link is queued saves it exactly once', async () => {
    const device = await createOfflineDevice();
    await writeShare(device.platform, { text: LINK });

    await killDuringDrain(device, 'removePath', 1);

    expect(await device.listPendingSaves()).toHaveLength(1);
    expect(await listInbox(device)).toEqual([]);
  });

  test('a full disk is reported, and the share is taken by a later run', async () => {
    const device = await createOfflineDevice();
    await shareFiles(device, ['picture']);
    const diskFullError = new Error('ENOSPC: no space left on device');
    vi.spyOn(device.platform.files, 'copyFile').mockRejectedValueOnce(diskFullError);

    await expect(drainInbox(device)).rejects.toBe(diskFullError);
    expect(device.library.shareInbox.getState().errors).toEqual([diskFullError]);
    await drainInbox(device);

    expect(await listPendingNames(device)).toEqual(['picture']);
  });

  test('files of a card that was never confirmed are removed after a day', async () => {
    const device = await createOfflineDevice();
    const [openName, abandonedName] = [MINUTE_MS, 2 * DAY_MS].map((ageMs) => `${Date.now() - ageMs}-card`);
    for (const name of [openName, abandonedName])
      await device.platform.files.writeFile(`${INBOX_DIRECTORY}/${name}/${randomUUID()}`, 'bytes');

    await drainInbox(device);

    expect(await listInbox(device)).toEqual([openName]);
    expect(await device.listPendingSaves()).toEqual([]);
  });
});

describe('ownership', () => {
  async function createDeviceWithUnclaimedShare() {
    const device = createSignedOutDevice();
    await shareFiles(device, ['Shared before signing in']);
    await device.signIn(createAddress());
    await drainInbox(device);
    return device;
  }

  test('a share made while signed out enters the library only once it is claimed', async () => {
    const device = await createDeviceWithUnclaimedShare();
    await device.waitUntilSettled();
    expect(await device.listMemes()).toEqual([]);

    await device.library.shareInbox.claimShares(listUnclaimedShares(device));
    await device.waitUntilSettled();

    expect(await device.listMemes()).toHaveLength(1);
    expect(listUnclaimedShares(device)).toEqual([]);
  });

  test('a discarded share leaves the phone without being queued', async () => {
    const device = await createDeviceWithUnclaimedShare();

    await device.library.shareInbox.discardShares(listUnclaimedShares(device));

    expect(await listInbox(device)).toEqual([]);
    expect(await device.listPendingSaves()).toEqual([]);
  });

  test('an unanswered share is offered again at the next sign-in', async () => {
    const device = await createDeviceWithUnclaimedShare();

    await device.session.signOut();
    await device.signIn(createAddress());
    await drainInbox(device);

    expect(listUnclaimedShares(device)).toHaveLength(1);
  });

  test('a share stamped with another user’s id is not taken unasked', async () => {
    const device = await createOfflineDevice();
    const { files } = device.platform;
    const manifestPath = `${await writeShare(device.platform, { text: LINK })}/${MANIFEST_NAME}`;
    const manifest = JSON.parse(await files.readText(manifestPath));
    await files.writeFile(manifestPath, JSON.stringify({ ...manifest, userId: 'another-user' }));

    await drainInbox(device);

    expect(await device.listPendingSaves()).toEqual([]);
    expect(listUnclaimedShares(device)).toHaveLength(1);
  });

  test('countInboxItems counts the user’s own links and files', async () => {
    const device = await createDeviceWithUnclaimedShare();
    await shareFiles(device, ['first', 'second']);
    await writeShare(device.platform, { text: 'text that is never taken' });

    expect(await countInboxItems(device.platform, device.library.userId)).toBe(3);
  });

  test('sign-out removes the user’s shares and the account that the card shows', async () => {
    const device = await createOnlineDevice();
    await shareFiles(device, ['private']);

    await device.session.signOut();

    expect(await listInbox(device)).toEqual([]);
    expect(await readShareAccount(device.platform.files)).toBeNull();
  });

  test('a session that Firebase dropped removes the account that the card shows', async () => {
    const device = await createOnlineDevice();

    await device.platform.server.auth.signOut();
    await device.restart();

    expect(await readShareAccount(device.platform.files)).toBeNull();
  });

  test('the card’s collections follow offline edits', async () => {
    const device = await createOfflineDevice();

    const id = await createCollection(device.library, 'Wrok');
    await renameCollection(device.library, id, 'Work "9–5" 💼');

    await expect
      .poll(() => readShareAccount(device.platform.files))
      .toMatchObject({ userId: device.library.userId, collections: [{ id, name: 'Work "9–5" 💼' }] });
  });
});
