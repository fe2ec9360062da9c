import { isPhoneNumber, type CodeAttempt } from '@quipstash/core/api/accounts';
import { HOUR_MS } from '@quipstash/core/clock';
import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';

import type { BackendContext } from '../../context';
import { getQueryData, getUsersCollection } from '../../models/references';
import { assertUserIsActive, createAccountClosedError, createUser, findUser } from '../../models/users';
import { enforceRateLimit, type RateLimit } from './rateLimit';
import { consumeSignInCode } from './signInCodes';

const DEVICE_ACCOUNTS_PER_CALLER: RateLimit = {
  name: 'deviceAccountsPerCaller',
  maxCount: 30,
  windowMs: HOUR_MS,
};

async function findAuthUser(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  return (await getAuth().getUsers([identifier])).users[0];
}

export function getAddressField(address: string): 'email' | 'phoneNumber' {
  return isPhoneNumber(address) ? 'phoneNumber' : 'email';
}

/**
 * Looks in user documents, which only the server writes. The address on a Firebase Auth user is not proof
 * of ownership, because a client can set it without verification.
 */
export async function findUserIdByAddress(address: string): Promise<string | undefined> {
  const users = await getQueryData(getUsersCollection().where(getAddressField(address), '==', address));
  return users.find((user) => user.status === 'active')?.id;
}

export async function findOrCreateAccount(context: BackendContext, address: string): Promise<string> {
  const existingId = await findUserIdByAddress(address);
  if (existingId) return existingId;
  const { uid } = await getAuth().createUser({});
  await createUser(
    { id: uid, email: null, phoneNumber: null, [getAddressField(address)]: address },
    context.clock.now(),
  );
  return uid;
}

/** Returns a Firebase custom token. */
export async function signInWithCode(
  context: BackendContext,
  attempt: CodeAttempt,
  ipAddress: string,
): Promise<string> {
  await consumeSignInCode(context, attempt, ipAddress);
  return getAuth().createCustomToken(await findOrCreateAccount(context, attempt.address));
}

/** Creates the user document of a device account. */
export async function openAccount(context: BackendContext, userId: string, ipAddress: string): Promise<void> {
  const user = await findUser(userId);
  if (user) return assertUserIsActive(user);
  // An ID token stays valid for up to an hour after its account was purged.
  if (!(await findAuthUser({ uid: userId }))) throw createAccountClosedError();
  await enforceRateLimit(context, DEVICE_ACCOUNTS_PER_CALLER, ipAddress);
  await createUser({ id: userId, email: null, phoneNumber: null }, context.clock.now());
}
