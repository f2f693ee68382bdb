import { createI18n } from '@/i18n/createI18n';
import type { Schemas } from '@/services/api/types';
import { buildProductDetail, type PriceTable } from '@test/productFixtures';

import { alignHistories, buildComparison, type Column, compareMetric } from './comparison';

function buildProduct(prices: PriceTable, overrides: Partial<Schemas['ProductDetail']> = {}) {
  return buildProductDetail({ preferredSizeKeys: ['42'], ...overrides }, prices);
}

function compareProducts(...products: (Schemas['ProductDetail'] | undefined)[]) {
  return buildComparison(createI18n('en').getFixedT(null, 'sizes'), products, 'EU');
}

const oneShopProduct = buildProduct({ Kerbside: { '40': 8000, '42': 12000 } });
const twoShopPrices = { Kerbside: { '42': 10000 }, 'Sole Yard': { '42': 11000 } };
const twoShopProduct = buildProduct(twoShopPrices);

test.each([
  ['bestPrice', 0, 2000],
  ['sizePrice', 1, 2000],
  ['shopCount', 1, 1],
  ['low', 1, 2000],
] as const)('%s is better in slot %i, by %i', (metric, betterIndex, difference) => {
  const comparison = compareProducts(oneShopProduct, twoShopProduct);

  expect(compareMetric(comparison, metric)).toEqual({ betterIndex, difference });
});

test('equal values have no better slot', () => {
  const comparison = compareProducts(twoShopProduct, twoShopProduct);

  expect(compareMetric(comparison, 'sizePrice')?.betterIndex).toBeNull();
});

test('a sold-out size is not compared', () => {
  const soldOutProduct = buildProduct({ Kerbside: { '40': 8000, '42': null } });

  expect(compareMetric(compareProducts(soldOutProduct, twoShopProduct), 'sizePrice')).toBeNull();
});

test('a single product is not compared', () => {
  expect(compareMetric(compareProducts(oneShopProduct, undefined), 'shopCount')).toBeNull();
});

test('copies for different delivery countries are not compared', () => {
  const britishCopy = buildProduct(twoShopPrices, { country: 'GB', currency: 'GBP' });

  expect(compareMetric(compareProducts(oneShopProduct, britishCopy), 'bestPrice')).toBeNull();
});

test("both lows are for any size when one product lacks the user's size", () => {
  const kidsProduct = buildProduct(twoShopPrices, { preferredSizeKeys: [] });

  const { columns } = compareProducts(oneShopProduct, kidsProduct);

  expect(columns.map((column) => column?.values.low)).toEqual([8000, 10000]);
});

test('the shop count leaves out sold-out shops', () => {
  const product = buildProduct(
    { Kerbside: { '42': 10000 }, 'Sole Yard': { '42': null } },
    { preferredSizeKeys: null },
  );

  expect(compareProducts(product, undefined).columns[0]?.values.shopCount).toBe(1);
});

test('the history of an older copy moves left and ends in a gap', () => {
  const olderCopy = buildProduct(twoShopPrices, { historyStartDate: '2026-10-12' });
  const columns = compareProducts(olderCopy, twoShopProduct).columns as Column[];

  const { startDate, histories } = alignHistories(columns);

  expect(startDate).toBe('2026-10-14');
  expect(histories[0]?.indexOf(10000)).toBe(43);
  expect(histories[0]?.slice(-3)).toEqual([10000, null, null]);
});
