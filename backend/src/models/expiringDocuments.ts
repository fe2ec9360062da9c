import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';

import { retryOnConflict } from './optimisticRetry';
import { FORMAT_VERSION } from './references';

/** Top-level collections whose document ids are keyed hashes. The sweep deletes what has expired. */
interface ExpiringDocuments {
  rateLimits: { count: number; expiresAt: number };
  signInCodes: { codeHash: string; guessCount: number; expiresAt: number };
}
type ExpiringCollectionName = keyof ExpiringDocuments;

const EXPIRING_COLLECTION_NAMES: ExpiringCollectionName[] = ['rateLimits', 'signInCodes'];

/**
 * Atomically replaces a document with the result of `getNext`, or deletes it when that is null.
 * `getNext` receives undefined for an absent or expired document, and may throw to leave it unchanged.
 */
export function updateExpiringDocument<Name extends ExpiringCollectionName>(
  name: Name,
  id: string,
  now: number,
  getNext: (current: ExpiringDocuments[Name] | undefined) => ExpiringDocuments[Name] | null,
): Promise<ExpiringDocuments[Name] | null> {
  const reference = getFirestore().collection(name).doc(id);
  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    const stored = snapshot.data() as ExpiringDocuments[Name] | undefined;
    const next = getNext(stored && stored.expiresAt > now ? stored : undefined);
    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (next === null) await reference.delete(precondition);
    else if (snapshot.exists)
      await reference.update({ ...next, formatVersion: FORMAT_VERSION }, precondition);
    else await reference.create({ ...next, formatVersion: FORMAT_VERSION });
    return next;
  });
}

export async function deleteExpiredDocuments(now: number): Promise<void> {
  const collections: CollectionReference[] = EXPIRING_COLLECTION_NAMES.map((name) =>
    getFirestore().collection(name),
  );
  for (const collection of collections) {
    const { docs } = await collection.where('expiresAt', '<=', now).select().get();
    // A failed precondition means that the document was renewed after the query.
    await Promise.allSettled(
      docs.map((snapshot) => snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime })),
    );
  }
}
