import { compact, sortBy } from 'es-toolkit';

import { FORMAT_VERSION, getUserReference } from './references';

export interface Fingerprint {
  /** Index keys derived from the perceptual hash; similar pictures share at least one. */
  hashKeys: string[];
  /** The grey pixels from which the hash was computed. */
  sketch: Uint8Array;
  /** Grey squares for the confirming comparison. */
  frames: { timeMs: number; pixels: Uint8Array }[];
  aspectRatio: number;
  durationMs: number | null;
}

/** Holds no user id or media key, because an account merge copies the document unchanged. */
export interface RegisteredFingerprint extends Fingerprint {
  memeId: string;
  registeredAt: number;
}

function getFingerprintCollection(userId: string) {
  return getUserReference(userId).collection('fingerprints');
}

export function getFingerprintReference(userId: string, memeId: string) {
  return getFingerprintCollection(userId).doc(memeId);
}

/** Overwriting keeps the document's `createTime`, and therefore its order among the candidates. */
export async function putFingerprint(userId: string, fingerprint: RegisteredFingerprint): Promise<void> {
  await getFingerprintReference(userId, fingerprint.memeId).set({
    ...fingerprint,
    formatVersion: FORMAT_VERSION,
  });
}

/** In the order of `memeIds`, without the fingerprints that have been deleted. */
export async function getFingerprints(userId: string, memeIds: string[]): Promise<RegisteredFingerprint[]> {
  const snapshots = await Promise.all(memeIds.map((memeId) => getFingerprintReference(userId, memeId).get()));
  return compact(snapshots.map((snapshot) => snapshot.data() as RegisteredFingerprint | undefined));
}

/** The fingerprints that have one of `hashKeys` and were created before that of `memeId`, earliest first. */
export async function listEarlierCandidates(
  userId: string,
  memeId: string,
  hashKeys: string[],
): Promise<Pick<RegisteredFingerprint, 'memeId' | 'sketch'>[]> {
  const snapshot = await getFingerprintCollection(userId)
    .where('hashKeys', 'array-contains-any', hashKeys)
    .select('sketch')
    .get();
  const matches = snapshot.docs.map((document) => ({
    memeId: document.id,
    sketch: document.get('sketch') as Uint8Array,
    createTime: document.createTime.valueOf(),
  }));
  const ordered = sortBy(matches, ['createTime', 'memeId']);
  const ownIndex = ordered.findIndex((match) => match.memeId === memeId);
  return ownIndex === -1 ? [] : ordered.slice(0, ownIndex);
}
