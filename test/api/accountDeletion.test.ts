import { range } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { expect, test } from 'vitest';

import { createCollection } from '@/services/outbox/edits';

import { findUser } from '../../backend/src/models/users';
import { startClosingAccount } from '../../backend/src/services/accounts/closeAccount';
import { callDevTools } from '../../dev/shared/devTools';
import { callRawEndpoint, createDevice, createSignedOutDevice, saveCard } from '../support/api';
import { createAddress, getBackendContext, getContextWithLostTasks } from '../support/backend';
import { renderPattern } from '../support/patternImage';
import { ports } from '../support/testSettings';
import { findDocumentPaths } from '../support/walkDatabase';

const closeWithoutPurge = (device) =>
  startClosingAccount(getContextWithLostTasks(), device.library.userId, null);

test(
  'after a deletion in the middle of an import, the database holds nothing of the user',
  { timeout: 400_000 },
  async () => {
    const address = createAddress();
    const device = await createDevice(address);
    const { userId } = device.library;
    const collectionId = await createCollection(device.library, 'Soon gone');
    await saveCard(device, 'Tagged before the end', { shouldAutoTag: true, collectionId });
    await device.library.flushPendingWork();
    await Promise.all(
      range(15).map(async (seed) =>
        device.saveBytes(await renderPattern(seed, { width: 1500, height: 1500 })),
      ),
    );
    await expect.poll(async () => (await device.listMemes()).length, { interval: 10 }).toBeGreaterThan(1);

    await device.session.deleteAccount();

    await expect
      .poll(() => findDocumentPaths([userId, address]), { timeout: 300_000, interval: 2000 })
      .toEqual([]);
    await expect(getAuth().getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  },
);

test('a signed URL is refused at once, before the purge', async () => {
  const device = await createDevice();
  const url = await device.library.mediaCache.getSignedUrl((await saveCard(device, 'Last look')).mediaKey);

  await closeWithoutPurge(device);

  expect((await fetch(url)).status).toBe(403);
});

test('an old ID token is refused at once, before the purge', async () => {
  const device = await createDevice();
  const idToken = await device.getIdToken();

  await closeWithoutPurge(device);

  expect((await callRawEndpoint('sync.pullChanges', { cursor: 0 }, { idToken })).error.status).toBe(
    'PERMISSION_DENIED',
  );
});

test('an old ID token cannot recreate a purged account', async () => {
  getBackendContext();
  const device = await createDevice();
  const { userId } = device.library;
  const idToken = await device.getIdToken();
  await device.session.deleteAccount();
  await expect.poll(() => findUser(userId)).toBeUndefined();

  const response = await callRawEndpoint('accounts.open', null, { idToken });

  expect(response.error.status).toBe('PERMISSION_DENIED');
});

test('the sweep resumes a purge whose task was lost', async () => {
  const device = await createDevice();
  const { userId } = device.library;
  await closeWithoutPurge(device);

  await callDevTools(ports, 'runSweep');

  await expect.poll(() => findUser(userId)).toBeUndefined();
});

test("the account's other device signs out by itself", async () => {
  const address = createAddress();
  const [phone, tablet] = [await createDevice(address), await createDevice(address)];

  await phone.session.deleteAccount();

  await expect.poll(() => tablet.session.getState().status).toBe('signedOut');
});

test('signing out of a device account purges it', async () => {
  getBackendContext();
  const device = createSignedOutDevice();
  await device.session.signInAsDevice();
  const { userId } = device.library;

  await device.session.discardDeviceAccount();

  await expect.poll(() => findUser(userId)).toBeUndefined();
});

test('an account with an email is not discarded by a device that believes it has none', async () => {
  getBackendContext();
  const device = await createDevice();
  const { userId } = device.library;

  await device.session.discardDeviceAccount();

  expect(await findUser(userId)).toMatchObject({ status: 'active' });
});
