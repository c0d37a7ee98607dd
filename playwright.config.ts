import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The Firestore emulator can send a snapshot's read time before a document created earlier, and the
  // SDK then discards that document as stale. A test that passes on retry is reported as flaky.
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
