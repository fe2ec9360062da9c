import { RefusalError } from '@quipstash/core/errors';
import type { Request } from 'firebase-functions/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const MAX_REQUESTS_PER_MINUTE = 3000;

// Counted in each instance's memory, so that refusing a request flood costs no Firestore operation.
const limiter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });

/** Google's front end appends the client's address to X-Forwarded-For; earlier entries are client input. */
export function getIpAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

export async function enforceCallerLimit(callerKey: string): Promise<void> {
  await limiter.consume(callerKey).catch(() => {
    throw new RefusalError('resource-exhausted', 'Too many requests. Try again in a minute.');
  });
}
