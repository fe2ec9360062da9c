import type { CodeAttempt } from '@quipstash/core/api/accounts';
import { RefusalError } from '@quipstash/core/errors';
import { getSignInAddress } from '@quipstash/core/models/user';
import { getAuth } from 'firebase-admin/auth';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import type { UserDocument } from '../../models/documents';
import { startClosingAccount } from './closeAccount';
import { findUserIdByAddress, getAddressField } from './signIn';
import { consumeSignInCode } from './signInCodes';

/** Returns a custom token for the account that holds the library afterwards. */
export async function linkAddress(
  context: BackendContext,
  user: UserDocument,
  attempt: CodeAttempt,
  ipAddress: string,
): Promise<string> {
  if (getSignInAddress(user) !== null) {
    throw new RefusalError('failed-precondition', 'This account already has a sign-in address');
  }
  await consumeSignInCode(context, attempt, ipAddress);
  const existingId = await findUserIdByAddress(attempt.address);
  if (existingId) await startClosingAccount(context, user.id, existingId);
  else
    await commitChanges(user.id, (changes) =>
      changes.updateUser({ [getAddressField(attempt.address)]: attempt.address }),
    );
  return getAuth().createCustomToken(existingId ?? user.id);
}
