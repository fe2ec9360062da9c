import { retry } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_RETRY_COUNT = 60;
const BASE_DELAY_MS = 10;
const MAX_DELAY_MS = 500;
const CONFLICT_STATUSES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

export function hasGrpcStatus(error: unknown, statuses: GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.includes(error.code as GrpcStatus);
}

/**
 * Repeats a read followed by a write with a precondition until no other writer intervenes.
 * Under contention this is much faster than a Firestore transaction, which waits for locks.
 */
export function retryOnConflict<T>(readAndWrite: () => Promise<T>): Promise<T> {
  return retry(readAndWrite, {
    retries: MAX_RETRY_COUNT,
    delay: (attemptIndex) => Math.random() * Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptIndex),
    shouldRetry: (error) => hasGrpcStatus(error, CONFLICT_STATUSES),
  });
}
