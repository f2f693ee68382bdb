import type { Page } from '@playwright/test';

import type { Schemas } from '@/services/api/types';

import { expect, getBarcode, PRIMARY_SHOP_SLUG, STYLE_CODES, test } from './support';

const getShopRows = (page: Page) => page.getByTestId('shop-row');

async function showAllShops(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Show all \d+ shops/ }).click();
}

test('acceptance check 4: a shop that does not ship to the UK is absent there', async ({
  app,
  page,
}) => {
  await app.openProduct(STYLE_CODES.sixtyShops, { preferences: { size: null } });
  await showAllShops(page);
  await expect(getShopRows(page).filter({ hasText: 'Kerbside' })).toHaveCount(1);

  await page.getByRole('button', { name: /^Delivering to Spain/ }).click();
  await page.getByPlaceholder('Search countries').fill('United King');
  await page.getByRole('radio', { name: /United Kingdom/ }).click();

  await expect(getShopRows(page).first()).toContainText('£');
  await expect(page.getByRole('button', { name: 'Show fewer shops' })).toBeVisible();
  await expect(getShopRows(page).filter({ hasText: 'Kerbside' })).toHaveCount(0);
});

test('acceptance check 5: a shop with EU 42 sold out is hidden, and the next one sets the price', async ({
  app,
  backend,
  page,
}) => {
  const change = { styleCode: STYLE_CODES.typical, shop: PRIMARY_SHOP_SLUG };
  await backend.changeOffer({ ...change, priceCents: 5000, status: 'in_stock' });
  await backend.changeOffer({ ...change, sizeKey: '42', status: 'sold_out' });
  const productId = await backend.findProductId(STYLE_CODES.typical);
  const { offers } = await app.callApi<Schemas['ProductDetail']>(
    'GET',
    `/products/${productId}?country=ES`,
  );
  const remainingPrices = offers
    .flatMap((offer) => offer.sizes)
    .filter(({ key, status }) => key === '42' && status !== 'sold_out')
    .map(({ priceCents }) => priceCents);
  await app.openProduct(STYLE_CODES.typical, { preferences: { size: null } });
  await expect(page.getByTestId('best-price')).toContainText('€50.00Kerbside');

  await page.getByRole('radio', { name: /^EU 42,/ }).click();
  await showAllShops(page);

  await expect(page.getByTestId('best-price')).toContainText(
    `€${(Math.min(...remainingPrices) / 100).toFixed(2)}`,
  );
  await expect(getShopRows(page)).toHaveCount(remainingPrices.length);
  await expect(getShopRows(page).filter({ hasText: 'Kerbside' })).toHaveCount(0);
});

test("a typed barcode opens its size, with the user's own one tap away", async ({ app, page }) => {
  await app.open('scan', { cameraPermission: 'denied' });
  await page.getByRole('button', { name: 'Type a barcode or style code' }).click();
  await page.getByRole('textbox').fill(getBarcode(STYLE_CODES.typical, '44'));
  await page.getByRole('button', { name: 'Find product' }).click();
  await expect(page.getByText('The box you scanned is EU 44')).toBeVisible();

  await page.getByRole('button', { name: 'Show my EU 42' }).click();

  await expect(page.getByTestId('best-price')).toContainText('Best price in EU 42');
});

test('an open page follows a price change', async ({ app, backend, page }) => {
  await app.openProduct(STYLE_CODES.singleShop);
  await expect(page.getByRole('button', { name: 'Buy for €100.00' })).toBeVisible();

  await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 8900 });

  await expect(page.getByRole('button', { name: 'Buy for €89.00' })).toBeVisible();
});

test('dragging across the chart shows the price of each day', async ({ app, page }) => {
  await app.openProduct(STYLE_CODES.singleShop);
  const chart = page.getByRole('slider');

  await chart.hover();
  await page.mouse.down();
  await chart.hover({ position: { x: 60, y: 78 } });
  await chart.hover({ position: { x: 1, y: 78 } });

  await expect(chart).toHaveText('17 Jul · €100.00');
});
