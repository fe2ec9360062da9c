import { getFirestore } from 'firebase-admin/firestore';

import type { ChangeSet } from './changeSet';
import { FORMAT_VERSION, getUserReference } from './references';

function getAppliedEditReference(userId: string, editId: string) {
  return getUserReference(userId).collection('appliedEdits').doc(editId);
}

export async function findAppliedEditIds(userId: string, editIds: string[]): Promise<Set<string>> {
  const snapshots = await getFirestore().getAll(...editIds.map((id) => getAppliedEditReference(userId, id)));
  return new Set(snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.id));
}

export function recordAppliedEdit(changes: ChangeSet, editId: string): void {
  changes.batch.set(getAppliedEditReference(changes.user.id, editId), { formatVersion: FORMAT_VERSION });
  changes.updateUser({});
}
