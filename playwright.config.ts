import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8123);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      testMatch: 'screens.ts',
      workers: 1,
      timeout: 1_800_000,
    },
  ],
  webServer: {
    command: `npm run preview:build && serve --single --no-request-logging --no-clipboard --listen tcp://127.0.0.1:${PORT} dev/dist`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
