import { z } from 'zod/v3';

import { genderSchema, sizeLabelsSchema } from '@/features/sizes/sizeLabelsSchema';
import type { Schemas } from '@/services/api/types';

/** A product response, with the circumstances in which it was fetched. */
export interface ProductSnapshot {
  product: Schemas['ProductDetail'];
  fetchedAt: number;
  sizePreferenceKey: string;
}

const STATUSES = ['in_stock', 'low', 'sold_out'] as const satisfies Schemas['StockStatus'][];

const cents = z.number().int();
const currency = z.string().regex(/^[A-Z]{3}$/);
const index = z.number().int().nonnegative();

const rankingSchema = z.object({
  offerIds: z.array(z.string()),
  bestPriceCents: cents.nullable(),
  history: z.object({
    prices: z.array(cents.nullable()),
    lowCents: cents.nullable(),
    averageCents: cents.nullable(),
    highCents: cents.nullable(),
    isAtLow: z.boolean(),
  }),
});

/** A link as its difference from the offer's: prefix length, own text, suffix length. */
const linkDeltaSchema = z.tuple([index, z.string(), index]);

/** Size index, status index, pre-order flag, price, shop price, link. */
const stockSchema = z.tuple([index, index, index, cents, cents, linkDeltaSchema.nullable()]);

const offerSchema = z.object({
  id: z.string(),
  shop: z.object({ slug: z.string(), name: z.string() }),
  status: z.enum(STATUSES),
  isPreorder: z.boolean(),
  priceCents: cents,
  currency,
  shopPriceCents: cents,
  shopCurrency: currency,
  deliveryCents: cents.nullable(),
  affiliateUrl: z.string(),
  updatedAt: z.string(),
  sizes: z.array(stockSchema),
});

export const productSummarySchema = z.object({
  id: z.string(),
  styleCode: z.string().nullable(),
  brand: z.string(),
  model: z.string(),
  colourway: z.string(),
  category: z.enum(['sneakers', 'clothing']),
  gender: genderSchema,
  sizeChartId: z.string(),
  imageUrl: z.string().nullable(),
  releaseDate: z.string().nullable(),
});

export const barcodesSchema = z.array(z.object({ code: z.string(), sizeKey: z.string() }));

const packedSnapshotSchema = z.object({
  fetchedAt: z.number(),
  sizePreferenceKey: z.string(),
  product: productSummarySchema.extend({
    country: z.string().length(2),
    currency,
    offers: z.array(offerSchema),
    anySize: rankingSchema,
    sizes: z.array(sizeLabelsSchema.extend({ ranking: rankingSchema })),
    preferredSizeKeys: z.array(z.string()).nullable(),
    selectedSizeKeys: z.array(z.string()).nullable(),
    historyStartDate: z.string().date(),
    colourways: z.array(
      z.object({
        id: z.string(),
        colourway: z.string(),
        imageUrl: z.string().nullable(),
        priceCents: cents.nullable(),
        isConverted: z.boolean(),
      }),
    ),
    barcodes: barcodesSchema,
  }),
});

type PackedSnapshot = z.infer<typeof packedSnapshotSchema>;
type PackedOffer = z.infer<typeof offerSchema>;
type LinkDelta = z.infer<typeof linkDeltaSchema>;

function encodeLink(link: string, baseLink: string): LinkDelta {
  const maxLength = Math.min(link.length, baseLink.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && link[prefixLength] === baseLink[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    link.at(-1 - suffixLength) === baseLink.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return [prefixLength, link.slice(prefixLength, link.length - suffixLength), suffixLength];
}

function decodeLink([prefixLength, text, suffixLength]: LinkDelta, baseLink: string): string {
  return baseLink.slice(0, prefixLength) + text + baseLink.slice(baseLink.length - suffixLength);
}

/**
 * Shrinks a snapshot for storage. The sizes of each offer are most of a response, so they become
 * tuples. A size that is not preferred keeps its own link at its first `linkedOfferCount` shops, and
 * takes the offer's link at the others.
 */
export function packSnapshot(snapshot: ProductSnapshot, linkedOfferCount?: number): PackedSnapshot {
  const { product } = snapshot;
  const sizeKeys = product.sizes.map((size) => size.key);
  const linkedOfferIdsByKey = new Map(
    product.sizes.map(({ key, ranking }) => [key, ranking.offerIds.slice(0, linkedOfferCount)]),
  );
  const shouldKeepLink = (offerId: string, sizeKey: string) =>
    linkedOfferCount === undefined ||
    product.preferredSizeKeys?.includes(sizeKey) ||
    linkedOfferIdsByKey.get(sizeKey)?.includes(offerId);
  const offers = product.offers.map((offer): PackedOffer => ({
    ...offer,
    sizes: offer.sizes.map((stock) => [
      sizeKeys.indexOf(stock.key),
      STATUSES.indexOf(stock.status),
      Number(stock.isPreorder),
      stock.priceCents,
      stock.shopPriceCents,
      stock.affiliateUrl && shouldKeepLink(offer.id, stock.key)
        ? encodeLink(stock.affiliateUrl, offer.affiliateUrl)
        : null,
    ]),
  }));
  return { ...snapshot, product: { ...product, offers } };
}

function unpackOffer(offer: PackedOffer, sizes: Schemas['SizeLabels'][]): Schemas['ShopOffer'] {
  const stocks = offer.sizes.map(
    ([sizeIndex, statusIndex, preorderFlag, priceCents, shopPriceCents, link]) => {
      const size = sizes[sizeIndex];
      const status = STATUSES[statusIndex];
      if (!size || !status) {
        throw new RangeError(`Stored offer has sizeIndex=${sizeIndex} statusIndex=${statusIndex}`);
      }
      const { key, sizeEU, sizeUS, sizeUK } = size;
      const affiliateUrl = link && decodeLink(link, offer.affiliateUrl);
      const isPreorder = preorderFlag === 1;
      return {
        key,
        sizeEU,
        sizeUS,
        sizeUK,
        status,
        isPreorder,
        priceCents,
        shopPriceCents,
        affiliateUrl,
      };
    },
  );
  return { ...offer, sizes: stocks };
}

/** Validates a stored snapshot and restores the response that it was packed from. */
export const snapshotSchema = packedSnapshotSchema.transform(
  ({ product, ...snapshot }): ProductSnapshot => ({
    ...snapshot,
    product: {
      ...product,
      offers: product.offers.map((offer) => unpackOffer(offer, product.sizes)),
    },
  }),
);
