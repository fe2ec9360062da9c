import { createHash } from 'node:crypto';

import type { PurchaseStatus, Receipt } from '@quipstash/core/api/billing';
import { RefusalError } from '@quipstash/core/errors';
import { PRO_PRODUCT_ID, STORE_NAMES } from '@quipstash/core/models/entitlement';

import type { BackendContext } from '../../context';
import { getNextCheckTime } from './checkSchedule';
import { claimPurchases } from './claimPurchases';
import { requireReceiptVerifier } from './receiptVerifier';
import { saveEntitlement } from './saveEntitlement';

/**
 * Stores the current state of the subscription that `receipt` identifies as an entitlement of `userId`.
 * The state comes from the store and never from the receipt, so a replayed receipt adds nothing.
 */
export async function applyReceipt(
  context: BackendContext,
  userId: string,
  { platform, purchaseToken }: Receipt,
): Promise<PurchaseStatus | 'ownedByOtherUser'> {
  const verifier = requireReceiptVerifier(context.receiptVerifiers, platform);
  const subscription = await verifier.verifyReceipt(purchaseToken);
  if (!subscription)
    throw new RefusalError('invalid-argument', `This purchase wasn't confirmed by ${STORE_NAMES[platform]}.`);
  if (subscription.status === 'pending') return 'pending';

  const { subscriptionId, billingAccountId, expiresAt } = subscription;
  const id = createHash('sha256').update(`${platform}:${subscriptionId}`).digest('hex');
  if (!(await claimPurchases(context, userId, billingAccountId ?? id))) return 'ownedByOtherUser';

  const now = context.clock.now();
  const status = subscription.status === 'active' && expiresAt <= now ? 'expired' : subscription.status;
  await saveEntitlement({
    id,
    userId,
    platform,
    productId: PRO_PRODUCT_ID,
    purchaseToken: subscription.purchaseToken,
    status,
    expiresAt,
    nextCheckAt: getNextCheckTime(expiresAt, now),
  });
  if (status === 'active') await subscription.acknowledgePurchase?.();
  return status;
}
