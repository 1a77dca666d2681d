import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,servers/api,apps/shared,dev}/test/**/*.test.ts'],
    // Server tests mostly wait on PostgreSQL, so more workers than cores still helps.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
