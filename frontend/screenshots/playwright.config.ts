import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig({
  ...tests,
  testDir: '.',
  globalSetup: '../test/support/server.ts',
  use: { ...tests.use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
});
