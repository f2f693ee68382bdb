import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHash } from 'node:crypto';

import type { Schemas } from '@/services/api/types';
import { buildSizeLabels } from '@test/fixtures';
import { buildProductDetail, storeRecentProduct } from '@test/productFixtures';

import { findRecentByBarcode } from './findRecentByBarcode';
import {
  listRecentProducts,
  markProductOpened,
  MAX_RECENT_COUNT,
  MAX_TOTAL_LENGTH,
  readSnapshot,
} from './recentStorage';

const listIds = async () => (await listRecentProducts()).map(({ id }) => id);

async function storeProducts(count: number, product = buildProductDetail()): Promise<void> {
  for (let index = 0; index < count; index++)
    await storeRecentProduct({ ...product, id: `p${index}` });
}

async function measureStorageLength(): Promise<number> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('').length;
}

/** Every shop lists 25 sizes, each with its own link from `buildLink`. */
function buildLargeProduct(
  shopCount: number,
  buildLink: (name: string) => string,
): Schemas['ProductDetail'] {
  const sizes = Array.from({ length: 25 }, (_, index) =>
    buildSizeLabels({ key: `${36 + index / 2}` }),
  );
  const prices = Object.fromEntries(sizes.map(({ key }) => [key, 12995]));
  const shops = Array.from({ length: shopCount }, (_, index) => [`Shop ${index}`, prices]);
  const product = buildProductDetail({}, Object.fromEntries(shops), sizes);
  for (const offer of product.offers) {
    offer.affiliateUrl = buildLink(offer.id);
    for (const stock of offer.sizes) stock.affiliateUrl = buildLink(offer.id + stock.key);
  }
  return product;
}

const buildHash = (text: string) => createHash('sha512').update(text).digest('hex');
const buildVariantLink = (name: string) =>
  `http://127.0.0.1/click?variant=${buildHash(name).slice(0, 14)}&campaign=${'c'.repeat(120)}`;
const buildSignedLink = (name: string) => `http://127.0.0.1/click?signature=${buildHash(name)}`;

it('restores a product with 60 shops exactly as it was fetched', async () => {
  const product = buildLargeProduct(60, buildVariantLink);

  await storeRecentProduct(product);

  expect((await readSnapshot(product.id))?.product).toEqual(product);
});

it.each([
  ['variant', buildVariantLink],
  ['signed', buildSignedLink],
])(
  'keeps 30 products with 60 shops and %s links within the storage limit',
  async (_kind, buildLink) => {
    await storeProducts(MAX_RECENT_COUNT, buildLargeProduct(60, buildLink));

    expect(await listIds()).toHaveLength(MAX_RECENT_COUNT);
    expect(await measureStorageLength()).toBeLessThan(MAX_TOTAL_LENGTH);
  },
);

it.each([
  ['a cheap shop in any size', 0, '48'],
  ['every shop in the preferred size', 59, '42'],
])('keeps the link of %s in an oversized product', async (_kind, offerIndex, sizeKey) => {
  const product = { ...buildLargeProduct(60, buildSignedLink), preferredSizeKeys: ['42'] };

  await storeRecentProduct(product);

  const offer = (await readSnapshot(product.id))?.product.offers[offerIndex];
  expect(offer?.sizes.find(({ key }) => key === sizeKey)?.affiliateUrl).toBe(
    buildSignedLink(`shop-${offerIndex}${sizeKey}`),
  );
});

it('keeps fewer products when they are too large for the limit', async () => {
  await storeProducts(9, buildLargeProduct(500, buildVariantLink));

  expect((await listIds()).length).toBeLessThan(9);
  expect(await measureStorageLength()).toBeLessThan(MAX_TOTAL_LENGTH);
});

it('evicts the least recently opened product', async () => {
  await storeProducts(MAX_RECENT_COUNT);
  await markProductOpened('p0');

  await storeRecentProduct(buildProductDetail({ id: 'newest' }));

  expect((await listIds()).slice(0, 2)).toEqual(['newest', 'p0']);
  expect(await readSnapshot('p1')).toBeNull();
});

it.each([
  ['malformed JSON', '{"version":1,'],
  ['another version', '{"version":0,"value":{}}'],
  ['another shape', '{"version":1,"value":{"product":null}}'],
])('loses only the product whose snapshot has %s', async (_fault, json) => {
  await storeProducts(3);
  await AsyncStorage.setItem('recent.snapshot.p1', json);

  expect(await readSnapshot('p1')).toBeNull();
  expect(await listIds()).toEqual(['p2', 'p0']);
});

it('removes the snapshot of a corrupt summary on the next save', async () => {
  await storeProducts(2);
  await AsyncStorage.setItem('recent.summary.p0', 'corrupt');

  await storeRecentProduct(buildProductDetail({ id: 'p1' }));

  expect(await AsyncStorage.getItem('recent.snapshot.p0')).toBeNull();
});

it('loses only the new product on a full disk', async () => {
  await storeProducts(MAX_RECENT_COUNT);
  const expectedIds = await listIds();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await storeRecentProduct(buildProductDetail({ id: 'newest' }));

  expect(await listIds()).toEqual(expectedIds);
});

it.each(['197597036953', '0197597036953'])(
  'finds the product and size of barcode %s',
  async (code) => {
    await storeProducts(1);

    expect(await findRecentByBarcode(code)).toEqual({ productId: 'p0', sizeKey: '43' });
  },
);

it('finds nothing for the barcode of a product that was not opened', async () => {
  await storeProducts(1);

  expect(await findRecentByBarcode('8400000000017')).toBeNull();
});
