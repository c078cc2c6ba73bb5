import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';

const previewPort = process.env.PREVIEW_PORT ?? '8091';
const previewFlags = process.env.PREVIEW_FLAGS ?? '';
const baseURL = `http://localhost:${previewPort}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.e2e.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev:app -- --localhost --port ${previewPort} ${previewFlags}`,
    url: `${baseURL}/status`,
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
