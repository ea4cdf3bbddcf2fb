import { defineConfig } from '@playwright/test';

import { findChromium } from '../scripts/findChromium';

const PREVIEW_PORT = 8090;

// PREVIEW_URL selects a running `npm run dev` instead of the export in dev/dist.
const externalUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `${__dirname}/../test-results`,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  maxFailures: 6,
  // Long presses and drags depend on timing, which a loaded CI machine can disturb.
  retries: process.env.CI ? 1 : 0,
  use: {
    baseURL: externalUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: externalUrl
    ? undefined
    : {
        command: `npm exec --workspace dev -- expo serve --port ${PREVIEW_PORT}`,
        cwd: `${__dirname}/..`,
        port: PREVIEW_PORT,
      },
});
