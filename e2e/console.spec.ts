import type { Page } from '@playwright/test';

import { expect, STYLE_CODES, test } from './support';
import { signInToConsole } from './support/content';

async function writeArticle(page: Page, title: string, text: string): Promise<void> {
  await page.getByRole('link', { name: 'New article' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Text', { exact: true }).fill(text);
}

test.beforeEach(({ page, backend }) => signInToConsole(page, backend));

test('an article published in the console is read in the app', async ({ page, createApp }) => {
  const text = `## Suede\n\n- Brush it <b>dry</b>\n\n[[${STYLE_CODES.singleShop}]]`;
  await writeArticle(page, 'Caring for suede', text);
  const cover = { name: 'cover.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await page.getByLabel('Cover', { exact: true }).setInputFiles(cover);
  await page.getByRole('button', { name: 'Publish now' }).click();
  await expect(page.getByRole('status')).toContainText('Published');

  const phone = await createApp();
  await phone.open('journal');
  await phone.page.getByRole('button', { name: /Caring for suede/ }).click();

  const article = phone.page.getByTestId('article');
  await expect(article.getByRole('heading', { name: 'Suede', exact: true })).toBeVisible();
  await expect(article.getByText('Brush it <b>dry</b>')).toBeVisible();
  await expect(article.getByTestId('article-product')).toContainText('€100.00');
  await expect(article.locator('img[src*="/uploads/"]')).toHaveJSProperty('naturalWidth', 390);
});

test('a draft is not visible in the app', async ({ page, createApp }) => {
  await writeArticle(page, 'Unfinished', 'Notes');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByRole('status')).toContainText('Saved');

  const phone = await createApp();
  await phone.open('journal');
  await expect(phone.page.getByText(/How to tell a real discount/)).toBeVisible();
  await expect(phone.page.getByText('Unfinished')).toHaveCount(0);

  await phone.openLink('journal/unfinished');
  await expect(phone.page.getByText('This article isn’t available')).toBeVisible();
});

test('a release created in the console is in the calendar', async ({ page, createApp }) => {
  await page.getByRole('link', { name: 'Releases', exact: true }).click();
  await page.getByRole('link', { name: 'New release' }).click();
  await page.getByLabel('Brand').fill('Mizuno');
  await page.getByLabel('Model').fill('Wave Rider 10');
  await page.getByLabel('Release date').fill('2026-10-14');
  await page.getByRole('button', { name: 'Add to the calendar' }).click();
  await expect(page.getByRole('status')).toBeVisible();

  const phone = await createApp();
  await phone.open('releases');

  await expect(phone.page.getByText('Wave Rider 10')).toBeVisible();
  await expect(phone.page.getByText('Today', { exact: true }).first()).toBeVisible();
});
