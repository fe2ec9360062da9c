import { getUserMediaPrefix } from '@quipstash/core/mediaKeys';
import { getSignInAddress, type User } from '@quipstash/core/models/user';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import { getUserReference } from '../../models/references';
import { findUser } from '../../models/users';
import { moveLibrary } from './moveLibrary';

/** Ends all access at once. A task then moves the library to `mergeTargetId`, if given, and purges the account. */
export async function startClosingAccount(
  context: BackendContext,
  userId: string,
  mergeTargetId: string | null,
): Promise<void> {
  await commitChanges(userId, (changes) => changes.updateUser({ status: 'closing', mergeTargetId }));
  await context.taskQueue.enqueueTask('closeAccount', { userId });
}

/** Nobody can open a device account after its sign-out. Deleting it also frees its subscription for a restore. */
export async function discardDeviceAccount(context: BackendContext, user: User): Promise<void> {
  if (getSignInAddress(user) === null) await startClosingAccount(context, user.id, null);
}

async function purgeAccount(context: BackendContext, userId: string): Promise<void> {
  // Unlike deleteUser, deleteUsers succeeds for a uid that is already gone.
  await getAuth().deleteUsers([userId]);
  await context.mediaStore.deletePrefix(getUserMediaPrefix(userId));
  const userReference = getUserReference(userId);
  for (const collection of await userReference.listCollections())
    await getFirestore().recursiveDelete(collection);
  // The user document goes last, because the sweep finds an interrupted purge by its status.
  await userReference.delete();
}

/**
 * Idempotent, and does nothing for an active account. Work that was in flight when the account closed
 * calls it again to remove what it wrote after the purge.
 */
export async function finishClosingAccount(context: BackendContext, userId: string): Promise<void> {
  const user = await findUser(userId);
  if (user?.status === 'active') return;
  const target = user?.mergeTargetId ? await findUser(user.mergeTargetId) : undefined;
  if (target?.status === 'active') await moveLibrary(context, userId, target.id);
  await purgeAccount(context, userId);
}
