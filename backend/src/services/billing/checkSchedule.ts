import { DAY_MS, HOUR_MS } from '@quipstash/core/clock';

/** Bounds how long a refund, or a recovered payment, goes unnoticed. */
const CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** A store can report a renewal late, so every sweep checks for this long after expiry. */
const LATE_RENEWAL_WINDOW_MS = HOUR_MS;
/** Both stores stop retrying a failed payment within 60 days. */
const RECOVERY_WINDOW_MS = 60 * DAY_MS;

/** When to ask the store again about a subscription that expires at `expiresAt`, or null for never. */
export function getNextCheckTime(expiresAt: number, now: number): number | null {
  if (now > expiresAt + RECOVERY_WINDOW_MS) return null;
  if (now > expiresAt + LATE_RENEWAL_WINDOW_MS) return now + CHECK_INTERVAL_MS;
  return Math.min(expiresAt, now + CHECK_INTERVAL_MS);
}
