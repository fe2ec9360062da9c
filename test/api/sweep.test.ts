import { randomBytes } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@quipstash/core/clock';
import { UPLOAD_PART_BYTES } from '@quipstash/core/limits';
import { getUserMediaPrefix } from '@quipstash/core/mediaKeys';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';

import { getProperty } from '@/services/database/properties';
import { editMemes } from '@/services/outbox/edits';

import { callDevTools } from '../../dev/shared/devTools';
import { createDevice, saveCard, setClockOffset } from '../support/api';
import { createAddress, getBackendContext } from '../support/backend';
import { importWithKilledWorker } from '../support/killedWorker';
import { renderPattern } from '../support/patternImage';
import { ports } from '../support/testSettings';

async function runSweepAfter(offsetMs) {
  await setClockOffset(offsetMs);
  await callDevTools(ports, 'runSweep');
}

async function listMediaKeys(device) {
  getBackendContext();
  const references = await getFirestore()
    .collection(getUserMediaPrefix(device.library.userId))
    .listDocuments();
  return references.map((reference) => reference.path);
}

test('the sweep removes the media of a deleted meme and of no other', async () => {
  const device = await createDevice();
  const deleted = await saveCard(device, 'Delete me');
  const kept = await saveCard(device, 'But please keep this one');
  await editMemes(device.library, [deleted.id], { type: 'delete' });
  await device.library.sync.runNow();

  await runSweepAfter(0);

  await expect
    .poll(async () => (await listMediaKeys(device)).sort())
    .toEqual([kept.mediaKey, kept.thumbKey].sort());
});

test('a device that was away during the sweep still receives the deletion', async () => {
  const address = createAddress();
  const phone = await createDevice(address);
  const meme = await saveCard(phone, 'Delete me');
  const tablet = await createDevice(address);
  tablet.setNetworkState({ isOnline: false });
  await editMemes(phone.library, [meme.id], { type: 'delete' });
  await phone.library.sync.runNow();
  await runSweepAfter(60 * DAY_MS);

  tablet.setNetworkState({ isOnline: true });

  await expect.poll(() => tablet.listMemes()).toEqual([]);
});

test('the sweep clears the parts of an abandoned upload', async () => {
  const device = await createDevice();
  device.intercept = (name, sendRequest) =>
    name === 'media.PUT'
      ? sendRequest().finally(() => device.setNetworkState({ isOnline: false }))
      : sendRequest();
  await device.saveBytes(randomBytes(UPLOAD_PART_BYTES + 1));
  await expect.poll(() => device.platform.network.getState().isOnline).toBe(false);
  expect(await listMediaKeys(device)).toHaveLength(1);

  await runSweepAfter(DAY_MS);

  expect(await listMediaKeys(device)).toEqual([]);
});

test('tagging that has stalled for six hours fails and is refunded', async () => {
  const device = await createDevice();
  await importWithKilledWorker(device.library.userId, await renderPattern('stalled'), 'enqueueingTagging');

  await runSweepAfter(7 * HOUR_MS);
  await device.waitUntilSettled();

  expect(await device.listMemes()).toMatchObject([{ tagStatus: 'failed' }]);
  expect((await getProperty(device.library.database, 'user')).tagQuota.used).toBe(0);
});
