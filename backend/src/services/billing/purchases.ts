import type { PurchaseStatus, Receipt } from '@quipstash/core/api/billing';
import { HOUR_MS } from '@quipstash/core/clock';
import { RefusalError } from '@quipstash/core/errors';
import type { StorePlatform } from '@quipstash/core/models/entitlement';
import { isProActive } from '@quipstash/core/quota';

import type { BackendContext } from '../../context';
import type { UserDocument } from '../../models/documents';
import { enforceRateLimit, type RateLimit } from '../accounts/rateLimit';
import { applyReceipt } from './applyReceipt';
import { requireReceiptVerifier } from './receiptVerifier';

const RECEIPTS_PER_USER: RateLimit = { name: 'receiptsPerUser', maxCount: 60, windowMs: HOUR_MS };

/** Returns the account token that the store must attach to the purchase. */
export function preparePurchase(
  context: BackendContext,
  user: UserDocument,
  platform: StorePlatform,
): string {
  requireReceiptVerifier(context.receiptVerifiers, platform);
  if (isProActive(user, context.clock.now()))
    throw new RefusalError('failed-precondition', 'You already have Pro.');
  return user.billingAccountId;
}

export async function verifyPurchase(
  context: BackendContext,
  userId: string,
  receipt: Receipt,
): Promise<PurchaseStatus> {
  await enforceRateLimit(context, RECEIPTS_PER_USER, userId);
  const result = await applyReceipt(context, userId, receipt);
  if (result !== 'ownedByOtherUser') return result;
  throw new RefusalError(
    'failed-precondition',
    'This subscription belongs to another Quipstash account',
    'Sign in to that account to use Pro.',
  );
}
