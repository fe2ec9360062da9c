export const REFUSAL_CODES = [
  'invalid-argument',
  'not-found',
  'unauthenticated',
  // Reserved for a deleted or merged account: the app signs out when it receives this code.
  'permission-denied',
  'resource-exhausted',
  'failed-precondition',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** A request that was understood and refused. `message` and `detail` are shown to the user. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly detail: string | null = null,
  ) {
    super(message);
  }
}

export type MediaStoreFailure = 'timeout' | 'refused' | 'expired';

/** A failed transfer to or from a signed media URL. Callers retry with a new URL. */
export class MediaStoreError extends Error {
  override readonly name = 'MediaStoreError';

  constructor(
    readonly failure: MediaStoreFailure,
    message: string,
  ) {
    super(message);
  }
}
