import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

// These tests need programs that `npm test` does not require, such as ffmpeg.
export default defineConfig({
  test: { ...baseConfig.test, include: ['apps/server/test/services/*.services.ts'] },
});
