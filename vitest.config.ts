import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,servers/api,apps/shared,dev}/test/**/*.test.ts'],
    // More workers can exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
