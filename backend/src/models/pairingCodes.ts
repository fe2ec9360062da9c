import { getFirestore, type DocumentReference, type Query } from 'firebase-admin/firestore';

import type { ChangeSet } from './changeSet';
import { FORMAT_VERSION, getQueryData, getUserReference } from './references';

const COLLECTION_NAME = 'pairingCodes';

interface PairingCodeDocument {
  formatVersion: number;
  userId: string;
  codeHash: string;
  expiresAt: number;
}

/** A user has at most one code. */
function getPairingCodeReference(userId: string) {
  return getUserReference(userId)
    .collection(COLLECTION_NAME)
    .doc('current') as DocumentReference<PairingCodeDocument>;
}

export async function findPairingCodeByUserId(userId: string): Promise<PairingCodeDocument | undefined> {
  return (await getPairingCodeReference(userId).get()).data();
}

export async function findPairingCodeByHash(codeHash: string): Promise<PairingCodeDocument | undefined> {
  const query = getFirestore().collectionGroup(COLLECTION_NAME).where('codeHash', '==', codeHash);
  return (await getQueryData(query as Query<PairingCodeDocument>))[0];
}

export function putPairingCode(changes: ChangeSet, codeHash: string, expiresAt: number): void {
  const userId = changes.user.id;
  changes.batch.set(getPairingCodeReference(userId), {
    formatVersion: FORMAT_VERSION,
    userId,
    codeHash,
    expiresAt,
  });
  changes.updateUser({});
}

export function deletePairingCode(changes: ChangeSet): void {
  changes.batch.delete(getPairingCodeReference(changes.user.id));
  changes.updateUser({});
}
