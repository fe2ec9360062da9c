import type { CollectionReference } from 'firebase-admin/firestore';

import type { ChangeSet } from './changeSet';
import { FORMAT_VERSION, getQueryData, getUserReference } from './references';

export type TokenScope = 'keyboard' | 'extension';

export interface ScopedTokenDocument {
  id: string;
  scope: TokenScope;
  /** Names the token's holder to the user, such as "Chrome on Mac". */
  label: string;
  tokenHash: string;
  createdAt: number;
}

function getScopedTokenCollection(userId: string) {
  return getUserReference(userId).collection('scopedTokens') as CollectionReference<
    ScopedTokenDocument & { formatVersion: number }
  >;
}

export function findScopedTokens(userId: string, scope: TokenScope): Promise<ScopedTokenDocument[]> {
  return getQueryData(getScopedTokenCollection(userId).where('scope', '==', scope));
}

export async function findScopedTokenByHash(
  userId: string,
  tokenHash: string,
): Promise<ScopedTokenDocument | undefined> {
  return (await getQueryData(getScopedTokenCollection(userId).where('tokenHash', '==', tokenHash)))[0];
}

export function putScopedToken(changes: ChangeSet, document: ScopedTokenDocument): void {
  changes.batch.set(getScopedTokenCollection(changes.user.id).doc(document.id), {
    ...document,
    formatVersion: FORMAT_VERSION,
  });
  changes.updateUser({});
}

export function deleteScopedToken(changes: ChangeSet, id: string): void {
  changes.batch.delete(getScopedTokenCollection(changes.user.id).doc(id));
  changes.updateUser({});
}
