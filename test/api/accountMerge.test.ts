import { getTagLabels } from '@quipstash/core/models/meme';
import { expect, test } from 'vitest';

import { listCollectionSummaries } from '@/services/database/entityRows';
import { createCollection, editMemes } from '@/services/outbox/edits';

import { findUser } from '../../backend/src/models/users';
import { finishClosingAccount, startClosingAccount } from '../../backend/src/services/accounts/closeAccount';
import { callDevTools } from '../../dev/shared/devTools';
import { createNetworkError } from '../../dev/shared/interceptServer';
import { createDevice, createSignedOutDevice, requestSignInCode, saveCard } from '../support/api';
import { createAddress, getContextWithLostTasks } from '../support/backend';
import { renderPattern } from '../support/patternImage';
import { ports } from '../support/testSettings';

async function createDeviceAccount() {
  const device = createSignedOutDevice();
  await device.session.signInAsDevice();
  return device;
}

async function createAccountPair() {
  const address = createAddress();
  return { address, emailDevice: await createDevice(address), device: await createDeviceAccount() };
}

const listMemeIds = async (device) => (await device.listMemes()).map((meme) => meme.id).sort();

test('adding a new email keeps the library and opens it to other devices', async () => {
  const device = await createDeviceAccount();
  const meme = await saveCard(device, 'Saved without an email');
  const address = createAddress();

  await device.session.linkAddress(await requestSignInCode(address));

  expect(await listMemeIds(await createDevice(address))).toEqual([meme.id]);
});

test('a wrong code links nothing', async () => {
  const { address, device } = await createAccountPair();
  const { userId } = device.library;

  await expect(device.session.linkAddress({ address, code: '000000' })).rejects.toThrow('code');
  expect(device.library.userId).toBe(userId);
});

test('a merge moves memes with their media into the existing account', async () => {
  const { address, emailDevice, device } = await createAccountPair();
  const moved = await saveCard(device, 'Moving house');

  await device.session.linkAddress(await requestSignInCode(address));

  await expect.poll(() => listMemeIds(emailDevice)).toEqual([moved.id]);
  const path = await emailDevice.library.mediaCache.getLocalPath((await emailDevice.listMemes())[0].mediaKey);
  expect(await emailDevice.platform.files.getFileSize(path)).toBe(moved.sizeBytes);
});

test('a merge joins collections that have the same name', async () => {
  const { address, emailDevice, device } = await createAccountPair();
  await saveCard(emailDevice, 'Already here', {
    collectionId: await createCollection(emailDevice.library, 'Work'),
  });
  await saveCard(device, 'Moving house', { collectionId: await createCollection(device.library, 'work') });

  await device.session.linkAddress(await requestSignInCode(address));

  await expect
    .poll(() => listCollectionSummaries(device.library.database, device.library.userId))
    .toMatchObject([{ name: 'Work', memeCount: 2 }]);
});

test('an unsent edit follows its meme into the existing account', async () => {
  const { address, emailDevice, device } = await createAccountPair();
  const meme = await saveCard(device, 'Moving house');
  device.intercept = (name, sendRequest) =>
    name === 'sync.pushEdits' ? Promise.reject(createNetworkError(name)) : sendRequest();
  await editMemes(device.library, [meme.id], { type: 'addUserTag', label: 'unsent' });

  await device.session.linkAddress(await requestSignInCode(address));
  device.intercept = (_name, sendRequest) => sendRequest();

  await expect
    .poll(async () => (await emailDevice.listMemes()).flatMap((moved) => getTagLabels(moved, 'user')))
    .toEqual(['unsent']);
});

test('an unsent save survives a merge whose response is lost', async () => {
  const { address, emailDevice, device } = await createAccountPair();
  device.intercept = async (name, sendRequest) => {
    if (name === 'accounts.linkAddress') await sendRequest();
    if (name === 'accounts.linkAddress' || name === 'imports.submit') throw createNetworkError(name);
    return sendRequest();
  };
  const saveId = await device.saveBytes(await renderPattern('unsent'), { shouldAutoTag: false });
  await expect(device.session.linkAddress(await requestSignInCode(address))).rejects.toThrow('network');
  await expect.poll(() => device.session.getState().status).toBe('signedOut');

  device.intercept = (_name, sendRequest) => sendRequest();
  await device.session.signInWithCode(await requestSignInCode(address));

  await expect.poll(() => listMemeIds(emailDevice)).toEqual([saveId]);
});

test('a merge that is cut off resumes without doubling a meme', async () => {
  const { emailDevice, device } = await createAccountPair();
  const sourceId = device.library.userId;
  const memeIds = [
    (await saveCard(device, 'First to move')).id,
    (await saveCard(device, 'And then another one')).id,
  ].sort();
  const context = getContextWithLostTasks();
  const put = (key, ...rest) =>
    key.includes(memeIds[1])
      ? Promise.reject(new Error('Simulated crash'))
      : context.mediaStore.put(key, ...rest);
  await startClosingAccount(context, sourceId, emailDevice.library.userId);
  await expect(
    finishClosingAccount({ ...context, mediaStore: { ...context.mediaStore, put } }, sourceId),
  ).rejects.toThrow('Simulated crash');

  await callDevTools(ports, 'runSweep');

  await expect.poll(() => findUser(sourceId)).toBeUndefined();
  await expect.poll(() => listMemeIds(emailDevice)).toEqual(memeIds);
});
