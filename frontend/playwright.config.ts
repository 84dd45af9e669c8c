import { defineConfig } from '@playwright/test';
import { chromiumOnPath } from '../scripts/chromium.cjs';

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/support/server.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only at the second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumOnPath },
  },
});
