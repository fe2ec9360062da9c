// Revocable bearer tokens for clients that cannot hold a Firebase session. A token is `{userId}.{secret}`.
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { RefusalError } from '@quipstash/core/errors';
import { orderBy } from 'es-toolkit';

import type { BackendContext } from '../../context';
import { commitChanges, type ChangeSet } from '../../models/changeSet';
import type { UserDocument } from '../../models/documents';
import {
  deleteScopedToken,
  findScopedTokenByHash,
  findScopedTokens,
  putScopedToken,
  type ScopedTokenDocument,
  type TokenScope,
} from '../../models/scopedTokens';
import { findUser } from '../../models/users';

const MAX_TOKENS_PER_SCOPE = 20;
const SECRET_BYTES = 32;
const TOKEN_PATTERN = /^(?<userId>[a-zA-Z0-9][\w-]{0,127})\.[\w-]+$/;

export interface ScopedTokenRequest {
  scope: TokenScope;
  label: string;
  /** Replaces the user's token that has this id. Defaults to a new id. */
  id?: string;
}

export interface CreatedScopedToken {
  id: string;
  /** Only its hash is stored, so it cannot be read again. */
  token: string;
}

export type ScopedTokenSummary = Pick<ScopedTokenDocument, 'id' | 'label' | 'createdAt'>;

// The secret is too long for a brute-force search, so the hash needs no key.
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Newest first. */
export async function listScopedTokens(userId: string, scope: TokenScope): Promise<ScopedTokenSummary[]> {
  const documents = orderBy(await findScopedTokens(userId, scope), ['createdAt'], ['desc']);
  return documents.map(({ id, label, createdAt }) => ({ id, label, createdAt }));
}

/** Stages a new token, and the deletion of the oldest ones that exceed `MAX_TOKENS_PER_SCOPE`. */
export async function stageScopedToken(
  changes: ChangeSet,
  { scope, label, id = randomUUID() }: ScopedTokenRequest,
  now: number,
): Promise<CreatedScopedToken> {
  const otherTokens = (await listScopedTokens(changes.user.id, scope)).filter((other) => other.id !== id);
  for (const evicted of otherTokens.slice(MAX_TOKENS_PER_SCOPE - 1)) deleteScopedToken(changes, evicted.id);
  const token = `${changes.user.id}.${randomBytes(SECRET_BYTES).toString('base64url')}`;
  putScopedToken(changes, { id, scope, label, tokenHash: hashToken(token), createdAt: now });
  return { id, token };
}

export function createScopedToken(
  context: BackendContext,
  userId: string,
  request: ScopedTokenRequest,
): Promise<CreatedScopedToken> {
  return commitChanges(userId, (changes) => stageScopedToken(changes, request, context.clock.now()));
}

/** Throws `unauthenticated` unless `token` has `scope`, is not revoked and belongs to an active account. */
export async function verifyScopedToken(
  token: string,
  scope: TokenScope,
): Promise<{ user: UserDocument; tokenId: string }> {
  const userId = TOKEN_PATTERN.exec(token)?.groups?.userId;
  const [user, document] = userId
    ? await Promise.all([findUser(userId), findScopedTokenByHash(userId, hashToken(token))])
    : [];
  if (user?.status !== 'active' || document?.scope !== scope)
    throw new RefusalError('unauthenticated', 'No longer connected to your Quipstash account');
  return { user, tokenId: document.id };
}

/** Does nothing when the user has no token with this `scope` and `id`. */
export function revokeScopedToken(userId: string, scope: TokenScope, id: string): Promise<void> {
  return commitChanges(userId, async (changes) => {
    if ((await findScopedTokens(userId, scope)).some((document) => document.id === id))
      deleteScopedToken(changes, id);
  });
}
