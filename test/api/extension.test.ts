import { randomUUID } from 'node:crypto';

import {
  createPairingCodeEndpoint,
  listBrowsersEndpoint,
  PAIRING_CODE_TTL_MS,
  revokeBrowserEndpoint,
} from '@quipstash/core/api/extension';
import { MAX_VIDEO_BYTES } from '@quipstash/core/limits';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { getUserReference } from '../../backend/src/models/references';
import { createScopedToken, verifyScopedToken } from '../../backend/src/services/accounts/scopedTokens';
import { pairBrowser } from '../../backend/src/services/extension/pairing';
import { renderCaptionCard } from '../../dev/node/captionCard';
import { callRawEndpoint, createDevice, saveCard, setClockOffset } from '../support/api';
import { getBackendContext } from '../support/backend';

const context = getBackendContext();
const label = 'Chrome on Mac';
const PAGE_URL = 'https://example.com/thread';

const createCode = async ({ platform }) =>
  (await platform.server.api.call(createPairingCodeEndpoint, null)).code;
const listBrowsers = async ({ platform }) =>
  (await platform.server.api.call(listBrowsersEndpoint, null)).browsers;
const revokeBrowser = ({ platform }, { id }) => platform.server.api.call(revokeBrowserEndpoint, { id });
const submitCode = (code, options?) => callRawEndpoint('extension.pair', { code, label }, options);
const getSaveState = (token, saveId) => callRawEndpoint('extension.getSaveState', { token, saveId });

function submitSave(token, fields = {}) {
  return callRawEndpoint('extension.submitSave', {
    token,
    save: { id: randomUUID(), url: PAGE_URL, sizeBytes: 1, ...fields },
  });
}

async function createPairedDevice() {
  const device = await createDevice();
  return { device, token: (await submitCode(await createCode(device))).result.token };
}

/** Returns the save's final state. */
async function uploadBytes(token, bytes) {
  const fields = { id: randomUUID(), sizeBytes: bytes.length };
  const [part] = (await submitSave(token, fields)).result.missingParts;
  await fetch(part.url, { method: 'PUT', body: new Blob([bytes], { type: 'application/octet-stream' }) });
  await submitSave(token, fields);
  await expect.poll(async () => (await getSaveState(token, fields.id)).result.status).not.toBe('processing');
  return (await getSaveState(token, fields.id)).result;
}

describe('pairing', () => {
  test('a paired browser is listed for its user only', async () => {
    const { device } = await createPairedDevice();

    expect(await listBrowsers(device)).toEqual([
      { id: expect.any(String), label, createdAt: expect.any(Number) },
    ]);
    expect(await listBrowsers(await createDevice())).toEqual([]);
  });

  test('a code is accepted in lower case, with separators and with look-alike letters', async () => {
    const code = await createCode(await createDevice());
    const typedCode = ` ${code.slice(0, 4)} – ${code.slice(4)}\n`
      .toLowerCase()
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');

    expect((await submitCode(typedCode)).result).toEqual({ token: expect.any(String) });
  });

  test('a code works once, also for concurrent requests', async () => {
    const device = await createDevice();
    const code = await createCode(device);

    await Promise.allSettled(range(4).map(() => pairBrowser(context, { code, label }, randomUUID())));

    expect(await listBrowsers(device)).toHaveLength(1);
    expect((await submitCode(code)).error.message).toBe('That code is wrong, used or expired');
  });

  test('a code expires', async () => {
    const code = await createCode(await createDevice());

    await setClockOffset(PAIRING_CODE_TTL_MS);

    expect((await submitCode(code)).error.status).toBe('INVALID_ARGUMENT');
  });

  test('a new code replaces the previous one', async () => {
    const device = await createDevice();
    const firstCode = await createCode(device);

    await createCode(device);

    expect((await submitCode(firstCode)).error.status).toBe('INVALID_ARGUMENT');
  });

  test('after 20 wrong codes a caller is refused even the right one', async () => {
    const code = await createCode(await createDevice());
    const options = { callerName: randomUUID() };

    for (const index of range(20)) await submitCode(String(index).padStart(8, '0'), options);

    expect((await submitCode(code, options)).error.status).toBe('RESOURCE_EXHAUSTED');
  });

  test('neither a code nor a token is stored in plain text', async () => {
    const { device, token } = await createPairedDevice();
    const code = await createCode(device);

    const collections = await getUserReference(device.library.userId).listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    const storedJson = JSON.stringify(
      snapshots.flatMap(({ docs }) => docs.map((document) => document.data())),
    );

    expect(storedJson).toMatch(/codeHash.*tokenHash/);
    expect(storedJson).not.toContain(code);
    expect(storedJson).not.toContain(token.split('.')[1]);
  });
});

describe('saving', () => {
  test('an upload becomes a meme with its page as the source', async () => {
    const { device, token } = await createPairedDevice();

    expect(await uploadBytes(token, await renderCaptionCard('From the desktop'))).toEqual({
      status: 'saved',
    });

    await device.waitUntilSettled();
    expect(await device.listMemes()).toMatchObject([{ sourceUrl: PAGE_URL, tagStatus: 'tagged' }]);
  });

  test("a failed save reports the job's error", async () => {
    const { device, token } = await createPairedDevice();

    const state = await uploadBytes(token, Buffer.from('not a picture'));

    await device.waitUntilSettled();
    const [pendingSave] = await device.listPendingSaves();
    expect(state).toEqual({ status: 'failed', ...pendingSave.state.failure });
  });

  test('a file over the limit is refused before its upload', async () => {
    const { token } = await createPairedDevice();

    expect((await submitSave(token, { sizeBytes: MAX_VIDEO_BYTES + 1 })).error.message).toBe('Too large');
  });
});

describe('the token', () => {
  test('is refused after revocation', async () => {
    const { device, token } = await createPairedDevice();

    await revokeBrowser(device, (await listBrowsers(device))[0]);

    expect((await submitSave(token)).error.status).toBe('UNAUTHENTICATED');
  });

  test('is refused as soon as its account is deleted', async () => {
    const { device, token } = await createPairedDevice();

    await device.session.deleteAccount();

    expect((await submitSave(token)).error.status).toBe('UNAUTHENTICATED');
  });

  test('cannot be revoked by another user', async () => {
    const { device, token } = await createPairedDevice();

    await revokeBrowser(await createDevice(), (await listBrowsers(device))[0]);

    expect((await submitSave(token)).result.missingParts).toHaveLength(1);
  });

  test("is refused with another user's id", async () => {
    const [{ token }, { device: otherUser }] = await Promise.all([
      createPairedDevice(),
      createPairedDevice(),
    ]);

    const { error } = await submitSave(`${otherUser.library.userId}.${token.split('.')[1]}`);

    expect(error.status).toBe('UNAUTHENTICATED');
  });

  test.each(['', '.', 'a/b.c', '__id__.secret'])('is refused when it is %j', async (token) => {
    expect((await submitSave(token)).error.status).toBe('UNAUTHENTICATED');
  });

  test('is not interchangeable with a keyboard token', async () => {
    const { device, token } = await createPairedDevice();
    const keyboard = await createScopedToken(context, device.library.userId, { scope: 'keyboard', label });

    await expect(verifyScopedToken(token, 'keyboard')).rejects.toMatchObject({ code: 'unauthenticated' });
    expect((await submitSave(keyboard.token)).error.status).toBe('UNAUTHENTICATED');
  });

  test('does not work as an ID token', async () => {
    const { token } = await createPairedDevice();

    const { error } = await callRawEndpoint(listBrowsersEndpoint.name, null, { idToken: token });

    expect(error.status).toBe('UNAUTHENTICATED');
  });

  test("cannot read the state of the phone's saves", async () => {
    const { device, token } = await createPairedDevice();
    const meme = await saveCard(device, 'From the phone');

    expect((await getSaveState(token, meme.id)).error.status).toBe('NOT_FOUND');
  });
});
