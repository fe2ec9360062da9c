import { MINUTE_MS } from '@quipstash/core/clock';
import { maxBy } from 'es-toolkit';

import { commitChanges } from '../../models/changeSet';
import { listEntitlements, putEntitlement, type EntitlementDocument } from '../../models/entitlements';

/** Two sweep intervals, so that Pro does not lapse between a renewal and the sweep that finds it. */
const RENEWAL_LEEWAY_MS = 30 * MINUTE_MS;

/** Writes `entitlement` and, in the same commit, the plan that follows from all of its user's entitlements. */
export function saveEntitlement(entitlement: EntitlementDocument): Promise<void> {
  return commitChanges(entitlement.userId, async (changes) => {
    const others = (await listEntitlements(entitlement.userId)).filter(({ id }) => id !== entitlement.id);
    const activeEntitlements = [entitlement, ...others].filter(({ status }) => status === 'active');
    const latest = maxBy(activeEntitlements, ({ expiresAt }) => expiresAt);
    putEntitlement(changes, entitlement);
    changes.updateUser(
      latest
        ? { plan: 'pro', proExpiresAt: latest.expiresAt + RENEWAL_LEEWAY_MS }
        : { plan: 'free', proExpiresAt: null },
    );
  });
}
