import { pushEditsEndpoint } from '@quipstash/core/api/sync';
import { getTagLabels } from '@quipstash/core/models/meme';
import { expect, test } from 'vitest';

import { listEdits } from '@/services/database/editRows';
import { listCollectionSummaries } from '@/services/database/entityRows';
import { getMeme } from '@/services/database/memeReads';
import { createCollection, deleteCollection, editMemes, renameCollection } from '@/services/outbox/edits';

import { createDevice, saveCard } from '../support/api';
import { createAddress } from '../support/backend';

async function createDevicePair() {
  const address = createAddress();
  const phone = await createDevice(address);
  const meme = await saveCard(phone, 'One library on two devices');
  return { phone, tablet: await createDevice(address), meme };
}

function disconnectDevices(...devices) {
  for (const device of devices) device.setNetworkState({ isOnline: false });
}

/** The devices push in the given order; then all of them pull. */
async function reconnectDevices(...devices) {
  for (const device of [...devices, ...devices]) {
    device.setNetworkState({ isOnline: true });
    await device.library.sync.runNow();
  }
}

const readMeme = (device, meme) => getMeme(device.library.database, meme.id);
const listCollections = ({ library }) => listCollectionSummaries(library.database, library.userId);

test('an edit reaches the other device without a manual refresh', async () => {
  const { phone, tablet, meme } = await createDevicePair();

  await editMemes(phone.library, [meme.id], { type: 'setTitle', title: 'Live title' });

  await expect.poll(async () => (await readMeme(tablet, meme)).title).toBe('Live title');
});

test('an offline edit shows at once and survives a restart', async () => {
  const { phone, meme } = await createDevicePair();
  disconnectDevices(phone);

  await editMemes(phone.library, [meme.id], { type: 'addUserTag', label: '  #Monday ' });
  await phone.restart();

  expect(getTagLabels(await readMeme(phone, meme), 'user')).toEqual(['monday']);
});

test('tags added on two offline devices converge to their union', async () => {
  const { phone, tablet, meme } = await createDevicePair();
  disconnectDevices(phone, tablet);

  await editMemes(phone.library, [meme.id], { type: 'addUserTag', label: 'first' });
  await editMemes(tablet.library, [meme.id], { type: 'addUserTag', label: 'second' });
  await reconnectDevices(phone, tablet);

  expect(getTagLabels(await readMeme(phone, meme), 'user')).toEqual(['first', 'second']);
  expect(await tablet.listMemes()).toEqual(await phone.listMemes());
});

test('the title that reaches the server last wins', async () => {
  const { phone, tablet, meme } = await createDevicePair();
  disconnectDevices(phone, tablet);

  await editMemes(phone.library, [meme.id], { type: 'setTitle', title: 'From the phone' });
  await editMemes(tablet.library, [meme.id], { type: 'setTitle', title: 'From the tablet' });
  await reconnectDevices(phone, tablet);

  expect((await readMeme(phone, meme)).title).toBe('From the tablet');
});

test('a deletion beats a later edit', async () => {
  const { phone, tablet, meme } = await createDevicePair();
  disconnectDevices(phone, tablet);

  await editMemes(phone.library, [meme.id], { type: 'delete' });
  await editMemes(tablet.library, [meme.id], { type: 'setTitle', title: 'Too late' });
  await reconnectDevices(phone, tablet);

  expect(await phone.listMemes()).toEqual([]);
  expect(await tablet.listMemes()).toEqual([]);
});

test('a replayed edit does not undo a later edit', async () => {
  const { phone, meme } = await createDevicePair();
  disconnectDevices(phone);
  await editMemes(phone.library, [meme.id], { type: 'addUserTag', label: 'temporary' });
  const edits = await listEdits(phone.library.database, 'meme');
  await editMemes(phone.library, [meme.id], { type: 'removeUserTag', label: 'temporary' });
  await reconnectDevices(phone);

  await phone.platform.server.api.call(pushEditsEndpoint, { edits });
  await phone.library.sync.runNow();

  expect((await readMeme(phone, meme)).tags).toEqual([]);
});

test('two offline devices that create the same name end with one collection holding both sets', async () => {
  const { phone, tablet, meme } = await createDevicePair();
  const otherMeme = await saveCard(tablet, 'Something else entirely');
  disconnectDevices(phone, tablet);

  const phoneCollectionId = await createCollection(phone.library, 'Work');
  await editMemes(phone.library, [meme.id], { type: 'addToCollection', collectionId: phoneCollectionId });
  const tabletCollectionId = await createCollection(tablet.library, '  WORK ');
  await editMemes(tablet.library, [otherMeme.id], {
    type: 'addToCollection',
    collectionId: tabletCollectionId,
  });
  await reconnectDevices(phone, tablet);

  expect(await listCollections(tablet)).toMatchObject([{ name: 'Work', memeCount: 2 }]);
  expect(await listCollections(phone)).toEqual(await listCollections(tablet));
});

test('an offline rename to a name that another device took gets a number', async () => {
  const { phone, tablet } = await createDevicePair();
  const id = await createCollection(tablet.library, 'Old name');
  await tablet.library.sync.runNow();
  disconnectDevices(phone, tablet);

  await createCollection(phone.library, 'Cats');
  await renameCollection(tablet.library, id, 'cats');
  await reconnectDevices(phone, tablet);

  expect((await listCollections(phone)).map(({ name }) => name)).toEqual(['cats 2', 'Cats']);
});

test('deleting a collection keeps its memes', async () => {
  const device = await createDevice();
  const collectionId = await createCollection(device.library, 'Short-lived');
  const meme = await saveCard(device, 'Still here', { collectionId });

  await deleteCollection(device.library, collectionId);
  await device.library.sync.runNow();

  expect(await listCollections(device)).toEqual([]);
  expect(await device.listMemes()).toMatchObject([{ id: meme.id }]);
});
