/** Renders the PNG files in assets/. Run it with `npx tsx dev/renderIcons.ts`. */
import { chromium } from '@playwright/test';
import path from 'node:path';

import { palettes } from '@/theme/colors';

import { createLaunchOptions } from '../e2e/support/chromium';

const { light, dark } = palettes;

/** A low-top sneaker and the wordmark's full stop, centred in a 100-unit square. */
function drawMark(shoeColor: string, accentColor: string, scale: number): string {
  return `
    <mask id="details" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
      <rect width="100" height="100" fill="white"/>
      <path d="M47 39l-4.4 7M55 43.5l-4.4 7M63 47.5l-4.4 7" stroke="black"
        stroke-width="2.8" stroke-linecap="round"/>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">
      <path fill="${shoeColor}" mask="url(#details)" d="M10.5 60c-1.3-8 .2-16 2.8-23.5
        .7-2 3.2-2.3 4.6-.8 3.2 3.6 6.5 5.8 11 5.8 4 0 6.3-2.8 8.3-6.3
        1-1.7 3-2.2 4.6-1.1C50 39.7 59 45.5 69 48.5c7.5 2.2 19.5 1.7 20.5 11.5z"/>
      <path fill="${accentColor}" d="M11 62.6h78c1.2 0 1.9 1 1.7 2.2-.5 3-2.7 5-6.2 5H14
        c-3 0-4.7-2.1-4.7-5.3 0-1.1.6-1.9 1.7-1.9z"/>
      <circle cx="82" cy="37" r="5" fill="${accentColor}"/>
    </g>`;
}

const icons = [
  {
    name: 'icon',
    size: 1024,
    content: `<rect width="100" height="100" fill="${light.text}"/>${drawMark(dark.text, dark.accent, 0.9)}`,
  },
  // Android masks an adaptive icon to its central 66%.
  { name: 'adaptive-icon', size: 1024, content: drawMark(dark.text, dark.accent, 0.6) },
  { name: 'monochrome-icon', size: 1024, content: drawMark('white', 'white', 0.6) },
  { name: 'notification-icon', size: 96, content: drawMark('white', 'white', 1.15) },
  { name: 'splash-icon', size: 1024, content: drawMark(light.text, light.accent, 1) },
  { name: 'splash-icon-dark', size: 1024, content: drawMark(dark.text, dark.accent, 1) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(createLaunchOptions());
  for (const { name, size, content } of icons) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg style="position:fixed;inset:0" viewBox="0 0 100 100">${content}</svg>`,
    );
    await page.screenshot({
      path: path.resolve(__dirname, `../assets/${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
