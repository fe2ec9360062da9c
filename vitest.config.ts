import { join } from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': join(import.meta.dirname, 'frontend/src') } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,frontend,backend,extension,dev}/**/*.test.ts', 'test/unit/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['test/{rules,api}/**/*.test.ts'],
          globalSetup: 'test/support/startBackend.ts',
          // Tests move the backend's clock, which all files share.
          fileParallelism: false,
        },
      },
      { extends: true, test: { name: 'native', include: ['test/native/**/*.test.ts'] } },
      { extends: true, test: { name: 'release', include: ['test/release/**/*.test.ts'] } },
    ],
  },
});
