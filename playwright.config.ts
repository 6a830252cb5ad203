import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/testing/globalSetup.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  // An analysis may take 20 s.
  expect: { timeout: 25_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
});
