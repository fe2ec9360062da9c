import { preparePurchaseEndpoint } from '@quipstash/core/api/billing';
import { RefusalError } from '@quipstash/core/errors';

import type { BillingResult } from '../platform/billing';
import type { RetryingTask } from '../session/retryingTask';
import { deliverTransaction, type BillingPlatform } from './deliverTransaction';

/** `unconfirmed` means that the store was paid and the server was unreachable; the purchase task retries. */
export type PurchaseOutcome = 'active' | 'pending' | 'cancelled' | 'inactive' | 'unconfirmed';

async function confirmResult(
  platform: BillingPlatform,
  sync: RetryingTask,
  result: BillingResult,
): Promise<PurchaseOutcome> {
  if (result.status === 'error') throw new RefusalError('failed-precondition', result.message);
  if (result.status !== 'active') return result.status;
  try {
    const statuses = await Promise.all(
      result.transactions.map((transaction) => deliverTransaction(platform, transaction)),
    );
    if (!statuses.includes('active')) return statuses.includes('pending') ? 'pending' : 'inactive';
    await sync.runNow();
    return 'active';
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    platform.logError(error);
    return 'unconfirmed';
  }
}

export async function purchasePro(platform: BillingPlatform, sync: RetryingTask): Promise<PurchaseOutcome> {
  const { billing, server } = platform;
  const { billingAccountId } = await server.api.call(preparePurchaseEndpoint, { platform: billing.platform });
  return confirmResult(platform, sync, await billing.purchase(billingAccountId));
}

export async function restorePro(platform: BillingPlatform, sync: RetryingTask): Promise<PurchaseOutcome> {
  return confirmResult(platform, sync, await platform.billing.restore());
}
