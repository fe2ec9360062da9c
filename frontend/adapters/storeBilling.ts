import { PRO_PRODUCT_ID, STORE_NAMES } from '@quipstash/core/models/entitlement';
import { uniqBy } from 'es-toolkit';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Billing, BillingResult, StoreTransaction } from '@/services/platform/billing';

import { fetchProOffer, type ProOffer } from './storeOffer';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';
const storeName = STORE_NAMES[platform];

const legalLinksSchema = z.object({ termsUrl: z.string(), privacyPolicyUrl: z.string() }).partial();
const storeErrorSchema = z.object({ code: z.enum(ErrorCode) });

function toFailureResult(error: unknown): BillingResult {
  switch (storeErrorSchema.safeParse(error).data?.code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
      return {
        status: 'error',
        message: `You already subscribe through ${storeName}. Tap Restore purchase.`,
      };
    case ErrorCode.BillingUnavailable:
    case ErrorCode.IapNotAvailable:
      return { status: 'error', message: `Purchases aren't available. Check your account in ${storeName}.` };
    default:
      console.warn(error);
      return { status: 'error', message: `Something went wrong in ${storeName}. Try again.` };
  }
}

function toPaidTransactions(purchases: Purchase[]): StoreTransaction[] {
  return uniqBy(purchases, ({ id }) => id).flatMap((purchase) => {
    const { id, productId, purchaseState, purchaseToken } = purchase;
    if (productId !== PRO_PRODUCT_ID || purchaseState !== 'purchased' || !purchaseToken) return [];
    return {
      id,
      purchaseToken,
      finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
    };
  });
}

function requestProPurchase({ offerToken }: ProOffer, billingAccountId: string): Promise<Purchase> {
  const sku = PRO_PRODUCT_ID;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const request = {
    apple: { sku, appAccountToken: billingAccountId },
    google: { skus: [sku], obfuscatedAccountId: billingAccountId, subscriptionOffers },
  };
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    function handlePurchases(result: Purchase | Purchase[] | null): void {
      const purchase = [result].flat().find((candidate) => candidate?.productId === sku);
      if (purchase) resolve(purchase);
    }
    listeners.push(purchaseUpdatedListener(handlePurchases), purchaseErrorListener(reject));
    // For a subscription that the user already has, iOS returns the transaction and emits no second event.
    requestPurchase({ type: 'subs', request }).then(handlePurchases, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function purchasePro(billingAccountId: string): Promise<BillingResult> {
  const offer = await fetchProOffer();
  if (!offer) return { status: 'error', message: `Pro isn't on sale in ${storeName} right now.` };
  const transactions = toPaidTransactions([await requestProPurchase(offer, billingAccountId)]);
  return transactions.length > 0 ? { status: 'active', transactions } : { status: 'pending' };
}

async function listTransactions(): Promise<StoreTransaction[]> {
  await initConnection();
  const unfinishedPurchases = platform === 'ios' ? await getPendingTransactionsIOS() : [];
  return toPaidTransactions([...(await getAvailablePurchases()), ...unfinishedPurchases]);
}

async function restorePro(): Promise<BillingResult> {
  await initConnection();
  await restorePurchases();
  return { status: 'active', transactions: await listTransactions() };
}

export function createStoreBilling(): Billing {
  return {
    platform,
    legalLinks: legalLinksSchema.parse(Constants.expoConfig?.extra?.legal ?? {}),
    getProduct: fetchProOffer,
    purchase: (billingAccountId) => purchasePro(billingAccountId).catch(toFailureResult),
    restore: () => restorePro().catch(toFailureResult),
    listTransactions,
    subscribe(listener) {
      const subscription = purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },
    openSubscriptionSettings: () =>
      deepLinkToSubscriptions({
        skuAndroid: PRO_PRODUCT_ID,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),
  };
}
