import type { Page } from '@playwright/test';

import { expect, type PreviewApp, STYLE_CODES, test } from './support';

const OFFLINE_BANNER = /^Offline — prices from 12:0\d$/;

const getBuyButton = (page: Page, price: string) =>
  page.getByRole('button', { name: `Buy for ${price}` });
const getRecentProduct = (page: Page) =>
  page.getByTestId('recent-products').getByText(/^Shadow 6000/);

/** Opens the €100.00 product, and returns to Home once it is stored. */
async function visitProduct(app: PreviewApp): Promise<void> {
  await app.openProduct(STYLE_CODES.singleShop);
  await getBuyButton(app.page, '€100.00').waitFor();
  await app.page.getByRole('button', { name: 'Back' }).click();
  await getRecentProduct(app.page).waitFor();
}

test.beforeEach(({ app }) => visitProduct(app));

test('acceptance check 11: a product opened earlier shows its prices in airplane mode', async ({
  app,
  page,
}) => {
  await app.setOffline(true);

  await getRecentProduct(page).click();

  await expect(page.getByTestId('product-screen').getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getBuyButton(page, '€100.00')).toBeVisible();
});

test('acceptance check 11: it also does after a cold start, in every size', async ({
  app,
  page,
}) => {
  await app.setOffline(true);
  await app.restart();

  await getRecentProduct(page).click();
  await page.getByRole('radio', { name: /^EU 44,/ }).click();
  await page.getByRole('radio', { name: 'US', exact: true }).click();

  await expect(page.getByTestId('product-screen').getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByTestId('best-price')).toContainText(/Best price in US 10.*€100.00/);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Today · €100.00');
});

test('a stored product refreshes by itself when the connection returns', async ({
  app,
  backend,
  page,
}) => {
  await app.setOffline(true);
  await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 8900 });
  await getRecentProduct(page).click();
  const banner = page.getByTestId('product-screen').getByText(OFFLINE_BANNER);
  await banner.waitFor();

  await app.setOffline(false);

  await expect(getBuyButton(page, '€89.00')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a stored product paints while no request is answered', async ({ app, backend, page }) => {
  await app.stallRequests(/./);

  await app.restart(`product/${await backend.findProductId(STYLE_CODES.singleShop)}`);

  await expect(getBuyButton(page, '€100.00')).toBeVisible();
});

test('a stored product keeps its picture when the image cache has lost it', async ({
  app,
  backend,
  page,
}) => {
  await page.waitForFunction(
    async () => (await (await caches.open('recent-images')).keys()).length,
  );
  await page.route(
    (url) => url.origin === backend.standInUrl,
    (route) => route.abort(),
  );

  await app.restart();

  await expect(page.getByTestId('recent-products').locator('img[src^="blob:"]')).toBeVisible();
});
