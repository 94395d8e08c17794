import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium.js';
import { getPorts, LOOPBACK_HOST } from './dev/stack/config.js';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 150_000,
  expect: { timeout: 20_000 },
  // Each test has its own users and fields, so the workers share the emulators.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${getPorts().app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Budapest',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
