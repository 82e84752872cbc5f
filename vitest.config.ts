import { defineConfig } from 'vitest/config';

import { loadEnvFiles } from './dev/load-env-files.ts';

loadEnvFiles();

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['packages/domain/test/**/*.test.ts'],
          // No rule may depend on the time zone of the device.
          env: { TZ: 'America/Los_Angeles' },
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts', 'dev/test/**/*.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          env: { TZ: 'UTC' },
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
