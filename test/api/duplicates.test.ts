import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@quipstash/core/clock';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { editMemes } from '@/services/outbox/edits';

import { registerFingerprint } from '../../backend/src/services/duplicates/registerFingerprint';
import { renderCaptionCard } from '../../dev/node/captionCard';
import { createDevice, saveCard, setClockOffset } from '../support/api';
import { getBackendContext } from '../support/backend';
import { renderLabeledTemplate } from '../support/mediaFixtures';
import { normalizeBytes } from '../unit/media/normalizeBytes';

const CAPTION = 'Monday again already';

async function createMedia() {
  return normalizeBytes(await renderCaptionCard(CAPTION));
}

function registerMedia(userId, memeId, media) {
  return registerFingerprint(getBackendContext(), userId, memeId, media);
}

test('of identical files registered in parallel, exactly one is the original', async () => {
  const userId = randomUUID();
  const media = await createMedia();
  const memeIds = range(8).map(() => randomUUID());

  const duplicateOfIds = await Promise.all(memeIds.map((memeId) => registerMedia(userId, memeId, media)));

  const originalId = memeIds[duplicateOfIds.indexOf(null)];
  expect(duplicateOfIds).toEqual(memeIds.map((memeId) => (memeId === originalId ? null : originalId)));
});

test('repeated registrations return the same results', async () => {
  const userId = randomUUID();
  const media = await createMedia();
  const duplicateOfIds = [];

  for (const memeId of ['original', 'copy', 'original', 'copy'])
    duplicateOfIds.push(await registerMedia(userId, memeId, media));

  expect(duplicateOfIds).toEqual([null, 'original', null, 'original']);
});

test('a copy is matched to its original among many memes of one template', async () => {
  const userId = randomUUID();
  for (const label of 'ABCDEFHJKLMNPSTUVXYZ') {
    const media = await normalizeBytes(await (await renderLabeledTemplate(label)).toBuffer());
    expect(await registerMedia(userId, label, media)).toBeNull();
  }
  const copy = await normalizeBytes(await (await renderLabeledTemplate('X')).resize(400).jpeg().toBuffer());

  expect(await registerMedia(userId, 'copy', copy)).toBe('X');
});

test("another user's meme is not an original", async () => {
  const media = await createMedia();
  await registerMedia(randomUUID(), 'original', media);

  expect(await registerMedia(randomUUID(), 'copy', media)).toBeNull();
});

test('the fingerprint of an import that never created its meme is ignored', async () => {
  const userId = randomUUID();
  const media = await createMedia();
  await registerMedia(userId, 'failed', media);

  await setClockOffset(HOUR_MS);

  expect(await registerMedia(userId, 'second', media)).toBeNull();
});

test('a deleted meme can be saved again without the question', async () => {
  const device = await createDevice();
  const original = await saveCard(device, CAPTION);
  await editMemes(device.library, [original.id], { type: 'delete' });
  await device.waitUntilSettled();

  expect((await saveCard(device, CAPTION)).duplicateOfId).toBeNull();
});
