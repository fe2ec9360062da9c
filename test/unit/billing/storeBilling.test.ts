// expo-iap is replaced by a stand-in written from its types, so these tests cover the adapter's logic only.
import { PRO_PRODUCT_ID } from '@quipstash/core/models/entitlement';
import * as store from 'expo-iap';
import { beforeEach, expect, test, vi } from 'vitest';

import { createStoreBilling } from '../../../frontend/adapters/storeBilling';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    AlreadyOwned: 'already-owned',
    BillingUnavailable: 'billing-unavailable',
    IapNotAvailable: 'iap-not-available',
  },
  initConnection: vi.fn(),
  fetchProducts: vi.fn(),
  requestPurchase: vi.fn(async () => []),
  restorePurchases: vi.fn(),
  getAvailablePurchases: vi.fn(),
  finishTransaction: vi.fn(),
  purchaseUpdatedListener: vi.fn(() => ({ remove() {} })),
  purchaseErrorListener: vi.fn(() => ({ remove() {} })),
}));

const PURCHASE = { id: '1', productId: PRO_PRODUCT_ID, purchaseState: 'purchased', purchaseToken: 'token-1' };
const MONTHLY_PHASE = { formattedPrice: '2,99 €', billingPeriod: 'P1M' };
const TRIAL_PHASE = { formattedPrice: 'Free', billingPeriod: 'P1W' };
const PLAY_PRODUCT = {
  type: 'subs',
  platform: 'android',
  subscriptionOffers: [
    { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, MONTHLY_PHASE] } },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [MONTHLY_PHASE] } },
  ],
};

const billing = createStoreBilling();

/** Starts a purchase, and then passes `event` to the listener that was added through `addListener`. */
async function purchaseWithEvent(addListener, event) {
  const result = billing.purchase('account-1');
  await vi.waitFor(() => expect(store.requestPurchase).toHaveBeenCalled());
  addListener.mock.lastCall[0](event);
  return result;
}

beforeEach(() => {
  vi.resetAllMocks();
  store.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);
});

test("the Google Play price is the base plan's, not a trial's", async () => {
  expect(await billing.getProduct()).toMatchObject({ displayPrice: '2,99 €', period: 'month' });
});

test('the App Store price comes with its period', async () => {
  store.fetchProducts.mockResolvedValue([
    {
      type: 'subs',
      platform: 'ios',
      displayPrice: '$7.99',
      subscriptionPeriodNumberIOS: '3',
      subscriptionPeriodUnitIOS: 'month',
    },
  ]);

  expect(await billing.getProduct()).toEqual({ displayPrice: '$7.99', period: '3 months' });
});

test('a purchase request carries the account token and the base plan', async () => {
  await purchaseWithEvent(store.purchaseUpdatedListener, PURCHASE);

  expect(store.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'account-1' },
    google: { obfuscatedAccountId: 'account-1', subscriptionOffers: [{ offerToken: 'base' }] },
  });
});

test('a paid purchase is returned unfinished', async () => {
  const result = await purchaseWithEvent(store.purchaseUpdatedListener, PURCHASE);

  expect(result).toMatchObject({ status: 'active', transactions: [{ purchaseToken: 'token-1' }] });
  expect(store.finishTransaction).not.toHaveBeenCalled();
});

test('a purchase that the store returns without an event settles', async () => {
  store.requestPurchase.mockResolvedValue(PURCHASE);

  expect((await billing.purchase('account-1')).status).toBe('active');
});

test('an unpaid purchase is pending', async () => {
  const result = await purchaseWithEvent(store.purchaseUpdatedListener, {
    ...PURCHASE,
    purchaseState: 'pending',
  });

  expect(result).toEqual({ status: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'error'],
])('store error %s gives status %s', async (code, expectedStatus) => {
  expect((await purchaseWithEvent(store.purchaseErrorListener, { code })).status).toBe(expectedStatus);
});

test('a restore returns only paid Pro purchases', async () => {
  store.getAvailablePurchases.mockResolvedValue([
    { ...PURCHASE, id: '2', productId: 'other' },
    { ...PURCHASE, id: '3', purchaseState: 'pending' },
    PURCHASE,
  ]);

  expect(await billing.restore()).toMatchObject({ status: 'active', transactions: [{ id: '1' }] });
});
