import { randomUUID } from 'node:crypto';

import { RefusalError } from '@quipstash/core/errors';
import { getPeriodStart } from '@quipstash/core/quota';
import { GrpcStatus } from 'firebase-admin/firestore';

import type { UserDocument } from './documents';
import { hasGrpcStatus } from './optimisticRetry';
import { FORMAT_VERSION, getUserReference } from './references';

export function createAccountClosedError(): RefusalError {
  return new RefusalError('permission-denied', 'This account no longer exists');
}

export function assertUserIsActive(user: UserDocument | undefined): asserts user is UserDocument {
  if (user?.status !== 'active') throw createAccountClosedError();
}

export async function findUser(userId: string): Promise<UserDocument | undefined> {
  return (await getUserReference(userId).get()).data();
}

export async function isUserActive(userId: string): Promise<boolean> {
  return (await findUser(userId))?.status === 'active';
}

export async function getActiveUser(userId: string): Promise<UserDocument> {
  const user = await findUser(userId);
  assertUserIsActive(user);
  return user;
}

/** Does nothing when the document exists. */
export async function createUser(
  identity: Pick<UserDocument, 'id' | 'email' | 'phoneNumber'>,
  now: number,
): Promise<void> {
  try {
    await getUserReference(identity.id).create({
      ...identity,
      formatVersion: FORMAT_VERSION,
      sequence: 1,
      status: 'active',
      mergeTargetId: null,
      plan: 'free',
      proExpiresAt: null,
      billingAccountId: randomUUID(),
      tagQuota: { periodStart: getPeriodStart(now), used: 0 },
      storageBytes: 0,
      createdAt: now,
    });
  } catch (error) {
    if (!hasGrpcStatus(error, [GrpcStatus.ALREADY_EXISTS])) throw error;
  }
}
