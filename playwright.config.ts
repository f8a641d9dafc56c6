import { defineConfig } from '@playwright/test';

import {
  getChromiumLaunchOptions,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './test/browser/support/preview';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  // Many tests only wait for real-time audio, so three workers fit on two cores.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `sirv dist/preview --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
});
