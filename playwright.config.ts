import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, APP_URL } from '@/e2e/support/addresses';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-bundle.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: 'npx tsx e2e/support/serve.ts',
    url: `${API_URL}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    env: { BROWSER: 'none', CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
