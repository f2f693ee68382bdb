import type { Page } from '@playwright/test';
import path from 'node:path';

import { LANGUAGES } from '@/i18n/languages';

import { test as appTest } from './fixtures';
import { FONT_SCALE, PHONES, type PhoneWidth } from './phones';
import { REPOSITORY_ROOT } from '../../dev/scripts/serverProcess';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONE_WIDTHS: PhoneWidth[] = [390, 320];
// Covers the longest transition, a sheet's spring.
const ANIMATION_DURATION_MS = 400;

/** SCREENSHOT_VARIANTS holds substrings of variant names, such as `light-390-en,dark-320`. */
function listColorSchemes(width: number, language: string) {
  const filters: string[] = (process.env.SCREENSHOT_VARIANTS ?? '').split(',');
  return COLOR_SCHEMES.filter((scheme) =>
    filters.some((filter) => `${scheme}-${width}-${language}`.includes(filter)),
  );
}

async function waitForPaint(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const images = Array.from(document.images);
    // A lazy image that is hidden or clipped would never complete.
    images.forEach((image) => (image.loading = 'eager'));
    return document.fonts.status === 'loaded' && images.every((image) => image.complete);
  });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Saves screenshots/<spec name>/<name>.<variant>.png in each selected colour scheme. */
type Capture = (name: string, page?: Page) => Promise<void>;

export const test = appTest.extend<{ capture: Capture }>({
  capture: async ({ page: defaultPage, viewport, locale }, provide, testInfo) => {
    const width = viewport?.width ?? 0;
    const language = locale?.slice(0, 2) ?? '';
    const directory = path.join(
      REPOSITORY_ROOT,
      FONT_SCALE ? `screenshots/font-scale-${FONT_SCALE}` : 'screenshots',
      path.basename(testInfo.file, '.spec.ts'),
    );
    await provide(async (name, page = defaultPage) => {
      // The colour scheme changes no layout, so one run of a test serves both.
      for (const colorScheme of listColorSchemes(width, language)) {
        await page.emulateMedia({ colorScheme });
        await waitForPaint(page);
        await page.screenshot({
          path: path.join(directory, `${name}.${colorScheme}-${width}-${language}.png`),
        });
      }
    });
  },
});

/** Declares the tests of `declareTests` once for each selected phone width and language. */
export function describeVariants(declareTests: () => void): void {
  for (const width of PHONE_WIDTHS) {
    for (const language of LANGUAGES) {
      const [colorScheme] = listColorSchemes(width, language);
      if (colorScheme) {
        test.describe(`${width}-${language}`, () => {
          test.use({ viewport: PHONES[width].viewport, locale: `${language}-ES`, colorScheme });
          declareTests();
        });
      }
    }
  }
}
