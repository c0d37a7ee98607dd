import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // Listeners on a member's own documents can miss their creation on the emulator: see LiveDocument.
  retries: 1,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/Lima',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
