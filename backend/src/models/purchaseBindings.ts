// A binding gives a user the purchases of a key other than their own `billingAccountId`.
import { getFirestore, type CollectionReference, type Query } from 'firebase-admin/firestore';

import type { ChangeSet } from './changeSet';
import type { UserDocument } from './documents';
import { FORMAT_VERSION, getQueryData, getUserReference, getUsersCollection } from './references';
import { findUser } from './users';

const COLLECTION_NAME = 'purchaseBindings';

interface PurchaseBindingDocument {
  formatVersion: number;
  userId: string;
  bindingKey: string;
}

function getBindingCollection(userId: string) {
  return getUserReference(userId).collection(COLLECTION_NAME) as CollectionReference<PurchaseBindingDocument>;
}

export async function listBindingKeys(userId: string): Promise<string[]> {
  return (await getQueryData(getBindingCollection(userId))).map((binding) => binding.bindingKey);
}

/** The users, active or closing, who have `bindingKey` as their `billingAccountId` or as a binding. */
export async function findUsersByBindingKey(bindingKey: string): Promise<UserDocument[]> {
  const bindingQuery = getFirestore().collectionGroup(COLLECTION_NAME).where('bindingKey', '==', bindingKey);
  // A merge writes the binding before it purges the user, so reading in this order finds at least one of them.
  const users = await getQueryData(getUsersCollection().where('billingAccountId', '==', bindingKey));
  const bindings = await getQueryData(bindingQuery as Query<PurchaseBindingDocument>);
  const boundUsers = await Promise.all(bindings.map((binding) => findUser(binding.userId)));
  return [...users, ...boundUsers.filter((user) => user !== undefined)];
}

export function putPurchaseBinding(changes: ChangeSet, bindingKey: string): void {
  const userId = changes.user.id;
  changes.batch.set(getBindingCollection(userId).doc(bindingKey), {
    formatVersion: FORMAT_VERSION,
    userId,
    bindingKey,
  });
  changes.updateUser({});
}
