import { expect, PRIMARY_SHOP_SLUG, STYLE_CODES, test } from './support';
import { buildCompareLink } from './support/compare';

test('a product added by search is compared in the size of the user', async ({
  app,
  backend,
  page,
}) => {
  await backend.changeOffer({
    styleCode: STYLE_CODES.typical,
    shop: PRIMARY_SHOP_SLUG,
    sizeKey: '42',
    priceCents: 6000,
    status: 'in_stock',
  });
  await app.openProduct(STYLE_CODES.singleShop);

  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('button', { name: 'Add a product' }).click();
  const picker = page.getByTestId('product-picker');
  await picker.getByRole('searchbox').fill(STYLE_CODES.typical);
  await picker.getByRole('button', { name: /Dunk Low White Black/ }).click();

  await expect(page.getByText('Dunk Low White Black is €40.00 cheaper in your size')).toBeVisible();
});

test('the chart reports both prices of a day', async ({ app, backend, page }) => {
  await app.open(await buildCompareLink(backend, STYLE_CODES.singleShop, STYLE_CODES.adidas));

  await expect(page.getByTestId('compare-history').getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /Shadow 6000: €100\.00\nSamba OG: €\d+/,
  );
});

test('two recent products can be compared offline after a cold start', async ({ app, page }) => {
  for (const styleCode of [STYLE_CODES.singleShop, STYLE_CODES.adidas]) {
    await app.openProduct(styleCode);
    await expect(page.getByTestId('best-price')).toBeVisible();
  }
  await app.setOffline(true);
  await app.restart('compare');

  for (const name of [/Shadow 6000/, /Samba OG/]) {
    await page.getByRole('button', { name: 'Add a product' }).first().click();
    await page.getByTestId('product-picker').getByRole('button', { name }).click();
    await expect(page.getByTestId('product-picker')).toBeHidden();
  }

  await expect(page.getByText(/cheaper in your size/)).toBeVisible();
  await expect(page.getByText(/Offline — prices from 12:0\d/)).toBeVisible();
});
