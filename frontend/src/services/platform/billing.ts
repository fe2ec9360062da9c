import type { StorePlatform } from '@quipstash/core/models/entitlement';

export interface StoreProduct {
  /** In the currency and format of the user's store, such as "$2.99". */
  displayPrice: string;
  /** The renewal period, such as "month" or "3 months". */
  period: string;
}

export interface StoreTransaction {
  id: string;
  purchaseToken: string;
  /** Tells the store that Pro was delivered. Call it only after the server has verified the purchase. */
  finishTransaction(): Promise<void>;
}

export type BillingResult =
  /** `transactions` is empty when a restore finds no subscription. */
  | { status: 'active'; transactions: StoreTransaction[] }
  | { status: 'pending' | 'cancelled' }
  | { status: 'error'; message: string };

/** The device's app store. Its results grant nothing until the server has verified them. */
export interface Billing {
  platform: StorePlatform;
  /** The stores require both links beside a subscription offer. */
  legalLinks: { termsUrl?: string; privacyPolicyUrl?: string };
  /** Resolves to null when the store does not sell Pro. */
  getProduct(): Promise<StoreProduct | null>;
  purchase(billingAccountId: string): Promise<BillingResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<BillingResult>;
  /** The paid transactions that are current or unfinished. Never prompts the user. */
  listTransactions(): Promise<StoreTransaction[]>;
  /** Calls `listener` when the store reports a transaction. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
