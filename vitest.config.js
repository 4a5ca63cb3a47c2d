import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/test/**/*.test.ts', 'packages/*/test/**/*.test.ts'],
    setupFiles: ['./packages/protocol/test/support/seed-properties.ts'],
    runner: './apps/server/test/support/vitest-runner.ts',
    // Each test creates its own data, so test files can share their imported modules.
    isolate: false,
    // Jest uses the other half of the cores. Each worker opens up to 20 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(3, Math.ceil(availableParallelism() / 2)),
    execArgv: ['--max-semi-space-size=64'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000, interval: 25 } },
  },
});
