import { getTagLabels } from '@quipstash/core/models/meme';
import { countBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { listCollectionSummaries } from '@/services/database/entityRows';
import { deleteCollection, editMemes } from '@/services/outbox/edits';

import { DEMO_COLLECTION_NAMES, DEMO_MEMES } from '../../dev/node/demo/demoMemes';
import { addDemoContent } from '../../dev/node/demo/seedDemoLibrary';
import { HeadlessDevice } from '../../dev/node/headlessDevice';
import { createNetworkError } from '../../dev/shared/interceptServer';
import { createAddress } from '../support/backend';
import { ports } from '../support/testSettings';

const device = new HeadlessDevice(ports);

const listCollections = () => listCollectionSummaries(device.library.database, device.library.userId);

/** Leaves one meme uploaded, the next ones without their bytes, and the rest unknown to the server. */
async function runInterruptedSeed(address) {
  const interrupted = new HeadlessDevice(ports);
  await interrupted.signIn(address);
  let transferCount = 0;
  interrupted.intercept = async (name, sendRequest) => {
    if (name !== 'media.PUT' || ++transferCount === 1) return sendRequest();
    interrupted.saveBytes = () => Promise.reject(new Error('Interrupted'));
    throw createNetworkError(name);
  };
  await expect(addDemoContent(interrupted)).rejects.toThrow('Interrupted');
  await interrupted.dispose();
}

async function repeatSeed() {
  await device.library.sync.runNow();
  await addDemoContent(device);
  await device.library.sync.runNow();
}

// Tagging the whole library is slow, so the tests share one account.
beforeAll(async () => {
  const address = createAddress();
  await runInterruptedSeed(address);
  await device.signIn(address);
  await repeatSeed();
}, 600_000);
afterAll(() => device.dispose());

test('a resumed seed saves and tags every meme once, and flags no duplicate', async () => {
  expect(await device.listMemes()).toMatchObject(
    DEMO_MEMES.map(() => ({ tagStatus: 'tagged', duplicateOfId: null })),
  );
});

test('the library has every kind of meme', async () => {
  const kinds = (await device.listMemes()).map(({ kind }) => kind);

  expect(new Set(kinds)).toEqual(new Set(['image', 'gif', 'video', 'made']));
});

test('every collection has its memes', async () => {
  const expectedCounts = countBy(DEMO_MEMES, ({ collectionName }) => collectionName);

  expect(await listCollections()).toMatchObject(
    DEMO_COLLECTION_NAMES.map((name) => ({ name, memeCount: expectedCounts[name] })),
  );
});

test('the newest meme is tagged smug without containing that word', async () => {
  const [meme] = await device.listMemes();

  expect(getTagLabels(meme, 'mood')).toContain('smug');
  expect(meme.text).not.toMatch(/smug/i);
});

test('a repeated seed does not restore a deleted meme', async () => {
  const { id } = (await device.listMemes()).at(-1);
  await editMemes(device.library, [id], { type: 'delete' });

  await repeatSeed();

  expect(await device.listMemes()).toHaveLength(DEMO_MEMES.length - 1);
});

test('a repeated seed does not restore a deleted collection', async () => {
  const [{ id }] = await listCollections();
  await deleteCollection(device.library, id);

  await repeatSeed();

  expect(await listCollections()).toHaveLength(DEMO_COLLECTION_NAMES.length - 1);
});

test('a repeated seed does not restore a removed user tag', async () => {
  const [meme] = await device.listMemes();
  const [label] = getTagLabels(meme, 'user');
  await editMemes(device.library, [meme.id], { type: 'removeUserTag', label });

  await repeatSeed();

  expect(getTagLabels((await device.listMemes())[0], 'user')).toEqual([]);
});
