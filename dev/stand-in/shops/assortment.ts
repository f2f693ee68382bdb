import { PRODUCTS } from '../catalog/products';
import { FIXED_SHOP_COUNTS, PRIMARY_SHOP_SLUG } from '../catalog/scenarios';
import type { Product } from '../catalog/types';
import { hashToUnit } from '../random';
import { SHOPS, type Shop } from './shops';

function selectShops({ styleCode, daysUntilRelease }: Product): Shop[] {
  // Shopify's format cannot express a pre-order.
  const candidates = SHOPS.filter(
    (shop) => daysUntilRelease === undefined || shop.feedKind !== 'shopify',
  );
  const shuffledShops = candidates
    .map((shop) => ({ shop, rank: hashToUnit(styleCode, shop.slug) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ shop }) => shop);
  const fixedCount = FIXED_SHOP_COUNTS[styleCode];
  if (fixedCount === undefined) {
    return shuffledShops.slice(0, 3 + Math.floor(9 * hashToUnit(styleCode, 'shopCount') ** 2.5));
  }
  return [
    ...shuffledShops.filter((shop) => shop.slug === PRIMARY_SHOP_SLUG),
    ...shuffledShops.filter(
      (shop) => shop.slug !== PRIMARY_SHOP_SLUG && shop.shipsTo.includes('ES'),
    ),
  ].slice(0, fixedCount);
}

const shopsByProduct = new Map(PRODUCTS.map((product) => [product, selectShops(product)]));

export function listShopsOf(product: Product): Shop[] {
  return shopsByProduct.get(product) ?? [];
}

export function listProductsOf(shop: Shop): Product[] {
  return PRODUCTS.filter((product) => listShopsOf(product).includes(shop));
}
