// Google's own client library, with a loopback server in place of the Play Developer API.
import { text } from 'node:stream/consumers';

import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { PRO_PRODUCT_ID } from '@quipstash/core/models/entitlement';
import { expect, onTestFinished, test } from 'vitest';

import { createGooglePlayVerifier } from '../../../backend/adapters/billing/googlePlayVerifier';
import { startTestServer } from '../../support/startTestServer';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.quipstash/purchases';
const SUBSCRIPTION = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-1' },
  lineItems: [{ productId: PRO_PRODUCT_ID, expiryTime: '2030-01-01T00:00:00.123456789Z' }],
};

async function startGooglePlay(fields = {}, httpStatus = 200) {
  const requests = [];
  const { origin, stopServer } = await startTestServer(async (request, response) => {
    requests.push({ path: request.url, body: await text(request) });
    response.writeHead(httpStatus, { 'Content-Type': 'application/json' });
    response.end(
      JSON.stringify(
        httpStatus === 200
          ? { ...SUBSCRIPTION, ...fields }
          : { error: { code: httpStatus, message: 'Refused' } },
      ),
    );
  });
  onTestFinished(stopServer);
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'test' });
  const client = androidpublisher({ version: 'v3', rootUrl: origin, auth: authClient, retry: false });
  return { ...createGooglePlayVerifier(client, 'app.quipstash'), requests };
}

test('an acknowledged, active subscription yields its account and expiry', async () => {
  const { verifyReceipt } = await startGooglePlay();

  expect(await verifyReceipt('token-1')).toEqual({
    subscriptionId: 'token-1',
    purchaseToken: 'token-1',
    billingAccountId: 'account-1',
    status: 'active',
    expiresAt: Date.UTC(2030, 0) + 123,
  });
});

test.each([
  ['IN_GRACE_PERIOD', 'active'],
  ['CANCELED', 'active'],
  ['PENDING', 'pending'],
  ['PAUSED', 'expired'],
  ['ON_HOLD', 'expired'],
  ['EXPIRED', 'expired'],
  ['PENDING_PURCHASE_CANCELED', 'expired'],
  ['UNSPECIFIED', 'expired'],
])('state %s is %s', async (state, expectedStatus) => {
  const { verifyReceipt } = await startGooglePlay({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect((await verifyReceipt('token-1')).status).toBe(expectedStatus);
});

test('a replaced subscription is expired', async () => {
  const { verifyReceipt } = await startGooglePlay({
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    canceledStateContext: { replacementCancellation: {} },
  });

  expect((await verifyReceipt('token-1')).status).toBe('expired');
});

test('a new purchase is acknowledged only on request', async () => {
  const { verifyReceipt, requests } = await startGooglePlay({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  });

  const subscription = await verifyReceipt('token-1');
  expect(requests).toHaveLength(1);
  await subscription.acknowledgePurchase();

  expect(requests[1].path).toBe(
    `${PURCHASES_PATH}/subscriptions/${PRO_PRODUCT_ID}/tokens/token-1:acknowledge`,
  );
});

test('a resubscription in the Play Store stays with its previous account', async () => {
  const { verifyReceipt, requests } = await startGooglePlay({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-0' },
    },
  });

  const subscription = await verifyReceipt('token-1');
  await subscription.acknowledgePurchase();

  expect(subscription.billingAccountId).toBe('account-0');
  expect(JSON.parse(requests[1].body)).toEqual({ externalAccountIds: { obfuscatedAccountId: 'account-0' } });
});

test('a subscription to another product is invalid', async () => {
  const { verifyReceipt } = await startGooglePlay({ lineItems: [{ productId: 'other' }] });

  expect(await verifyReceipt('token-1')).toBeNull();
});

test.each([400, 404, 410])('HTTP status %i means an invalid token', async (httpStatus) => {
  const { verifyReceipt } = await startGooglePlay({}, httpStatus);

  expect(await verifyReceipt('forged')).toBeNull();
});

test.each([401, 503])('HTTP status %i rejects, so that the caller retries', async (httpStatus) => {
  const { verifyReceipt } = await startGooglePlay({}, httpStatus);

  await expect(verifyReceipt('token-1')).rejects.toMatchObject({ status: httpStatus });
});

test('a token stays one path segment', async () => {
  const { verifyReceipt, requests } = await startGooglePlay();

  await verifyReceipt('..');
  await verifyReceipt('a/../b?c');

  expect(requests.map(({ path }) => path)).toEqual([
    `${PURCHASES_PATH}/subscriptionsv2/tokens/a%2F..%2Fb%3Fc`,
  ]);
});
