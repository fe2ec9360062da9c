import { utc } from '@date-fns/utc';
import { formatISO, startOfMonth } from 'date-fns';

import type { TagQuota, User } from './models/user';

export const FREE_TAG_LIMIT = 50;

type PlanFields = Pick<User, 'plan' | 'proExpiresAt'>;

export interface QuotaStatus extends TagQuota {
  /** Null for Pro. */
  limit: number | null;
  /** Infinity for Pro. */
  remaining: number;
}

export function getPeriodStart(now: number): string {
  return formatISO(startOfMonth(now, { in: utc }), { representation: 'date' });
}

export function isProActive(user: PlanFields, now: number): boolean {
  return user.plan === 'pro' && user.proExpiresAt !== null && user.proExpiresAt > now;
}

export function getQuotaStatus(user: PlanFields & Pick<User, 'tagQuota'>, now: number): QuotaStatus {
  const periodStart = getPeriodStart(now);
  const used = user.tagQuota.periodStart === periodStart ? user.tagQuota.used : 0;
  if (isProActive(user, now)) return { periodStart, used, limit: null, remaining: Infinity };
  return { periodStart, used, limit: FREE_TAG_LIMIT, remaining: Math.max(0, FREE_TAG_LIMIT - used) };
}
