import { randomUUID } from 'node:crypto';

import { signMediaUrlsEndpoint } from '@quipstash/core/api/media';
import { semanticSearchEndpoint } from '@quipstash/core/api/search';
import { pullChangesEndpoint } from '@quipstash/core/api/sync';
import { expect, test } from 'vitest';

import { listCollectionSummaries } from '@/services/database/entityRows';
import { createCollection, deleteCollection, editMemes } from '@/services/outbox/edits';

import { renderCaptionCard } from '../../dev/node/captionCard';
import { callRawEndpoint, createDevice, saveCard } from '../support/api';

async function createOwnerAndStranger(request = {}) {
  const owner = await createDevice();
  return {
    owner,
    meme: await saveCard(owner, 'My private pizza joke', request),
    stranger: await createDevice(),
  };
}

test("a pull returns none of another user's documents, even when it names their id", async () => {
  const { owner, stranger } = await createOwnerAndStranger();

  const page = await stranger.platform.server.api.call(pullChangesEndpoint, {
    cursor: 0,
    userId: owner.library.userId,
  });

  expect(page).toMatchObject({
    user: { id: stranger.library.userId },
    memes: [],
    collections: [],
    importJobs: [],
  });
});

test("an edit does not change another user's meme", async () => {
  const { owner, meme, stranger } = await createOwnerAndStranger();

  await editMemes(stranger.library, [meme.id], { type: 'delete' });
  await stranger.library.sync.runNow();
  await owner.library.sync.runNow();

  expect(await owner.listMemes()).toEqual([meme]);
});

test("neither a save nor an edit changes another user's collection", async () => {
  const { owner, stranger } = await createOwnerAndStranger();
  const collectionId = await createCollection(owner.library, 'Mine');
  await owner.library.sync.runNow();

  await saveCard(stranger, 'Let me in', { collectionId });
  await deleteCollection(stranger.library, collectionId);
  await stranger.library.sync.runNow();
  await owner.library.sync.runNow();

  expect(await listCollectionSummaries(owner.library.database, owner.library.userId)).toMatchObject([
    { name: 'Mine', memeCount: 0 },
  ]);
});

test("a save with the id of another user's meme does not replace it", async () => {
  const { owner, meme, stranger } = await createOwnerAndStranger();

  await stranger.saveBytes(await renderCaptionCard('Replacement'), { id: meme.id, shouldAutoTag: false });
  await stranger.waitUntilSettled();

  const response = await fetch(await owner.library.mediaCache.getSignedUrl(meme.mediaKey));
  expect((await response.arrayBuffer()).byteLength).toBe(meme.sizeBytes);
});

test("another user's media key is not signed", async () => {
  const { meme, stranger } = await createOwnerAndStranger();

  await expect(
    stranger.platform.server.api.call(signMediaUrlsEndpoint, { keys: [meme.mediaKey] }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('a media key with parent segments is not signed', async () => {
  const { meme, stranger } = await createOwnerAndStranger();
  const keys = [`users/${stranger.library.userId}/media/../../../${meme.mediaKey}`];

  await expect(stranger.platform.server.api.call(signMediaUrlsEndpoint, { keys })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test("a search finds none of another user's memes", async () => {
  const { owner, meme, stranger } = await createOwnerAndStranger({ shouldAutoTag: true });
  const searchAs = (device) =>
    device.platform.server.api.call(semanticSearchEndpoint, { query: 'my private pizza joke' });

  expect((await searchAs(owner)).hits).toMatchObject([{ memeId: meme.id }]);
  expect((await searchAs(stranger)).hits).toEqual([]);
});

test.each([
  ['sync.pullChanges', { cursor: 0 }],
  [
    'sync.pushEdits',
    {
      edits: [
        {
          id: randomUUID(),
          targetId: randomUUID(),
          createdAt: 0,
          entity: 'meme',
          operation: { type: 'delete' },
        },
      ],
    },
  ],
  ['imports.submit', { id: randomUUID(), origin: 'file', sizeBytes: 1, createdAt: 0 }],
  ['media.signUrls', { keys: ['users/someone/media/meme.png'] }],
  ['tagging.tagSkipped', null],
  ['templates.list', null],
  ['accounts.open', null],
  ['accounts.linkAddress', { address: 'someone@example.com', code: '123456' }],
  ['accounts.delete', null],
  ['accounts.discardDeviceAccount', null],
])('%s refuses a signed-out caller', async (endpoint, input) => {
  expect((await callRawEndpoint(endpoint, input)).error.status).toBe('UNAUTHENTICATED');
});
