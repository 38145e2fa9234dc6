import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/cli/prerequisites.js';
import { APP_URL } from './dev/emulators.js';

export default defineConfig({
  testDir: 'test/e2e',
  // The tests share one Functions emulator project, which each of them resets.
  workers: 1,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 360, height: 640 },
    // Far from IST, so that any use of the device's time zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
});
