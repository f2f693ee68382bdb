import type { Schemas } from '@/services/api/types';

import {
  PRODUCTS,
  expect,
  getBarcode,
  STYLE_CODES,
  test,
  type Backend,
  type PreviewApp,
} from './support';
import { parseDay } from '../dev/stand-in/calendar';
import { listProductsOf } from '../dev/stand-in/shops/assortment';
import { listOfferSizes } from '../dev/stand-in/shops/offers';
import { getPeriod, SHOPS } from '../dev/stand-in/shops/shops';

async function getProduct(app: PreviewApp, backend: Backend, styleCode: string) {
  const productId = await backend.findProductId(styleCode);
  return app.callApi<Schemas['ProductDetail']>('GET', `/products/${productId}?country=ES`);
}

test('the feeds of 60 shops in every format merge into one product', async ({ app, backend }) => {
  const product = await getProduct(app, backend, STYLE_CODES.sixtyShops);

  expect(product.offers).toHaveLength(60);
});

test('sizes written in EU, US and UK merge into the rows of the brand chart', async ({
  app,
  backend,
}) => {
  const product = await getProduct(app, backend, STYLE_CODES.adidas);

  expect(product.sizes.map((size) => size.key).join(', ')).toBe(
    '40, 40 2/3, 41 1/3, 42, 42 2/3, 43 1/3, 44, 44 2/3, 45 1/3, 46, 46 2/3',
  );
});

test('the seed gives a product a price on each of the last 90 days', async ({ app, backend }) => {
  const product = await getProduct(app, backend, STYLE_CODES.typical);

  expect(product.anySize.history.prices.filter((price) => price !== null)).toHaveLength(90);
});

test('a generated barcode identifies its size', async ({ app }) => {
  const barcode = getBarcode(STYLE_CODES.typical, '42.5');

  expect(JSON.stringify(await app.callApi('GET', `/barcodes/${barcode}`))).toContain('"42.5"');
});

test('a price change at the stand-in reaches the API', async ({ app, backend }) => {
  await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 8900 });

  const product = await getProduct(app, backend, STYLE_CODES.singleShop);
  expect(product.anySize.bestPriceCents).toBe(8900);
});

test('the catalogue has at least 300 products, each with its own style code', () => {
  const styleCodes = new Set(PRODUCTS.map(({ styleCode }) => styleCode));

  expect(styleCodes.size).toBe(PRODUCTS.length);
  expect(styleCodes.size).toBeGreaterThanOrEqual(300);
});

function countPriceDrops(country: string, day: number): number {
  return SHOPS.filter(
    (shop) => shop.shipsTo.includes(country) && getPeriod(shop, day) !== getPeriod(shop, day - 1),
  ).flatMap((shop) =>
    listProductsOf(shop).filter((product) => {
      const getPrice = (priceDay: number) =>
        listOfferSizes(shop, product, priceDay, [])[0]?.priceCents ?? 0;
      return getPrice(day) < getPrice(day - 1);
    }),
  ).length;
}

for (const country of ['ES', 'GB', 'US']) {
  test(`shops that ship to ${country} drop prices on each of 120 days`, () => {
    const days = Array.from({ length: 120 }, (_, index) => parseDay('2027-01-01') + index);

    expect(days.filter((day) => countPriceDrops(country, day) === 0)).toEqual([]);
  });
}
