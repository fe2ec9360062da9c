import { DAY_MS, MINUTE_MS } from '@quipstash/core/clock';
import { expect, test, vi } from 'vitest';

import { describePack, readSetupStatus } from './setupStatus';

const NOW = Date.UTC(2027, 0, 15);

function createPlatform(getKeyboardStatus, markerText) {
  return {
    keyboardBridge: { getKeyboardStatus, getPhoneSystem: () => 'ios' },
    files: { readText: async () => markerText ?? Promise.reject(new Error('No such file')) },
    clock: { now: () => NOW },
    logError: vi.fn(),
  };
}

test.each([
  ['on', 'missing', null, 'on', 'unknown'],
  ['on', 'recent', `${NOW - MINUTE_MS}`, 'on', 'on'],
  ['on', 'old', `${NOW - DAY_MS}`, 'on', 'unknown'],
  ['on', 'damaged', 'not a number', 'on', 'unknown'],
  ['unknown', 'recent', `${NOW - MINUTE_MS}`, 'on', 'on'],
  ['unknown', 'old', `${NOW - DAY_MS}`, 'unknown', 'unknown'],
  ['off', 'recent', `${NOW - MINUTE_MS}`, 'off', 'unknown'],
])(
  'system status %s with a %s Full Access marker',
  async (status, _kind, markerText, keyboard, fullAccess) => {
    const platform = createPlatform(async () => status, markerText);

    expect(await readSetupStatus(platform)).toMatchObject({ keyboard, fullAccess });
  },
);

test('a failed status check reads as unknown', async () => {
  const platform = createPlatform(() => Promise.reject(new Error('SecurityException')), null);

  expect(await readSetupStatus(platform)).toMatchObject({ keyboard: 'unknown' });
});

test('a partly downloaded pack gives both counts', () => {
  expect(describePack({ memeCount: 1200, downloadedCount: 10 }, true)).toBe(
    '1,200 memes, 10 ready to send offline',
  );
});

test('a missing pack asks for a connection while offline', () => {
  expect(describePack(null, false)).toBe('Connect to the internet to sync.');
});
