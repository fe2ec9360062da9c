import { randomInt } from 'node:crypto';

import {
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_TTL_MS,
} from '@quipstash/core/api/extension';
import { HOUR_MS } from '@quipstash/core/clock';
import { RefusalError } from '@quipstash/core/errors';
import { range } from 'es-toolkit';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import {
  deletePairingCode,
  findPairingCodeByHash,
  findPairingCodeByUserId,
  putPairingCode,
} from '../../models/pairingCodes';
import { computeKeyedHash } from '../accounts/keyedHash';
import { enforceRateLimit, type RateLimit } from '../accounts/rateLimit';
import { stageScopedToken } from '../accounts/scopedTokens';

const CODES_PER_USER: RateLimit = { name: 'pairingCodesPerUser', maxCount: 20, windowMs: HOUR_MS };
const GUESSES_PER_CALLER: RateLimit = {
  name: 'pairingGuessesPerCaller',
  maxCount: 20,
  windowMs: PAIRING_CODE_TTL_MS,
};

function hashPairingCode({ signingSecret }: BackendContext, code: string): string {
  return computeKeyedHash(signingSecret, 'pairingCode', code);
}

function createInvalidCodeError(): RefusalError {
  return new RefusalError(
    'invalid-argument',
    'That code is wrong, used or expired',
    'Check it, or get a new one in the app.',
  );
}

export async function createPairingCode(context: BackendContext, userId: string): Promise<string> {
  await enforceRateLimit(context, CODES_PER_USER, userId);
  const code = range(PAIRING_CODE_LENGTH)
    .map(() => PAIRING_CODE_ALPHABET.charAt(randomInt(PAIRING_CODE_ALPHABET.length)))
    .join('');
  const expiresAt = context.clock.now() + PAIRING_CODE_TTL_MS;
  await commitChanges(userId, (changes) =>
    putPairingCode(changes, hashPairingCode(context, code), expiresAt),
  );
  return code;
}

/** Exchanges `code` for an extension token. */
export async function pairBrowser(
  context: BackendContext,
  { code, label }: { code: string; label: string },
  ipAddress: string,
): Promise<string> {
  await enforceRateLimit(context, GUESSES_PER_CALLER, ipAddress);
  const now = context.clock.now();
  const match = await findPairingCodeByHash(hashPairingCode(context, code));
  if (!match || match.expiresAt <= now) throw createInvalidCodeError();

  return commitChanges(match.userId, async (changes) => {
    // Read again under the commit's precondition, so that concurrent requests cannot both use the code.
    if ((await findPairingCodeByUserId(match.userId))?.codeHash !== match.codeHash)
      throw createInvalidCodeError();
    deletePairingCode(changes);
    return (await stageScopedToken(changes, { scope: 'extension', label }, now)).token;
  });
}
