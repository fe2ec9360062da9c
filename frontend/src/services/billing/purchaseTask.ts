import { RefusalError, type RefusalCode } from '@quipstash/core/errors';

import type { Billing, StoreTransaction } from '../platform/billing';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';
import { deliverTransaction } from './deliverTransaction';

/** The receipt is invalid or belongs to another account, so it stays unfinished and is not sent again. */
const RECEIPT_REFUSAL_CODES: RefusalCode[] = ['invalid-argument', 'failed-precondition'];

/**
 * Delivers purchases that completed while the app was closed or offline. The store is the durable queue:
 * it lists a paid transaction at every start, so the app stores nothing.
 */
export function createPurchaseTask(context: LibraryContext, billing: Billing): RetryingTask {
  const { server, logError } = context.platform;
  const settledIds = new Set<string>();

  async function settleTransaction(transaction: StoreTransaction): Promise<void> {
    try {
      if ((await deliverTransaction({ billing, server, logError }, transaction)) === 'pending') return;
    } catch (error) {
      if (!(error instanceof RefusalError && RECEIPT_REFUSAL_CODES.includes(error.code))) throw error;
    }
    settledIds.add(transaction.id);
  }

  const task = createRetryingTask(context, async () => {
    // A phone without a store fails every time, so this waits for the next foreground and not for a backoff.
    const transactions = await billing.listTransactions().catch(logError);
    for (const transaction of transactions ?? []) {
      assertLibraryIsOpen(context);
      if (!settledIds.has(transaction.id)) await settleTransaction(transaction);
    }
  });
  context.closeSignal.addEventListener('abort', billing.subscribe(task.requestRun));
  return task;
}
