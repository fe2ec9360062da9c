import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { tagSkippedEndpoint } from '@quipstash/core/api/tagging';
import { DAY_MS } from '@quipstash/core/clock';
import { getTagLabels } from '@quipstash/core/models/meme';
import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getProperty } from '@/services/database/properties';
import { editMemes } from '@/services/outbox/edits';
import { queuePickedFiles } from '@/services/outbox/pickedFiles';

import { runTagging } from '../../backend/src/services/tagging/runTagging';
import { tagSkippedMemes } from '../../backend/src/services/tagging/tagSkippedMemes';
import { toPickedFile } from '../../dev/node/headlessDevice';
import { createDevice, saveCard, setClockOffset } from '../support/api';
import { getBackendContext, getContextWithLostTasks, grantPro, setUsedTagCount } from '../support/backend';
import { renderPattern } from '../support/patternImage';

const getUsedCount = async (device) => (await getProperty(device.library.database, 'user')).tagQuota.used;
const listStatuses = async (device) => (await device.listMemes()).map((meme) => meme.tagStatus);

/** A meme that holds a quota reservation and whose task has not run. */
async function saveReservedMeme(device) {
  const meme = await saveCard(device, 'Waiting for my task');
  await tagSkippedMemes(getContextWithLostTasks(), device.library.userId);
  return { meme, payload: { userId: device.library.userId, memeId: meme.id } };
}

test('a successful auto-tag uses 1', async () => {
  const device = await createDevice();

  const meme = await saveCard(device, 'Monday again', { shouldAutoTag: true });

  expect(meme.tagStatus).toBe('tagged');
  expect(await getUsedCount(device)).toBe(1);
});

test('with 49 used, 20 simultaneous imports tag exactly one', async () => {
  const device = await createDevice();
  await setUsedTagCount(device.library.userId, 49);

  await Promise.all(range(20).map(async (seed) => device.saveBytes(await renderPattern(seed))));
  await device.waitUntilSettled();

  expect(countBy(await listStatuses(device), (status) => status)).toEqual({ tagged: 1, skipped_quota: 19 });
  expect(await getUsedCount(device)).toBe(50);
});

test('the allowance of an oversized batch goes to its newest memes', async () => {
  const device = await createDevice();
  await setUsedTagCount(device.library.userId, 48);
  const paths = range(5).map((seed) => join(device.directory, `${seed}.png`));
  await Promise.all(paths.map(async (path, seed) => writeFile(path, await renderPattern(seed))));

  await queuePickedFiles(device.library, {
    files: await Promise.all(paths.map(toPickedFile)),
    origin: 'gallery',
    collectionId: null,
    autoTagCount: 2,
  });
  await device.waitUntilSettled();

  expect(await listStatuses(device)).toEqual([
    'tagged',
    'tagged',
    'skipped_quota',
    'skipped_quota',
    'skipped_quota',
  ]);
});

test('"Tag skipped" spends the remaining quota on the newest memes', async () => {
  const device = await createDevice();
  await saveCard(device, 'The older one');
  await saveCard(device, 'A much newer meme');
  await setUsedTagCount(device.library.userId, 49);

  await device.platform.server.api.call(tagSkippedEndpoint, null);
  await device.waitUntilSettled();

  expect(await listStatuses(device)).toEqual(['tagged', 'skipped_quota']);
});

test('a repeated task charges once', async () => {
  const device = await createDevice();
  const { payload } = await saveReservedMeme(device);

  await Promise.all(range(3).map(() => getBackendContext().taskQueue.enqueueTask('tagMeme', payload)));
  await device.waitUntilSettled();

  expect(await listStatuses(device)).toEqual(['tagged']);
  expect(await getUsedCount(device)).toBe(1);
});

test('a failed attempt does not count', async () => {
  const device = await createDevice();
  const { meme, payload } = await saveReservedMeme(device);
  await getBackendContext().mediaStore.delete(meme.sendKey);

  await runTagging(getBackendContext(), payload, true);
  await device.waitUntilSettled();

  expect(await listStatuses(device)).toEqual(['failed']);
  expect(await getUsedCount(device)).toBe(0);
});

test('a deletion beats late tagging and refunds its use', async () => {
  const device = await createDevice();
  const { meme, payload } = await saveReservedMeme(device);

  await editMemes(device.library, [meme.id], { type: 'delete' });
  await device.library.sync.runNow();
  await runTagging(getBackendContext(), payload, false);
  await device.waitUntilSettled();

  expect(await device.listMemes()).toEqual([]);
  expect(await getUsedCount(device)).toBe(0);
});

test('Re-tag counts once, also when its request is sent twice', async () => {
  const device = await createDevice();
  const meme = await saveCard(device, 'Monday again', { shouldAutoTag: true });
  device.intercept = (_name, sendRequest) => sendRequest().then(sendRequest);

  await editMemes(device.library, [meme.id], { type: 'retag' });
  await device.waitUntilSettled();

  expect(await getUsedCount(device)).toBe(2);
});

test('Re-tag keeps user tags and does not restore a removed auto tag', async () => {
  const device = await createDevice();
  const meme = await saveCard(device, 'Monday again', { shouldAutoTag: true });
  const wrongLabel = meme.tags[0].label;

  await editMemes(device.library, [meme.id], { type: 'addUserTag', label: 'standup' });
  await editMemes(device.library, [meme.id], { type: 'removeAutoTag', label: wrongLabel });
  await editMemes(device.library, [meme.id], { type: 'retag' });
  await device.waitUntilSettled();

  const [retagged] = await device.listMemes();
  expect(getTagLabels(retagged, 'user')).toEqual(['standup']);
  expect(retagged.tags.map((tag) => tag.label)).not.toContain(wrongLabel);
});

test('after Pro expires, an import above the free limit is skipped', async () => {
  const device = await createDevice();
  await grantPro(device.library.userId, DAY_MS);
  await setClockOffset(2 * DAY_MS);
  await setUsedTagCount(device.library.userId, 200);

  const meme = await saveCard(device, 'Back to free', { shouldAutoTag: true });

  expect(meme.tagStatus).toBe('skipped_quota');
});
