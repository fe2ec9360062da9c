import { defineConfig } from '@playwright/test';

import { getOrigin } from '../dev/shared/addresses';
import { getChromiumOptions } from './support/chromium';
import { ports } from './support/testSettings';

export default defineConfig({
  testDir: 'browser',
  outputDir: 'results',
  globalSetup: './support/startWebApp.ts',
  tsconfig: '../tsconfig.json',
  // Tests move the backend's clock, which all workers would share.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    baseURL: getOrigin(ports.app),
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: getChromiumOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
