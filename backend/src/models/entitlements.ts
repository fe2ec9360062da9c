import type { Entitlement } from '@quipstash/core/models/entitlement';
import { getFirestore, type CollectionReference, type Query } from 'firebase-admin/firestore';

import type { ChangeSet } from './changeSet';
import { FORMAT_VERSION, getQueryData, getUserReference } from './references';

const COLLECTION_NAME = 'entitlements';

export interface EntitlementDocument extends Entitlement {
  /** The same for every renewal of one store subscription. */
  id: string;
  /** When the store is next asked for the subscription's state; null once it can no longer resume. */
  nextCheckAt: number | null;
}

function getEntitlementCollection(userId: string) {
  return getUserReference(userId).collection(COLLECTION_NAME) as CollectionReference<
    EntitlementDocument & { formatVersion: number }
  >;
}

export function listEntitlements(userId: string): Promise<EntitlementDocument[]> {
  return getQueryData(getEntitlementCollection(userId));
}

/** Across all users, the longest overdue first. */
export function listDueEntitlements(now: number, limit: number): Promise<EntitlementDocument[]> {
  const query = getFirestore().collectionGroup(COLLECTION_NAME).where('nextCheckAt', '<=', now);
  return getQueryData(query.orderBy('nextCheckAt').limit(limit) as Query<EntitlementDocument>);
}

export function putEntitlement(changes: ChangeSet, entitlement: EntitlementDocument): void {
  changes.batch.set(getEntitlementCollection(changes.user.id).doc(entitlement.id), {
    ...entitlement,
    formatVersion: FORMAT_VERSION,
  });
}

export async function setNextCheckTime(
  { userId, id }: EntitlementDocument,
  nextCheckAt: number | null,
): Promise<void> {
  await getEntitlementCollection(userId).doc(id).update({ nextCheckAt });
}
