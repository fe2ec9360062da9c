import { test as baseTest, expect } from '@playwright/test';
import { getFirestore } from 'firebase-admin/firestore';

import { callDevTools } from '../../dev/shared/devTools';
import { AppDriver } from './appDriver';
import { getBackendContext } from './backend';
import { ports } from './testSettings';

/** Adds the `app` fixture, which fails a test whose page throws an uncaught error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, provideFixture) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    // Every browser test is the same caller, so each starts with fresh rate limits.
    getBackendContext();
    await getFirestore().recursiveDelete(getFirestore().collection('rateLimits'));

    await provideFixture(new AppDriver(page));

    await callDevTools(ports, 'setClockOffset', 0);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
