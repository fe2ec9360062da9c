import { randomInt } from 'node:crypto';

import { isPhoneNumber, type CodeAttempt } from '@quipstash/core/api/accounts';
import { HOUR_MS, MINUTE_MS } from '@quipstash/core/clock';
import { RefusalError } from '@quipstash/core/errors';

import type { BackendContext } from '../../context';
import { updateExpiringDocument } from '../../models/expiringDocuments';
import { computeKeyedHash } from './keyedHash';
import { enforceRateLimit, type RateLimit } from './rateLimit';

const CODE_TTL_MINUTES = 10;
const MAX_GUESS_COUNT = 5;
const CODES_PER_ADDRESS: RateLimit = { name: 'codesPerAddress', maxCount: 6, windowMs: HOUR_MS };
// A mobile carrier puts many phones behind one IP address.
const CODES_PER_CALLER: RateLimit = { name: 'codesPerCaller', maxCount: 60, windowMs: HOUR_MS };
const GUESSES_PER_CALLER: RateLimit = { name: 'guessesPerCaller', maxCount: 300, windowMs: HOUR_MS };

function getCodeDocumentId(context: BackendContext, address: string): string {
  return computeKeyedHash(context.signingSecret, 'signInAddress', address);
}

function hashCode(context: BackendContext, { address, code }: CodeAttempt): string {
  return computeKeyedHash(context.signingSecret, 'signInCode', address, code);
}

async function deliverCode(
  { mailSender, smsSender }: BackendContext,
  { address, code }: CodeAttempt,
): Promise<void> {
  const subject = `${code} is your Quipstash code`;
  const text = `${subject}. It works once and expires in ${CODE_TTL_MINUTES} minutes. If you didn't ask for it, ignore this message.`;
  if (!isPhoneNumber(address)) return mailSender.sendMail({ to: address, subject, text });
  if (!smsSender)
    throw new RefusalError('failed-precondition', "We can't text codes yet. Use an email address.");
  return smsSender.sendSms({ to: address, text });
}

/** Replaces any earlier code for `address`. */
export async function sendSignInCode(
  context: BackendContext,
  address: string,
  ipAddress: string,
): Promise<void> {
  await enforceRateLimit(context, CODES_PER_CALLER, ipAddress);
  await enforceRateLimit(context, CODES_PER_ADDRESS, address);
  const now = context.clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await updateExpiringDocument('signInCodes', getCodeDocumentId(context, address), now, () => ({
    codeHash: hashCode(context, { address, code }),
    guessCount: 0,
    expiresAt: now + CODE_TTL_MINUTES * MINUTE_MS,
  }));
  await deliverCode(context, { address, code });
}

/** Throws unless the code is correct. A guess is answered only after it has been counted atomically. */
export async function consumeSignInCode(
  context: BackendContext,
  attempt: CodeAttempt,
  ipAddress: string,
): Promise<void> {
  await enforceRateLimit(context, GUESSES_PER_CALLER, ipAddress);
  const id = getCodeDocumentId(context, attempt.address);
  const unusedCode = await updateExpiringDocument('signInCodes', id, context.clock.now(), (stored) => {
    if (!stored) throw new RefusalError('failed-precondition', 'That code has expired. Ask for a new one.');
    if (stored.guessCount >= MAX_GUESS_COUNT)
      throw new RefusalError('failed-precondition', 'Too many wrong codes. Ask for a new one.');
    return stored.codeHash === hashCode(context, attempt)
      ? null
      : { ...stored, guessCount: stored.guessCount + 1 };
  });
  if (unusedCode)
    throw new RefusalError('invalid-argument', "That code isn't right. Check it and try again.");
}
