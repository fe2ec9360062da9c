import { differenceBy } from 'es-toolkit';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import { listEntitlements } from '../../models/entitlements';
import { listBindingKeys, putPurchaseBinding } from '../../models/purchaseBindings';
import { findUser } from '../../models/users';
import { saveEntitlement } from './saveEntitlement';

/** Moves a closing account's purchases to the account that it is merged into. Idempotent. */
export async function moveEntitlements(
  context: BackendContext,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const source = await findUser(sourceId);
  if (!source) return;

  // The store keeps reporting the source's account token, also for a purchase that is still pending.
  const bindingKeys = [source.billingAccountId, ...(await listBindingKeys(sourceId))];
  await commitChanges(targetId, (changes) => {
    for (const bindingKey of bindingKeys) putPurchaseBinding(changes, bindingKey);
  });

  const unmovedEntitlements = differenceBy(
    await listEntitlements(sourceId),
    await listEntitlements(targetId),
    ({ id }) => id,
  );
  for (const entitlement of unmovedEntitlements)
    await saveEntitlement({ ...entitlement, userId: targetId, nextCheckAt: context.clock.now() });
}
