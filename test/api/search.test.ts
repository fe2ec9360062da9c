import { randomUUID } from 'node:crypto';

import { semanticSearchEndpoint } from '@quipstash/core/api/search';
import { expect, test } from 'vitest';

import { NO_FILTERS } from '@/services/database/memeReads';
import { editMemes } from '@/services/outbox/edits';

import { commitChanges } from '../../backend/src/models/changeSet';
import { findEmbedding, putEmbedding } from '../../backend/src/models/embeddings';
import { createDevice, saveCard } from '../support/api';
import { getBackendContext } from '../support/backend';

const MONEY_CAPTION = 'My bank account has four dollars left';
const CAT_CAPTION = 'My cat knocked the plant over';

function saveTaggedCard(device, caption) {
  return saveCard(device, caption, { shouldAutoTag: true });
}

async function fetchHits(device, query) {
  return (await device.platform.server.api.call(semanticSearchEndpoint, { query })).hits;
}

async function searchIds(device, query, semanticHits) {
  const memes = await device.library.searchMemes({ query, filters: NO_FILTERS, limit: 10, semanticHits });
  return memes.map(({ id }) => id);
}

test('a meme is found offline by a word that it does not contain', async () => {
  const device = await createDevice();
  const { id } = await saveTaggedCard(device, MONEY_CAPTION);
  await saveTaggedCard(device, CAT_CAPTION);
  device.setNetworkState({ isOnline: false });

  expect(await searchIds(device, 'poor')).toEqual([id]);
});

test('a meme tagged after an earlier search is the closest hit for its meaning', async () => {
  const device = await createDevice();
  await saveTaggedCard(device, CAT_CAPTION);
  await fetchHits(device, 'running out of cash');
  const { id } = await saveTaggedCard(device, MONEY_CAPTION);

  expect((await fetchHits(device, 'running out of cash'))[0].memeId).toBe(id);
});

test('an unrelated query has no results online', async () => {
  const device = await createDevice();
  await saveTaggedCard(device, CAT_CAPTION);

  for (const query of ['xylophone', 'ксилофон', '🪗', '???'])
    expect(await searchIds(device, query, await fetchHits(device, query)), query).toEqual([]);
});

test('a deleted meme leaves the cached vectors', async () => {
  const device = await createDevice();
  const { id } = await saveTaggedCard(device, CAT_CAPTION);
  expect(await fetchHits(device, CAT_CAPTION)).toHaveLength(1);

  await editMemes(device.library, [id], { type: 'delete' });
  await device.waitUntilSettled();

  expect(await fetchHits(device, CAT_CAPTION)).toEqual([]);
});

test("another user's search finds none of the cached vectors", async () => {
  const owner = await createDevice();
  await saveTaggedCard(owner, CAT_CAPTION);
  await fetchHits(owner, CAT_CAPTION);

  expect(await fetchHits(await createDevice(), CAT_CAPTION)).toEqual([]);
});

test('a stored embedding is read back, as an account merge needs', async () => {
  getBackendContext();
  const { userId } = (await createDevice()).library;
  const memeId = randomUUID();
  const embedding = { vector: Float32Array.of(0.25, -0.125, 0), textIndexed: 'a cat' };

  await commitChanges(userId, (changes) => {
    putEmbedding(changes, memeId, embedding);
    changes.updateUser({});
  });

  expect(await findEmbedding(userId, memeId)).toEqual(embedding);
});
