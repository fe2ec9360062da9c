import { RefusalError } from '@quipstash/core/errors';
import { NO_MEDIA_MESSAGE } from '@quipstash/core/models/importJob';

const SHARE_ADVICE = 'Save it to your phone, then share the file.';

const DETAIL_BY_REASON = {
  absent: null,
  blocked: `The site blocked us. ${SHARE_ADVICE}`,
  noFile: `The site offers no file for this video. ${SHARE_ADVICE}`,
  unreachable: "We couldn't reach the site. Check the link, or retry later.",
};
export type NoMediaReason = keyof typeof DETAIL_BY_REASON;

export class NoMediaError extends RefusalError {
  constructor(readonly reason: NoMediaReason) {
    super('not-found', NO_MEDIA_MESSAGE, DETAIL_BY_REASON[reason]);
  }
}

/** A rejection handler that returns a refusal as a value and rethrows any other error. */
export function captureRefusal(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  throw error;
}

/** Returns the result of the first attempt that is not refused. When all are, throws the first refusal. */
export async function tryInOrder<T>(attempts: (() => Promise<T>)[]): Promise<T> {
  let firstRefusal: RefusalError | undefined;
  for (const runAttempt of attempts) {
    try {
      return await runAttempt();
    } catch (error) {
      const refusal = captureRefusal(error);
      firstRefusal ??= refusal;
    }
  }
  throw firstRefusal ?? new NoMediaError('noFile');
}
