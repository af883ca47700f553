import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_URL, SERVER_URL } from './e2e/support/environment';
import type { PhoneOptions } from './e2e/support/fixtures';

const START_TIMEOUT_MS = 300_000;

const portVariables = {
  JOBROLL_PREVIEW_PORT: new URL(PREVIEW_URL).port,
  JOBROLL_SERVER_PORT: new URL(SERVER_URL).port,
};

export default defineConfig<PhoneOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: 2, cameraScene: 'kitchen-before' },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: 'poetry -C server run python -m dev --temporary',
      url: `${SERVER_URL}/health`,
      env: portVariables,
      timeout: START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      name: 'preview',
      // Each test starts with an empty HTTP cache, so one bundle loads faster than Vite's modules.
      command: 'vite build --logLevel error && vite preview',
      url: PREVIEW_URL,
      // React reports invalid markup only in its development build.
      env: { ...portVariables, NODE_ENV: 'development' },
      timeout: START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
