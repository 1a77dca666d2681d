import { getLaunchOptions, PHONE_CONTEXT } from '@placard/dev/support/chromium';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/build.setup.ts',
  fullyParallel: true,
  workers: 4,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    // Not New York, so that any use of the device's time zone fails a test.
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
});
