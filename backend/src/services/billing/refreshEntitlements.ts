import { chunk } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';

import type { BackendContext } from '../../context';
import { listDueEntitlements, setNextCheckTime, type EntitlementDocument } from '../../models/entitlements';
import { applyReceipt } from './applyReceipt';
import { getNextCheckTime } from './checkSchedule';
import { saveEntitlement } from './saveEntitlement';

const MAX_CHECKS_PER_SWEEP = 2000;
const PARALLEL_CHECK_COUNT = 10;

async function refreshEntitlement(context: BackendContext, entitlement: EntitlementDocument): Promise<void> {
  try {
    const result = await applyReceipt(context, entitlement.userId, entitlement);
    // An App Store subscription keeps its id when its buyer subscribes again from another Quipstash account.
    if (result === 'ownedByOtherUser')
      await saveEntitlement({ ...entitlement, status: 'expired', nextCheckAt: null });
  } catch (error) {
    logError(`The store check failed for entitlement id ${entitlement.id}`, error);
    // The next sweep retries it after the other due checks, so repeated failures cannot starve them.
    const now = context.clock.now();
    const canResume = getNextCheckTime(entitlement.expiresAt, now) !== null;
    await setNextCheckTime(entitlement, canResume ? now : null);
  }
}

/** Picks up renewals, expiry and refunds. The sweep calls it every 15 minutes. */
export async function refreshEntitlements(context: BackendContext): Promise<void> {
  const dueEntitlements = await listDueEntitlements(context.clock.now(), MAX_CHECKS_PER_SWEEP);
  for (const batch of chunk(dueEntitlements, PARALLEL_CHECK_COUNT))
    await Promise.allSettled(batch.map((entitlement) => refreshEntitlement(context, entitlement)));
}
