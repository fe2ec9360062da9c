import { MINUTE_MS } from '@quipstash/core/clock';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import { findUsersByBindingKey, putPurchaseBinding } from '../../models/purchaseBindings';
import { enforceRateLimit, type RateLimit } from '../accounts/rateLimit';

// Two users' bindings share no document that a precondition could guard. One claim in a window longer than
// a request's timeout means that the next claimant sees the binding of the previous one.
const CLAIMS_PER_KEY: RateLimit = { name: 'claimsPerBindingKey', maxCount: 1, windowMs: 2 * MINUTE_MS };

/** A merging account's purchases belong to its merge target, and a deleted account's belong to nobody. */
async function findOwnerId(bindingKey: string): Promise<string | undefined> {
  const users = await findUsersByBindingKey(bindingKey);
  return users
    .map((user) => (user.status === 'active' ? user.id : user.mergeTargetId))
    .find((ownerId) => ownerId !== null);
}

/** Returns whether `userId` owns the purchases of `bindingKey`. A key without an owner goes to its first claimant. */
export async function claimPurchases(
  context: BackendContext,
  userId: string,
  bindingKey: string,
): Promise<boolean> {
  const ownerId = await findOwnerId(bindingKey);
  if (ownerId !== undefined) return ownerId === userId;
  await enforceRateLimit(context, CLAIMS_PER_KEY, bindingKey);
  await commitChanges(userId, (changes) => putPurchaseBinding(changes, bindingKey));
  return true;
}
