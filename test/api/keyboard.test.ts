import { getKeyboardAccessEndpoint } from '@quipstash/core/api/keyboard';
import { getMediaFileName } from '@quipstash/core/mediaKeys';
import { expect, test } from 'vitest';

import { readKeyboardAccess } from '@/services/keyboard/keyboardAccess';
import { KEYBOARD_DIRECTORY, PACK_DIRECTORY, PACK_MEDIA_DIRECTORY } from '@/services/keyboard/packPaths';

import { commitChanges } from '../../backend/src/models/changeSet';
import { createScopedToken } from '../../backend/src/services/accounts/scopedTokens';
import { getFunctionsUrl } from '../../dev/shared/addresses';
import { callRawEndpoint, createDevice, saveCard } from '../support/api';
import { getBackendContext } from '../support/backend';
import { ports } from '../support/testSettings';

async function fillPack(device) {
  await device.library.keyboard.runNow();
  await device.library.keyboard.downloads.runNow();
  return readKeyboardAccess(device.platform.files);
}

async function createDeviceWithAccess() {
  const device = await createDevice();
  return { device, ...(await fillPack(device)) };
}

const signUrl = (token, fileName = 'any.png') => callRawEndpoint('keyboard.signUrl', { token, fileName });

test('the pack receives the sendable file of a saved meme', async () => {
  const device = await createDevice();
  const meme = await saveCard(device, 'Ready to send');

  await fillPack(device);

  const path = `${PACK_MEDIA_DIRECTORY}/${getMediaFileName(meme.sendKey)}`;
  expect(await device.platform.files.getFileSize(path)).toBe(meme.sendSizeBytes);
});

test('the access file lets a keyboard fetch its owner’s media without a Firebase session', async () => {
  const { device, apiUrl, token } = await createDeviceWithAccess();
  const meme = await saveCard(device, 'Fetched by the keyboard');

  const { result } = await signUrl(token, getMediaFileName(meme.sendKey));

  expect(apiUrl).toBe(`${getFunctionsUrl(ports)}/api`);
  expect((await (await fetch(result.url)).arrayBuffer()).byteLength).toBe(meme.sendSizeBytes);
});

test('a token does not reach another user’s media', async () => {
  const { token } = await createDeviceWithAccess();
  const otherMeme = await saveCard(await createDevice(), 'Someone else’s meme');

  const { result } = await signUrl(token, getMediaFileName(otherMeme.sendKey));

  expect((await fetch(result.url)).status).toBe(404);
});

test('a file name with a path is refused', async () => {
  const { token } = await createDeviceWithAccess();

  expect((await signUrl(token, '../../other/media/a.png')).error.status).toBe('INVALID_ARGUMENT');
});

test('a keyboard token is not accepted as a session', async () => {
  const { token } = await createDeviceWithAccess();

  const { error } = await callRawEndpoint('keyboard.getAccess', { currentToken: token }, { idToken: token });

  expect(error.status).toBe('UNAUTHENTICATED');
});

test('a browser extension’s token signs no URL', async () => {
  const { library } = await createDevice();
  const { token } = await createScopedToken(getBackendContext(), library.userId, {
    scope: 'extension',
    label: 'Browser',
  });

  expect((await signUrl(token)).error.status).toBe('UNAUTHENTICATED');
});

test('the token of an account that is closing is refused', async () => {
  const { device, token } = await createDeviceWithAccess();
  device.library.stopTasks();
  getBackendContext();

  await commitChanges(device.library.userId, (changes) => changes.updateUser({ status: 'closing' }));

  expect((await signUrl(token)).error.status).toBe('UNAUTHENTICATED');
});

test('a restart keeps a valid token', async () => {
  const { device, token } = await createDeviceWithAccess();

  await device.restart();

  expect((await fillPack(device)).token).toBe(token);
});

test('a restart replaces a revoked token', async () => {
  const { device, token } = await createDeviceWithAccess();
  await callRawEndpoint('keyboard.revokeToken', { token });

  await device.restart();

  expect(await signUrl((await fillPack(device)).token)).toHaveProperty('result.url');
});

test('another user’s token is never confirmed as the caller’s', async () => {
  const { token } = await createDeviceWithAccess();
  const { platform } = await createDevice();

  const access = await platform.server.api.call(getKeyboardAccessEndpoint, { currentToken: token });

  expect(access.token).not.toBe(token);
});

test('signing out revokes the token', async () => {
  const { device, token } = await createDeviceWithAccess();

  await device.session.signOut();

  await expect.poll(async () => (await signUrl(token)).error?.status).toBe('UNAUTHENTICATED');
});

test('signing out while offline wipes the pack and the keyboard’s own files', async () => {
  const { device } = await createDeviceWithAccess();
  const { files } = device.platform;
  await files.writeFile(`${KEYBOARD_DIRECTORY}/recents.txt`, 'an id');
  device.setNetworkState({ isOnline: false });

  await device.session.signOut();

  expect(await files.listNames(PACK_DIRECTORY)).toEqual([]);
  expect(await files.listNames(KEYBOARD_DIRECTORY)).toEqual([]);
});
