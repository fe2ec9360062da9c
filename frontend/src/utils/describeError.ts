import { MediaStoreError, RefusalError } from '@quipstash/core/errors';

/** How SQLite, Android and iOS report a full disk. */
const DISK_FULL_PATTERN = /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|enough space/i;
const CONNECTION_MESSAGE = "Can't reach Quipstash. Check your connection and try again.";

/** A sentence for the user. */
export function describeError(error: unknown, fallback = 'Something went wrong. Try again.'): string {
  if (error instanceof RefusalError)
    return error.detail ? `${error.message}. ${error.detail}` : error.message;
  if (!(error instanceof Error)) return fallback;
  if (error instanceof MediaStoreError || error.name === 'FirebaseError') return CONNECTION_MESSAGE;
  return DISK_FULL_PATTERN.test(error.message)
    ? 'Your phone is out of space. Free some up and try again.'
    : fallback;
}
