import { expect, STAFF_EMAIL, STYLE_CODES, test } from '../support';
import { openStaffLink, signInToConsole } from '../support/content';

// The console is in English only, and made for a desktop browser.
test.use({ viewport: { width: 1280, height: 900 }, deviceScaleFactor: 1, isMobile: false });

test('sign-in', async ({ backend, page, capture }) => {
  await page.goto(`${backend.apiUrl}/admin/`);
  await capture('sign-in');
  await page.getByLabel('E-mail address').fill(STAFF_EMAIL);
  await page.getByRole('button', { name: 'Send link' }).click();
  await page.getByLabel('6-digit code').fill('12');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('This code is wrong')).toBeVisible();
  await capture('sign-in-wrong-code');
  await openStaffLink(page, backend);
  await capture('sign-in-link');
  await page.goto(`${backend.apiUrl}/admin/unknown`);
  await capture('not-found');
});

test('articles', async ({ backend, page, capture }) => {
  await signInToConsole(page, backend);
  await capture('articles');
  await page.getByRole('link', { name: /Read the box label/ }).click();
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('The style code');
  await capture('article');

  await page.goto(`${backend.apiUrl}/admin/articles/new`);
  await capture('article-new');
  await page.getByLabel('Text', { exact: true }).fill('Is [[XX0000-000]] worth it?');
  await page.getByRole('button', { name: 'Publish now' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('article-errors');
});

test('releases and products', async ({ backend, page, capture }) => {
  await signInToConsole(page, backend);
  await page.getByRole('link', { name: 'Releases', exact: true }).click();
  await capture('releases');
  await page.getByRole('link', { name: 'New release' }).click();
  await capture('release-new');

  await page.getByRole('link', { name: 'Products' }).click();
  await capture('products');
  await page.getByRole('searchbox').fill(STYLE_CODES.typical);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('link', { name: /Dunk Low White Black/ }).click();
  await page.getByLabel('Colourway', { exact: true }).fill('Panda');
  await page.getByRole('button', { name: 'Save corrections' }).click();
  await expect(page.getByRole('status')).toBeVisible();
  await capture('product');

  await page.getByRole('link', { name: 'This is a duplicate' }).click();
  await capture('merge');
  await page.getByRole('link', { name: 'Compare' }).first().click();
  await capture('merge-confirmation');
});

test('feeds and quarantine', async ({ backend, page, capture }) => {
  await signInToConsole(page, backend);
  await page.getByRole('link', { name: 'Quarantine' }).click();
  await capture('quarantine-empty');
  await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 999 });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Accept' }).first()).toBeVisible();
  await capture('quarantine');

  await page.getByRole('link', { name: 'Feeds' }).click();
  await capture('feeds');
  await page.getByRole('link', { name: 'Kerbside' }).click();
  await capture('feed-runs');
  await page.getByRole('table').getByRole('link').first().click();
  await capture('feed-run');
});
