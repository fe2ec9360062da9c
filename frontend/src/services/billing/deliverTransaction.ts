import { verifyPurchaseEndpoint, type PurchaseStatus } from '@quipstash/core/api/billing';

import type { StoreTransaction } from '../platform/billing';
import type { Platform } from '../platform/platform';

export type BillingPlatform = Pick<Platform, 'billing' | 'server' | 'logError'>;

/** Has the server verify `transaction`, and only then finishes it. Until then the store keeps reporting it. */
export async function deliverTransaction(
  { billing, server, logError }: BillingPlatform,
  transaction: StoreTransaction,
): Promise<PurchaseStatus> {
  const { status } = await server.api.call(verifyPurchaseEndpoint, {
    platform: billing.platform,
    purchaseToken: transaction.purchaseToken,
  });
  // The entitlement is stored, so a failure to finish only causes one more delivery.
  if (status !== 'pending') await transaction.finishTransaction().catch(logError);
  return status;
}
