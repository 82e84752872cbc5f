import { defineConfig } from 'vitest/config';

import { loadEnvFiles } from '../dev/load-env-files.ts';

loadEnvFiles();

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.test.ts'],
    globalSetup: '../apps/server/test/global-setup.ts',
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
});
