import { RefusalError } from '@quipstash/core/errors';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { BackendContext } from '../../context';
import { updateExpiringDocument } from '../../models/expiringDocuments';
import { computeKeyedHash } from './keyedHash';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one use by `subject` across all instances, and throws once the window holds `maxCount` uses. */
export async function enforceRateLimit(
  context: BackendContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const id = computeKeyedHash(context.signingSecret, limit.name, subject);
  await updateExpiringDocument(
    'rateLimits',
    id,
    now,
    (counter = { count: 0, expiresAt: now + limit.windowMs }) => {
      if (counter.count >= limit.maxCount) {
        const delay = formatDistanceStrict(counter.expiresAt, now, { roundingMethod: 'ceil' });
        throw new RefusalError('resource-exhausted', `Too many tries. Try again in ${delay}.`);
      }
      return { ...counter, count: counter.count + 1 };
    },
  );
}
