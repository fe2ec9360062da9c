// Apple's own library, with a generated certificate chain and a loopback server in place of the App Store.
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { PRO_PRODUCT_ID } from '@quipstash/core/models/entitlement';
import { expect, onTestFinished, test } from 'vitest';

import { createAppStoreVerifier } from '../../../backend/adapters/billing/appStoreVerifier';
import { startTestServer } from '../../support/startTestServer';
import { createKeyPair, createSigningChain, encodeSegment } from './signingChain';

const BUNDLE_ID = 'app.quipstash';
const APP_APPLE_ID = 1234;
const ACCOUNT_ID = '7d0f6a52-5b0e-4c4b-9d55-0a6f3c1e2b7a';
const TRANSACTION = {
  originalTransactionId: '1000',
  bundleId: BUNDLE_ID,
  productId: PRO_PRODUCT_ID,
  environment: Environment.PRODUCTION,
  appAccountToken: ACCOUNT_ID,
  expiresDate: Date.UTC(2030, 0),
};

const { rootCertificate, signPayload } = createSigningChain();
const signTransaction = (fields = {}) => signPayload({ ...TRANSACTION, ...fields });

function createClient(origin, environment) {
  class LoopbackApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(`${origin}/${environment}${path}`, { method, body, headers });
    }
  }
  const roots = [Buffer.from(rootCertificate, 'base64')];
  return {
    dataVerifier: new SignedDataVerifier(roots, false, environment, BUNDLE_ID, APP_APPLE_ID),
    api: new LoopbackApiClient(createKeyPair().privateKey, 'key-id', 'issuer-id', BUNDLE_ID, environment),
  };
}

/** The store reports `status` and a latest transaction with `latestFields`. */
async function startAppStore({
  status = Status.ACTIVE,
  latestFields = {},
  renewalFields = {},
  httpStatus = 200,
} = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: TRANSACTION.originalTransactionId,
    signedTransactionInfo: signTransaction(latestFields),
    signedRenewalInfo: signPayload({ environment: Environment.PRODUCTION, ...renewalFields }),
  };
  const requestPaths = [];
  const { origin, stopServer } = await startTestServer((request, response) => {
    requestPaths.push(request.url);
    response.writeHead(httpStatus).end(JSON.stringify({ data: [{ lastTransactions: [lastTransaction] }] }));
  });
  onTestFinished(stopServer);
  const clients = [Environment.PRODUCTION, Environment.SANDBOX].map((environment) =>
    createClient(origin, environment),
  );
  return { ...createAppStoreVerifier(clients), requestPaths };
}

test('a first transaction yields the state of the latest renewal', async () => {
  const { verifyReceipt } = await startAppStore({ latestFields: { expiresDate: Date.UTC(2031, 0) } });

  expect(await verifyReceipt(signTransaction())).toMatchObject({
    subscriptionId: 'Production:1000',
    billingAccountId: ACCOUNT_ID,
    status: 'active',
    expiresAt: Date.UTC(2031, 0),
  });
});

test('the returned purchase token verifies at the next check', async () => {
  const { verifyReceipt } = await startAppStore();

  const subscription = await verifyReceipt(signTransaction());

  expect(await verifyReceipt(subscription.purchaseToken)).toEqual(subscription);
});

test.each([
  ['EXPIRED', 'expired'],
  ['BILLING_RETRY', 'expired'],
  ['REVOKED', 'refunded'],
])('a validly signed transaction whose store status is %s is %s', async (statusName, expectedStatus) => {
  const { verifyReceipt } = await startAppStore({ status: Status[statusName] });

  expect((await verifyReceipt(signTransaction())).status).toBe(expectedStatus);
});

test('a grace period is active until its own end', async () => {
  const gracePeriodExpiresDate = Date.UTC(2030, 0, 17);
  const { verifyReceipt } = await startAppStore({
    status: Status.BILLING_GRACE_PERIOD,
    renewalFields: { gracePeriodExpiresDate },
  });

  expect(await verifyReceipt(signTransaction())).toMatchObject({
    status: 'active',
    expiresAt: gracePeriodExpiresDate,
  });
});

test('a sandbox transaction is checked with the sandbox server', async () => {
  const fields = { environment: Environment.SANDBOX };
  const { verifyReceipt, requestPaths } = await startAppStore({ latestFields: fields });

  expect((await verifyReceipt(signTransaction(fields))).subscriptionId).toBe('Sandbox:1000');
  expect(requestPaths).toEqual(['/Sandbox/inApps/v1/subscriptions/1000']);
});

test.each([
  ['text that is no JWS', 'not-a-receipt'],
  ['a transaction signed under another root', createSigningChain().signPayload(TRANSACTION)],
  [
    'an edited payload',
    signTransaction({ originalTransactionId: '7' }).split('.').with(1, encodeSegment(TRANSACTION)).join('.'),
  ],
  ['an unsigned transaction', `${encodeSegment({ alg: 'none' })}.${encodeSegment(TRANSACTION)}.`],
  ["another app's transaction", signTransaction({ bundleId: 'app.other' })],
  ['a transaction of the Xcode environment', signTransaction({ environment: Environment.XCODE })],
])('%s is invalid', async (_, receipt) => {
  const { verifyReceipt, requestPaths } = await startAppStore();

  expect(await verifyReceipt(receipt)).toBeNull();
  expect(requestPaths).toEqual([]);
});

test('a subscription to another product is invalid', async () => {
  const { verifyReceipt } = await startAppStore({ latestFields: { productId: 'other' } });

  expect(await verifyReceipt(signTransaction())).toBeNull();
});

test('a store outage rejects, so that the caller retries', async () => {
  const { verifyReceipt } = await startAppStore({ httpStatus: 500 });

  await expect(verifyReceipt(signTransaction())).rejects.toMatchObject({ httpStatusCode: 500 });
});
