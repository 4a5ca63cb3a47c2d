import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/test/**/*.test.ts', 'packages/*/test/**/*.test.ts'],
    setupFiles: ['./packages/protocol/test/support/seed-properties.ts'],
    // Each test creates its own data, so test files can share their imported modules.
    isolate: false,
    // Each worker runs a server with up to 10 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    execArgv: ['--max-semi-space-size=64'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
  },
});
