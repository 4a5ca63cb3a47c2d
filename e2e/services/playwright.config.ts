import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

const { launchOptions } = baseConfig.use;

/** The browser tests that need a program besides PostgreSQL and Chromium. */
export default defineConfig(baseConfig, {
  globalSetup: '../support/export-preview.ts',
  outputDir: '../../test-results',
  testIgnore: [],
  use: {
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--allow-loopback-in-peer-connection'] },
  },
});
