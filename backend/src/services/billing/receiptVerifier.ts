import type { PurchaseStatus } from '@quipstash/core/api/billing';
import { RefusalError } from '@quipstash/core/errors';
import { STORE_NAMES, type StorePlatform } from '@quipstash/core/models/entitlement';

/** The store's current record of a Pro subscription. */
export interface VerifiedSubscription {
  /** The same for every renewal. */
  subscriptionId: string;
  /** The token to verify at the next check. */
  purchaseToken: string;
  /** What the app passed to the store; null for a purchase made outside the app, such as an offer code. */
  billingAccountId: string | null;
  status: PurchaseStatus;
  expiresAt: number;
  /** Present while the store waits for the server to confirm delivery. */
  acknowledgePurchase?(): Promise<unknown>;
}

export interface ReceiptVerifier {
  /** Resolves to null unless the store issued `purchaseToken` for Pro in this app. Rejects when the store is unreachable. */
  verifyReceipt(purchaseToken: string): Promise<VerifiedSubscription | null>;
}

/** A store without credentials has no verifier, and its receipts are refused. */
export type ReceiptVerifiers = Partial<Record<StorePlatform, ReceiptVerifier>>;

export function requireReceiptVerifier(
  verifiers: ReceiptVerifiers,
  platform: StorePlatform,
): ReceiptVerifier {
  const verifier = verifiers[platform];
  if (!verifier)
    throw new RefusalError(
      'failed-precondition',
      `Pro isn't available through ${STORE_NAMES[platform]} yet.`,
    );
  return verifier;
}
