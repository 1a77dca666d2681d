import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/domain,servers/api,apps/shared,dev}/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
