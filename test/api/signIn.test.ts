import { randomInt, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { MINUTE_MS } from '@quipstash/core/clock';
import { range } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';

import { openAccount } from '../../backend/src/services/accounts/signIn';
import { sendSignInCode } from '../../backend/src/services/accounts/signInCodes';
import {
  callRawEndpoint,
  createDevice,
  createSignedOutDevice,
  requestSignInCode,
  saveCard,
  setClockOffset,
} from '../support/api';
import { createAddress, getBackendContext, readSignInCode } from '../support/backend';

const verifyCode = (attempt) => callRawEndpoint('accounts.verifyCode', attempt);
const toWrongCode = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

test('an address and a code are accepted as people type them', async () => {
  const address = createAddress();
  await callRawEndpoint('accounts.requestCode', { address: ` ${address.toUpperCase()} ` });
  const code = await readSignInCode(address);

  const response = await verifyCode({ address: `${address} `, code: `${code.slice(0, 3)} ${code.slice(3)}` });

  expect(response.result).toHaveProperty('customToken');
});

test('a second sign-in with the same address opens the same account', async () => {
  const address = createAddress();
  const [phone, tablet] = [createSignedOutDevice(), createSignedOutDevice()];

  await phone.session.signInWithCode(await requestSignInCode(address));
  await tablet.session.signInWithCode(await requestSignInCode(address));

  expect(tablet.library.userId).toBe(phone.library.userId);
});

test('an Auth user who claims an address without a code does not receive its sign-in', async () => {
  getBackendContext();
  const address = createAddress();
  const impostor = await getAuth().createUser({ email: address, password: randomUUID() });
  const device = createSignedOutDevice();

  await device.session.signInWithCode(await requestSignInCode(address));

  expect(device.library.userId).not.toBe(impostor.uid);
});

test('a phone number receives its code through the SMS sender', async () => {
  const attempt = await requestSignInCode(`+447700900${randomInt(100, 999)}`);

  expect((await verifyCode(attempt)).result).toHaveProperty('customToken');
});

test('a phone number is refused when there is no SMS sender', async () => {
  const context = { ...getBackendContext(), smsSender: null };

  await expect(sendSignInCode(context, '+447700900001', randomUUID())).rejects.toThrow(
    'Use an email address',
  );
});

test('a code is single-use, also when it is sent twice at once', async () => {
  const attempt = await requestSignInCode(createAddress());

  const responses = await Promise.all([verifyCode(attempt), verifyCode(attempt), verifyCode(attempt)]);

  expect(responses.filter((response) => response.result)).toHaveLength(1);
});

test('a code expires after 10 minutes', async () => {
  const attempt = await requestSignInCode(createAddress());

  await setClockOffset(10 * MINUTE_MS);

  expect((await verifyCode(attempt)).error.message).toBe('That code has expired. Ask for a new one.');
});

test('only 5 of 20 simultaneous guesses are checked, and the right code is then refused', async () => {
  const { address, code } = await requestSignInCode(createAddress());

  const responses = await Promise.all(range(20).map(() => verifyCode({ address, code: toWrongCode(code) })));

  expect(responses.filter(({ error }) => error.message.includes("isn't right"))).toHaveLength(5);
  expect((await verifyCode({ address, code })).error.message).toContain('Too many wrong codes');
});

test('neither the code nor the address is stored in clear', async () => {
  getBackendContext();
  const { address, code } = await requestSignInCode(createAddress());

  const { docs } = await getFirestore().collection('signInCodes').get();

  const storedValues = docs.flatMap((snapshot) =>
    [snapshot.id, ...Object.values(snapshot.data())].map(String),
  );
  expect(storedValues.length).toBeGreaterThan(0);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(address);
});

test('one address receives at most 6 codes an hour', async () => {
  const address = createAddress();

  const responses = await Promise.all(
    range(8).map(() => callRawEndpoint('accounts.requestCode', { address })),
  );

  expect(responses.filter(({ error }) => error?.status === 'RESOURCE_EXHAUSTED')).toHaveLength(2);
});

test('one caller requests at most 60 codes an hour, whatever it prepends to X-Forwarded-For', async () => {
  const callerName = randomUUID();
  for (let count = 0; count < 60; count++)
    await sendSignInCode(getBackendContext(), createAddress(), callerName);

  const response = await callRawEndpoint(
    'accounts.requestCode',
    { address: createAddress() },
    { callerName: `other, ${callerName}` },
  );

  expect(response.error.status).toBe('RESOURCE_EXHAUSTED');
});

test('one caller opens at most 30 device accounts an hour', async () => {
  const context = getBackendContext();
  const callerName = randomUUID();
  const openDeviceAccount = async () =>
    openAccount(context, (await getAuth().createUser({})).uid, callerName);
  for (let count = 0; count < 30; count++) await openDeviceAccount();

  await expect(openDeviceAccount()).rejects.toThrow('Too many tries');
});

test('signing out leaves no file on the device', async () => {
  const device = await createDevice();
  const meme = await saveCard(device, 'Private joke');
  await device.library.mediaCache.getLocalPath(meme.mediaKey);
  await device.library.flushPendingWork();

  await device.session.signOut();

  const entries = readdirSync(device.directory, { recursive: true, withFileTypes: true });
  expect(entries.filter((entry) => entry.isFile()).map((entry) => entry.name)).toEqual([]);
});
