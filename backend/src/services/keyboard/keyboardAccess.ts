import type { KeyboardAccess } from '@quipstash/core/api/keyboard';
import { RefusalError } from '@quipstash/core/errors';
import { SIGNED_URL_TTL_SECONDS } from '@quipstash/core/limits';
import { getUserMediaKey } from '@quipstash/core/mediaKeys';

import type { BackendContext } from '../../context';
import { createScopedToken, revokeScopedToken, verifyScopedToken } from '../accounts/scopedTokens';

/** Null unless `token` is a valid keyboard token of an active account. */
function findGrant(token: string) {
  return verifyScopedToken(token, 'keyboard').catch((error: unknown) => {
    if (error instanceof RefusalError) return null;
    throw error;
  });
}

export async function getKeyboardAccess(
  context: BackendContext,
  userId: string,
  currentToken: string | null,
): Promise<KeyboardAccess> {
  const apiUrl = `${context.functionsUrl}/api`;
  if (currentToken !== null && (await findGrant(currentToken))?.user.id === userId)
    return { apiUrl, token: currentToken };
  const { token } = await createScopedToken(context, userId, { scope: 'keyboard', label: 'Keyboard' });
  return { apiUrl, token };
}

/** Does nothing for a token that is already invalid. */
export async function revokeKeyboardToken(token: string): Promise<void> {
  const grant = await findGrant(token);
  if (grant) await revokeScopedToken(grant.user.id, 'keyboard', grant.tokenId);
}

/** The key is derived from the token's owner, so a token cannot name another user's media. */
export async function signKeyboardUrl(
  context: BackendContext,
  token: string,
  fileName: string,
): Promise<string> {
  const { user } = await verifyScopedToken(token, 'keyboard');
  return context.mediaStore.getSignedUrl(getUserMediaKey(user.id, fileName), SIGNED_URL_TTL_SECONDS);
}
