import { test as baseTest, type BrowserContext } from '@playwright/test';
import type { TFunction } from 'i18next';
import { writeFile } from 'node:fs/promises';

import { createI18n } from '@/i18n/createI18n';
import { resolveLanguage } from '@/i18n/languages';
import type { resources } from '@/i18n/resources';

import { startApiProcess, type ApiProcess } from './apiProcess';
import { Backend, TEST_START_TIME } from './Backend';
import { PreviewApp } from './PreviewApp';
import { startStandIn, type StandIn } from '../../dev/stand-in/server';

// The first worker seeds the template database while the others wait for it.
const WORKER_SETUP_TIMEOUT_MS = 600_000;

type Namespace = keyof (typeof resources)['en'];

interface TestFixtures {
  backend: Backend;
  app: PreviewApp;
  /** Creates the app on another phone, with its own storage and device id. */
  createApp: () => Promise<PreviewApp>;
  /** The app's translations in the test's language: `t('deals:title')`. */
  t: TFunction<['common', ...Namespace[]]>;
}

interface WorkerFixtures {
  standIn: StandIn;
  apiProcess: ApiProcess;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const standIn = await startStandIn({ getNow: () => new Date(TEST_START_TIME) });
      await provide(standIn);
      await standIn.close();
    },
    { scope: 'worker' },
  ],

  apiProcess: [
    async ({ standIn }, provide) => {
      const apiProcess = startApiProcess(standIn, TEST_START_TIME);
      await provide(apiProcess);
      await apiProcess.stop();
    },
    { scope: 'worker', timeout: WORKER_SETUP_TIMEOUT_MS },
  ],

  backend: [
    async ({ standIn, apiProcess }, provide, testInfo) => {
      standIn.reset();
      await provide(new Backend(await apiProcess.restart(), standIn.url));
      if (testInfo.status !== testInfo.expectedStatus) {
        const logPath = testInfo.outputPath('api.log');
        await writeFile(logPath, apiProcess.getLog());
        await testInfo.attach('API log', { path: logPath });
      }
    },
    { timeout: WORKER_SETUP_TIMEOUT_MS },
  ],

  app: async ({ backend, page }, provide, testInfo) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(await PreviewApp.create(page, backend));
    if (testInfo.status !== testInfo.expectedStatus && !page.isClosed()) {
      // The error boundary catches a render error, so only the crash reporter has it.
      const reportedStacks = await page.evaluate(
        () =>
          globalThis.lowtopFakes?.crashReporter.errors.map((error) =>
            error.stack?.slice(0, 1000),
          ) ?? [],
      );
      errors.push(...reportedStacks.map((stack) => new Error(`The app reported: ${stack}`)));
    }
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    if (errors[0]) {
      throw errors[0];
    }
  },

  createApp: async ({ backend, browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return PreviewApp.create(await context.newPage(), backend);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  t: async ({ locale }, provide) => {
    await provide(createI18n(resolveLanguage(locale?.slice(0, 2) ?? null)).t);
  },
});
