import { RefusalError } from '@quipstash/core/errors';
import { GIGABYTE, MAX_ACCOUNT_BYTES } from '@quipstash/core/limits';
import type { User } from '@quipstash/core/models/user';

export function assertStorageAvailable(user: User, addedBytes: number): void {
  if (user.storageBytes + addedBytes <= MAX_ACCOUNT_BYTES) return;
  throw new RefusalError(
    'failed-precondition',
    'Your library is full',
    `It holds up to ${MAX_ACCOUNT_BYTES / GIGABYTE} GB. Delete some memes, then retry.`,
  );
}
