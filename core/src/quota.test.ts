import { expect, test, vi } from 'vitest';

import { getPeriodStart, getQuotaStatus } from './quota';

const JANUARY_15 = Date.UTC(2027, 0, 15);
const FEBRUARY_1 = Date.UTC(2027, 1, 1);
const freeUser = { plan: 'free', proExpiresAt: null, tagQuota: { periodStart: '2027-01-01', used: 50 } };
const proUser = { plan: 'pro', proExpiresAt: JANUARY_15, tagQuota: { periodStart: '2027-01-01', used: 200 } };

test.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'the period starts at midnight UTC in time zone %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(getPeriodStart(FEBRUARY_1 - 1)).toBe('2027-01-01');
    expect(getPeriodStart(FEBRUARY_1)).toBe('2027-02-01');
  },
);

test('a free user who has used 50 has none left', () => {
  expect(getQuotaStatus(freeUser, JANUARY_15)).toMatchObject({ limit: 50, remaining: 0 });
});

test('a new period starts at 0 used', () => {
  expect(getQuotaStatus(freeUser, FEBRUARY_1)).toMatchObject({ used: 0, remaining: 50 });
});

test('Pro has no limit', () => {
  expect(getQuotaStatus(proUser, JANUARY_15 - 1)).toMatchObject({ limit: null, remaining: Infinity });
});

test('when Pro expires, the free limit applies to the uses of the current period', () => {
  expect(getQuotaStatus(proUser, JANUARY_15)).toMatchObject({ limit: 50, used: 200, remaining: 0 });
});
