import { formatDay } from '../calendar';
import type { Product, ProductSize } from '../catalog/types';
import type { StandInContext } from '../context';
import { listProductsOf } from './assortment';
import { listOfferSizes, type OfferChange, type OfferSize } from './offers';
import type { Shop } from './shops';

/** One size of one offer, with the values that every feed format writes. */
export interface FeedRow extends OfferSize {
  title: string;
  sizeLabel: string;
  quantity: number;
  handle: string;
  link: string;
  imageUrl: string;
  /** The ISO release date of a pre-order. */
  availabilityDate?: string;
}

const TITLE_SUFFIXES = { men: '', women: ' WMNS', kids: ' (GS)' };
const QUANTITIES = { in_stock: 12, low: 2, sold_out: 0 };

export function getTitle({ brand, model, gender, category, colourway }: Product): string {
  const suffix = category === 'sneakers' ? TITLE_SUFFIXES[gender] : '';
  const prefix = model.includes(brand) ? '' : `${brand} `;
  return `${prefix}${model}${suffix} - ${colourway}`;
}

export function getHandle(product: Product): string {
  return product.styleCode.toLowerCase();
}

export function getSizeLabel(shop: Shop, product: Product, size: ProductSize): string {
  if (product.category === 'clothing') {
    return size.key;
  }
  if (shop.sizeSystem === 'EU') {
    return shop.feedKind === 'csv' ? size.key.replace('.', ',') : size.key;
  }
  const label = shop.sizeSystem === 'US' ? size.us : size.uk;
  return label ? `${shop.sizeSystem} ${label}` : `EU ${size.key}`;
}

export function listFeedRows(
  context: StandInContext,
  shop: Shop,
  day: number,
  changes: OfferChange[],
): FeedRow[] {
  return listProductsOf(shop).flatMap((product) => {
    const handle = getHandle(product);
    const availabilityDate =
      product.daysUntilRelease === undefined
        ? undefined
        : formatDay(context.getToday() + product.daysUntilRelease);
    return listOfferSizes(shop, product, day, changes).map((offerSize) => ({
      ...offerSize,
      title: getTitle(product),
      sizeLabel: getSizeLabel(shop, product, offerSize.size),
      quantity: QUANTITIES[offerSize.status],
      handle,
      link: `${context.publicUrl}/shops/${shop.slug}/products/${handle}`,
      imageUrl: `${context.publicUrl}/images/${product.styleCode}.svg`,
      availabilityDate,
    }));
  });
}
