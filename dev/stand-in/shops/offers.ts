import { z } from 'zod';

import { STYLE_CODES } from '../catalog/scenarios';
import type { Product, ProductSize } from '../catalog/types';
import { hashToUnit, pickItem } from '../random';
import { BASE_RATES } from '../rates';
import { getPeriod, type Shop } from './shops';

/** Replaces generated values. An omitted `shop` or `sizeKey` matches all of them. */
export const offerChangeSchema = z.strictObject({
  styleCode: z.string(),
  shop: z.string().optional(),
  sizeKey: z.string().optional(),
  /** In the shop's own currency. */
  priceCents: z.int().positive().optional(),
  status: z.enum(['in_stock', 'low', 'sold_out']).optional(),
});

export type OfferChange = z.infer<typeof offerChangeSchema>;
export type StockStatus = NonNullable<OfferChange['status']>;

export interface OfferSize {
  product: Product;
  size: ProductSize;
  priceCents: number;
  status: StockStatus;
}

const PROMOTION_PROBABILITY = 0.36;
const PROMOTION_FACTORS = [0.95, 0.92, 0.9, 0.9, 0.88, 0.85, 0.85, 0.82, 0.8, 0.8, 0.75, 0.68];

function generatePriceCents(shop: Shop, product: Product, sizeIndex: number, period: number) {
  const { styleCode, retailEuros } = product;
  if (styleCode === STYLE_CODES.singleShop) {
    return retailEuros * 100;
  }
  const isPreorder = product.daysUntilRelease !== undefined;
  const isPromoted =
    !isPreorder && hashToUnit(shop.slug, styleCode, period, 'isPromoted') < PROMOTION_PROBABILITY;
  const promotion = isPromoted ? pickItem(PROMOTION_FACTORS, shop.slug, styleCode, period) : 1;
  const markupLevel = hashToUnit(shop.slug, styleCode, 'markup');
  const markup = isPreorder ? 1 + 0.1 * markupLevel : 0.88 + 0.26 * markupLevel;
  const pricesBySize = product.category === 'sneakers' && hashToUnit(shop.slug, 'bySize') < 0.4;
  const sizeFactor = pricesBySize
    ? pickItem([0.97, 1, 1, 1.04], shop.slug, styleCode, sizeIndex)
    : 1;
  const amount = retailEuros * markup * promotion * sizeFactor * BASE_RATES[shop.currency];
  return Math.round(amount) * 100 - pickItem([0, 1, 5, 5], shop.slug, 'priceEnding');
}

function generateStatus(
  shop: Shop,
  product: Product,
  sizeKey: string,
  period: number,
): StockStatus {
  const { styleCode } = product;
  if (
    styleCode === STYLE_CODES.soldOut ||
    (styleCode === STYLE_CODES.typical && sizeKey === '41')
  ) {
    return 'sold_out';
  }
  if (styleCode === STYLE_CODES.singleShop || product.daysUntilRelease !== undefined) {
    return 'in_stock';
  }
  // Each size keeps its status for four periods, with its own phase.
  const stockPeriod = Math.floor(period / 4 + hashToUnit(styleCode, sizeKey));
  const level = hashToUnit(shop.slug, styleCode, sizeKey, stockPeriod);
  if (level < 0.16) {
    return 'sold_out';
  }
  return level < 0.3 ? 'low' : 'in_stock';
}

/** Returns every size of one shop's offer on `day`, with `changes` applied in order. */
export function listOfferSizes(
  shop: Shop,
  product: Product,
  day: number,
  changes: OfferChange[],
): OfferSize[] {
  const period = getPeriod(shop, day);
  const offerChanges = changes.filter(
    (change) => change.styleCode === product.styleCode && (change.shop ?? shop.slug) === shop.slug,
  );
  return product.sizes.map((size, sizeIndex) => {
    let priceCents = generatePriceCents(shop, product, sizeIndex, period);
    let status = generateStatus(shop, product, size.key, period);
    for (const change of offerChanges) {
      if ((change.sizeKey ?? size.key) === size.key) {
        priceCents = change.priceCents ?? priceCents;
        status = change.status ?? status;
      }
    }
    return { product, size, priceCents, status };
  });
}
