import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { root: import.meta.dirname, fileParallelism: false, hookTimeout: 900_000 },
});
