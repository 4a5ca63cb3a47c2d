import { defineConfig } from '@playwright/test';
import { getChromePath } from 'chrome-launcher';

export default defineConfig({
  globalSetup: './support/export-preview.ts',
  outputDir: '../test-results',
  testIgnore: '**/services/**',
  reporter: 'list',
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      // CHROME_PATH overrides the search for an installed Chromium or Chrome.
      executablePath: getChromePath(),
      args: ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'],
    },
  },
});
