import { defineConfig } from '@playwright/test';
import {
  API_URL,
  APP_URL,
  BROWSER_OPTIONS,
  DATABASE_URL,
  DEV_PORT,
} from './e2e/support/environment';

// A cold build of the preview takes minutes.
const serverOptions = { reuseExistingServer: !process.env.CI, timeout: 15 * 60_000 };

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    // Not an Indian zone, so that a time shown in the device's zone fails a flow.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: BROWSER_OPTIONS,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 900_000, workers: 1 },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npm run dev:once --prefix server',
      url: `${API_URL}/health`,
      env: { DEV_PORT, DATABASE_URL },
    },
    {
      ...serverOptions,
      command: 'npm run preview --workspace dev',
      url: APP_URL,
      env: { DEV_PORT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
});
