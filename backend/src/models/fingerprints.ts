import { getUserReference } from './references';

export function getFingerprintReference(userId: string, memeId: string) {
  return getUserReference(userId).collection('fingerprints').doc(memeId);
}
