import { afterEach, expect, test, vi } from 'vitest';

import { createStoreReceiptVerifiers } from '../../../backend/adapters/billing/storeReceiptVerifiers';
import { createKeyPair, createSigningChain, encodeSegment } from './signingChain';

const appStore = {
  bundleId: 'app.quipstash',
  appAppleId: 1234,
  issuerId: 'issuer-id',
  keyId: 'key-id',
  privateKey: createKeyPair().privateKey,
  rootCertificates: [createSigningChain().rootCertificate],
};

function createVerifiers(settings) {
  vi.stubEnv('STORE_SETTINGS', JSON.stringify(settings));
  return createStoreReceiptVerifiers();
}

afterEach(() => vi.unstubAllEnvs());

test('empty settings give no verifier', () => {
  expect(createVerifiers({})).toEqual({});
});

test('one store can be configured without the other', () => {
  expect(createVerifiers({ googlePlay: { packageName: 'app.quipstash' } })).toEqual({
    android: { verifyReceipt: expect.any(Function) },
  });
});

test('an error names the missing field', () => {
  expect(() => createVerifiers({ appStore: { ...appStore, keyId: undefined } })).toThrow(
    /STORE_SETTINGS.*appStore\.keyId/s,
  );
});

test.each(['Xcode', 'LocalTesting'])(
  'the production verifier refuses an unsigned %s transaction',
  async (environment) => {
    const payload = { bundleId: appStore.bundleId, environment, originalTransactionId: '1' };
    const receipt = `${encodeSegment({ alg: 'none' })}.${encodeSegment(payload)}.`;

    expect(await createVerifiers({ appStore }).ios.verifyReceipt(receipt)).toBeNull();
  },
);
