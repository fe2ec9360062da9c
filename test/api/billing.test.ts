import { requestCodeEndpoint } from '@quipstash/core/api/accounts';
import { preparePurchaseEndpoint, verifyPurchaseEndpoint } from '@quipstash/core/api/billing';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quipstash/core/clock';
import { PRO_PRODUCT_ID } from '@quipstash/core/models/entitlement';
import { isProActive } from '@quipstash/core/quota';
import { describe, expect, test } from 'vitest';

import { commitChanges } from '../../backend/src/models/changeSet';
import { listEntitlements } from '../../backend/src/models/entitlements';
import { listBindingKeys } from '../../backend/src/models/purchaseBindings';
import { findUser } from '../../backend/src/models/users';
import { preparePurchase, verifyPurchase } from '../../backend/src/services/billing/purchases';
import { refreshEntitlements } from '../../backend/src/services/billing/refreshEntitlements';
import { FAKE_PERIOD_MS } from '../../dev/backend/fakeStore';
import { callDevTools } from '../../dev/shared/devTools';
import { callRawEndpoint, createDevice, createSignedOutDevice, setClockOffset } from '../support/api';
import { createAddress, getBackendContext, readSignInCode } from '../support/backend';
import { ports } from '../support/testSettings';
import { findDocumentPaths } from '../support/walkDatabase';

const context = getBackendContext();
const platform = 'ios';

const readUser = (device) => findUser(device.library.userId);
const hasPro = async (device) => isProActive(await readUser(device), context.clock.now());
const setStoreState = (purchaseToken, state) =>
  callDevTools(ports, 'setFakePurchaseState', purchaseToken, state);

/** Pays in the store without telling the server. Returns the purchase token. */
async function payInStore(device, state = 'renewing') {
  return callDevTools(ports, 'createFakePurchase', (await readUser(device)).billingAccountId, state);
}

async function submitReceipt(device, purchaseToken) {
  return (await device.platform.server.api.call(verifyPurchaseEndpoint, { platform, purchaseToken })).status;
}

async function createSubscriber() {
  const device = await createDevice();
  const purchaseToken = await payInStore(device);
  await submitReceipt(device, purchaseToken);
  return { device, purchaseToken };
}

async function runSweepAfter(offsetMs) {
  await setClockOffset(offsetMs);
  await callDevTools(ports, 'runSweep');
}

/** A context whose store answers for `purchaseToken` with the result of `editSubscription`. */
function overrideStore(purchaseToken, editSubscription) {
  async function verifyReceipt(token) {
    const subscription = await context.receiptVerifiers.ios.verifyReceipt(token);
    return token === purchaseToken ? editSubscription(subscription) : subscription;
  }
  return { ...context, receiptVerifiers: { ios: { verifyReceipt } } };
}

describe('verification', () => {
  test('a paid receipt writes the entitlement and the plan', async () => {
    const { device, purchaseToken } = await createSubscriber();
    const { userId } = device.library;

    expect(await hasPro(device)).toBe(true);
    expect(await listEntitlements(userId)).toMatchObject([
      { userId, platform, productId: PRO_PRODUCT_ID, purchaseToken, status: 'active' },
    ]);
  });

  test('a receipt needs a signed-in caller', async () => {
    const { error } = await callRawEndpoint(verifyPurchaseEndpoint.name, {
      platform,
      purchaseToken: 'token',
    });

    expect(error.status).toBe('UNAUTHENTICATED');
  });

  test('a forged receipt grants nothing', async () => {
    const device = await createDevice();

    await expect(submitReceipt(device, 'forged')).rejects.toThrow("wasn't confirmed by the App Store");
    expect(await hasPro(device)).toBe(false);
  });

  test('a replayed receipt adds no time and no entitlement', async () => {
    const { device, purchaseToken } = await createSubscriber();
    const { id, proExpiresAt } = await readUser(device);
    await setClockOffset(10 * DAY_MS);

    await Promise.all([submitReceipt(device, purchaseToken), submitReceipt(device, purchaseToken)]);

    expect((await readUser(device)).proExpiresAt).toBe(proExpiresAt);
    expect(await listEntitlements(id)).toHaveLength(1);
  });

  test('an expired receipt grants nothing', async () => {
    const device = await createDevice();
    const purchaseToken = await payInStore(device, 'cancelled');
    await setClockOffset(FAKE_PERIOD_MS + MINUTE_MS);

    expect(await submitReceipt(device, purchaseToken)).toBe('expired');
    expect(await hasPro(device)).toBe(false);
  });

  test.each(['refunded', 'pending'])('a %s receipt grants nothing', async (state) => {
    const device = await createDevice();

    expect(await submitReceipt(device, await payInStore(device, state))).toBe(state);
    expect(await hasPro(device)).toBe(false);
  });

  test('a refunded receipt leaves the Pro of another subscription', async () => {
    const { device } = await createSubscriber();

    await submitReceipt(device, await payInStore(device, 'refunded'));

    expect(await hasPro(device)).toBe(true);
  });

  test('a purchase is acknowledged after Pro is granted', async () => {
    const device = await createDevice();
    const purchaseToken = await payInStore(device);
    const plansAtAcknowledgement = [];
    const acknowledgePurchase = async () => plansAtAcknowledgement.push((await readUser(device)).plan);
    const storeContext = overrideStore(purchaseToken, (subscription) => ({
      ...subscription,
      acknowledgePurchase,
    }));

    await verifyPurchase(storeContext, device.library.userId, { platform, purchaseToken });

    expect(plansAtAcknowledgement).toEqual(['pro']);
  });

  test('a Pro user is stopped before paying twice', async () => {
    const { device } = await createSubscriber();

    await expect(
      device.platform.server.api.call(preparePurchaseEndpoint, { platform: 'android' }),
    ).rejects.toThrow('You already have Pro');
  });

  test('without store credentials, a purchase is refused before and after payment', async () => {
    const device = await createDevice();
    const user = await readUser(device);
    const receipt = { platform, purchaseToken: await payInStore(device) };
    const unconfiguredContext = { ...context, receiptVerifiers: {} };
    const expectedMessage = "Pro isn't available through the App Store yet";

    expect(() => preparePurchase(unconfiguredContext, user, platform)).toThrow(expectedMessage);
    await expect(verifyPurchase(unconfiguredContext, user.id, receipt)).rejects.toThrow(expectedMessage);
    expect(await hasPro(device)).toBe(false);
  });
});

describe('ownership', () => {
  test("another user's receipt grants nothing, even before its buyer submits it", async () => {
    const [buyer, otherUser] = await Promise.all([createDevice(), createDevice()]);
    const purchaseToken = await payInStore(buyer);

    await expect(submitReceipt(otherUser, purchaseToken)).rejects.toThrow('another Quipstash account');
    expect(await hasPro(otherUser)).toBe(false);
    expect(await submitReceipt(buyer, purchaseToken)).toBe('active');
  });

  test('a purchase without an account token goes to exactly one of its concurrent claimants', async () => {
    const devices = await Promise.all([createDevice(), createDevice(), createDevice()]);
    const receipt = {
      platform,
      purchaseToken: await callDevTools(ports, 'createFakePurchase', null, 'renewing'),
    };

    await Promise.allSettled(devices.map(({ library }) => verifyPurchase(context, library.userId, receipt)));

    expect((await Promise.all(devices.map(hasPro))).sort()).toEqual([false, false, true]);
  });

  test("a deleted account's subscription can be restored by one new account", async () => {
    const { device, purchaseToken } = await createSubscriber();
    const [firstAccount, secondAccount] = await Promise.all([createDevice(), createDevice()]);
    await device.session.deleteAccount();

    expect(await submitReceipt(firstAccount, purchaseToken)).toBe('active');
    await expect(submitReceipt(secondAccount, purchaseToken)).rejects.toThrow('another Quipstash account');
  });

  test('a subscription that the store now reports for another account stops granting Pro', async () => {
    const { device, purchaseToken } = await createSubscriber();
    const { billingAccountId } = await readUser(await createDevice());
    await setClockOffset(DAY_MS);

    await refreshEntitlements(
      overrideStore(purchaseToken, (subscription) => ({ ...subscription, billingAccountId })),
    );

    expect(await hasPro(device)).toBe(false);
  });
});

describe('the sweep', () => {
  test('Pro lasts from a renewal until the next sweep', async () => {
    const { device } = await createSubscriber();

    await setClockOffset(FAKE_PERIOD_MS + 15 * MINUTE_MS);

    expect(await hasPro(device)).toBe(true);
  });

  test('a renewal extends Pro by one period', async () => {
    const { device } = await createSubscriber();
    const { proExpiresAt } = await readUser(device);

    await runSweepAfter(FAKE_PERIOD_MS + MINUTE_MS);

    expect((await readUser(device)).proExpiresAt).toBe(proExpiresAt + FAKE_PERIOD_MS);
  });

  test('a cancelled subscription ends with its paid period', async () => {
    const { device, purchaseToken } = await createSubscriber();
    await setStoreState(purchaseToken, 'cancelled');

    await runSweepAfter(FAKE_PERIOD_MS - HOUR_MS);
    expect(await hasPro(device)).toBe(true);
    await runSweepAfter(FAKE_PERIOD_MS + MINUTE_MS);

    expect(await readUser(device)).toMatchObject({ plan: 'free', proExpiresAt: null });
  });

  test('a refund ends Pro within six hours', async () => {
    const { device, purchaseToken } = await createSubscriber();
    await setStoreState(purchaseToken, 'refunded');

    await runSweepAfter(6 * HOUR_MS);

    expect(await hasPro(device)).toBe(false);
    expect(await listEntitlements(device.library.userId)).toMatchObject([{ status: 'refunded' }]);
  });

  test('a store outage changes no plan, and the next sweep checks again', async () => {
    const { device, purchaseToken } = await createSubscriber();
    await setStoreState(purchaseToken, 'refunded');
    await setClockOffset(DAY_MS);

    await refreshEntitlements(
      overrideStore(purchaseToken, () => Promise.reject(new Error('Simulated store outage'))),
    );
    expect(await hasPro(device)).toBe(true);
    await refreshEntitlements(context);

    expect(await hasPro(device)).toBe(false);
  });
});

describe('an account merge', () => {
  /** A device account buys and then merges into an existing account, which the device holds afterwards. */
  async function mergeBuyer(state = 'renewing') {
    const address = createAddress();
    await createDevice(address);
    const device = createSignedOutDevice();
    await device.session.signInAsDevice();
    const sourceId = device.library.userId;
    const purchaseToken = await payInStore(device, state);
    await submitReceipt(device, purchaseToken);
    await callRawEndpoint(requestCodeEndpoint.name, { address });
    await device.session.linkAddress({ address, code: await readSignInCode(address) });
    await expect.poll(() => findUser(sourceId)).toBeUndefined();
    return { device, purchaseToken };
  }

  test('Pro follows the merge', async () => {
    const { device } = await mergeBuyer();

    expect(await hasPro(device)).toBe(true);
  });

  test('a moved subscription keeps renewing', async () => {
    const { device } = await mergeBuyer();

    await runSweepAfter(FAKE_PERIOD_MS + DAY_MS);

    expect(await hasPro(device)).toBe(true);
  });

  test('a moved subscription restores for the target account only', async () => {
    const { device, purchaseToken } = await mergeBuyer();

    await expect(submitReceipt(await createDevice(), purchaseToken)).rejects.toThrow(
      'another Quipstash account',
    );
    expect(await submitReceipt(device, purchaseToken)).toBe('active');
  });

  test('a payment approved after the merge belongs to the target account', async () => {
    const { device, purchaseToken } = await mergeBuyer('pending');

    await setStoreState(purchaseToken, 'renewing');

    await expect(submitReceipt(await createDevice(), purchaseToken)).rejects.toThrow(
      'another Quipstash account',
    );
    expect(await submitReceipt(device, purchaseToken)).toBe('active');
  });

  test('deleting the target account leaves nothing of a moved purchase', async () => {
    const { device, purchaseToken } = await mergeBuyer();
    const { userId } = device.library;
    const bindingKeys = await listBindingKeys(userId);

    await device.session.deleteAccount();
    await expect.poll(() => findUser(userId)).toBeUndefined();

    expect(await findDocumentPaths([userId, purchaseToken, ...bindingKeys])).toEqual([]);
  });

  test('the target can restore while the merge is still running', async () => {
    const { device: source, purchaseToken } = await createSubscriber();
    const target = await createDevice();
    source.library.stopTasks();

    await commitChanges(source.library.userId, (changes) =>
      changes.updateUser({ status: 'closing', mergeTargetId: target.library.userId }),
    );

    expect(await submitReceipt(target, purchaseToken)).toBe('active');
  });
});
