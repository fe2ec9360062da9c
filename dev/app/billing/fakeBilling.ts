import { RefusalError } from '@quipstash/core/errors';

import type { Billing, BillingResult, StoreTransaction } from '@/services/platform/billing';

import { callDevTools } from '../../shared/devTools';
import { devPorts } from '../devPorts';
import { createDevSwitch } from '../devSwitch';

export const purchaseOutcomeSwitch = createDevSwitch<BillingResult['status'] | 'unavailable'>(
  'purchaseOutcome',
  'active',
);
/** The latest purchase of the device's store account. Setting it notifies the app, as a store event does. */
export const purchaseTokenSwitch = createDevSwitch<string | null>('purchaseToken', null);
/** A purchase of the store account that the device learns of only through a restore. */
export const unsyncedTokenSwitch = createDevSwitch<string | null>('unsyncedPurchaseToken', null);

async function listTransactions(): Promise<StoreTransaction[]> {
  const purchaseToken = purchaseTokenSwitch.getValue();
  if (!purchaseToken || !(await callDevTools(devPorts, 'isFakePurchaseActive', purchaseToken))) return [];
  return [{ id: purchaseToken, purchaseToken, finishTransaction: async () => {} }];
}

async function purchasePro(billingAccountId: string): Promise<BillingResult> {
  const status = purchaseOutcomeSwitch.getValue();
  if (status === 'cancelled') return { status };
  if (status === 'error' || status === 'unavailable')
    return { status: 'error', message: 'The test store declined the payment.' };
  const state = status === 'pending' ? 'pending' : 'renewing';
  purchaseTokenSwitch.setValue(await callDevTools(devPorts, 'createFakePurchase', billingAccountId, state));
  return status === 'pending' ? { status } : { status, transactions: await listTransactions() };
}

async function restorePro(): Promise<BillingResult> {
  purchaseTokenSwitch.setValue(unsyncedTokenSwitch.getValue() ?? purchaseTokenSwitch.getValue());
  unsyncedTokenSwitch.setValue(null);
  return { status: 'active', transactions: await listTransactions() };
}

export function createFakeBilling(): Billing {
  return {
    platform: 'ios',
    legalLinks: { termsUrl: 'https://example.com/terms', privacyPolicyUrl: 'https://example.com/privacy' },
    getProduct: async () =>
      purchaseOutcomeSwitch.getValue() === 'unavailable' ? null : { displayPrice: '$2.99', period: 'month' },
    purchase: purchasePro,
    restore: restorePro,
    listTransactions,
    subscribe: purchaseTokenSwitch.subscribe,
    openSubscriptionSettings: () =>
      Promise.reject(
        new RefusalError('failed-precondition', 'Manage the test subscription in the DEV drawer.'),
      ),
  };
}
