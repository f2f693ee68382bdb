import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './e2e/support/chromium';
import { PHONES } from './e2e/support/phones';

export default defineConfig({
  globalSetup: './e2e/support/servePreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: createLaunchOptions(),
    viewport: PHONES[390].viewport,
    hasTouch: true,
    locale: 'en-ES',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 180_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
