import type { Schemas } from '@/services/api/types';

type Product = Schemas['ProductDetail'];

/** A shop's offer, with the price, stock and link of one size or of its cheapest size. */
export type Listing = Schemas['ShopOffer'];

export function findSize(
  product: Product,
  sizeKey: string | null,
): Schemas['ProductSize'] | undefined {
  return product.sizes.find((size) => size.key === sizeKey);
}

/** Whether any shop lists `sizeKey`, in stock or not. Null is any size. */
export function isSizeListed({ offers }: Product, sizeKey: string | null): boolean {
  return offers.some(({ sizes }) => sizeKey === null || sizes.some(({ key }) => key === sizeKey));
}

/** The server's ranking for `sizeKey`, or for any size when it is null. */
export function findRanking(
  product: Product,
  sizeKey: string | null,
): Schemas['Ranking'] | undefined {
  return sizeKey === null ? product.anySize : findSize(product, sizeKey)?.ranking;
}

function findListing(product: Product, offerId: string | undefined, sizeKey: string | null) {
  const offer = product.offers.find(({ id }) => id === offerId);
  const stock = offer?.sizes.find(({ key }) => key === sizeKey);
  if (!offer || !stock) return offer;
  const { status, isPreorder, priceCents, shopPriceCents } = stock;
  const affiliateUrl = stock.affiliateUrl ?? offer.affiliateUrl;
  return { ...offer, status, isPreorder, priceCents, shopPriceCents, affiliateUrl };
}

/** The shops for `sizeKey`, in the server's order. */
export function listListings(product: Product, sizeKey: string | null): Listing[] {
  const offerIds = findRanking(product, sizeKey)?.offerIds ?? [];
  return offerIds.flatMap((offerId) => findListing(product, offerId, sizeKey) ?? []);
}

/** The first available listing. It is the best price only if the ranking has `bestPriceCents`. */
export function findBestListing(product: Product, sizeKey: string | null): Listing | undefined {
  const listing = findListing(product, findRanking(product, sizeKey)?.offerIds[0], sizeKey);
  return listing?.status === 'sold_out' ? undefined : listing;
}

/** The user's size. Where a label means several sizes, the cheapest one, as in every list. */
export function findPreferredSize(product: Product): Schemas['ProductSize'] | undefined {
  const getPrice = (size: Schemas['ProductSize']) =>
    size.ranking.bestPriceCents ?? Number.MAX_SAFE_INTEGER;
  return product.sizes
    .filter((size) => product.preferredSizeKeys?.includes(size.key))
    .sort((first, second) => getPrice(first) - getPrice(second))[0];
}

/** The nearest smaller and the nearest larger size that some shop has in stock. */
export function findNeighboringSizes(product: Product, sizeKey: string): Schemas['ProductSize'][] {
  const index = product.sizes.findIndex((size) => size.key === sizeKey);
  const isAvailable = (size: Schemas['ProductSize']) => size.ranking.offerIds.length > 0;
  const smallerSizes = product.sizes.slice(0, index).filter(isAvailable);
  const largerSizes = product.sizes.slice(index + 1).filter(isAvailable);
  return [...smallerSizes.slice(-1), ...largerSizes.slice(0, 1)];
}
