import type { ProductSnapshot } from '@/features/recent/productSnapshot';
import { saveSnapshot } from '@/features/recent/recentStorage';
import { getSizePreferenceKey } from '@/features/sizes/useSizePreference';
import type { Schemas } from '@/services/api/types';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { buildProductSummary, buildShop, buildSizeLabels } from './fixtures';

export const NIKE_SIZES = [
  buildSizeLabels({ key: '39', sizeEU: '39', sizeUS: '6.5', sizeUK: '6', cm: '24.5' }),
  buildSizeLabels({ key: '40', sizeEU: '40', sizeUS: '7', sizeUK: '6', cm: '25' }),
  buildSizeLabels({ key: '41', sizeEU: '41', sizeUS: '8', sizeUK: '7', cm: '26' }),
  buildSizeLabels(),
  buildSizeLabels({ key: '43', sizeEU: '43', sizeUS: '9.5', sizeUK: '8.5', cm: '27.5' }),
];

/** Prices by shop name and size key. Null is sold out. */
export type PriceTable = Record<string, Record<string, number | null>>;

const DEFAULT_PRICES: PriceTable = {
  Kerbside: { '39': 8995, '40': 9195, '41': null, '42': 9495, '43': null },
  'Norte Supply': { '40': 9900, '41': null, '42': null, '43': 10200 },
  'Sole Yard': { '42': 10410, '43': 10999 },
};

function buildOffer(
  name: string,
  prices: PriceTable[string],
  sizes: Schemas['SizeLabels'][],
): Schemas['ShopOffer'] {
  const slug = name.toLowerCase().replaceAll(' ', '-');
  const priceCents = Math.min(...Object.values(prices).map((price) => price ?? 99900));
  return {
    id: slug,
    shop: buildShop({ slug, name }),
    status: Object.values(prices).some(Boolean) ? 'in_stock' : 'sold_out',
    isPreorder: false,
    priceCents,
    currency: 'EUR',
    shopPriceCents: priceCents,
    shopCurrency: 'EUR',
    deliveryCents: 495,
    affiliateUrl: `http://127.0.0.1/${slug}`,
    updatedAt: '2027-01-11T10:48:00Z',
    sizes: sizes
      .filter(({ key }) => key in prices)
      .map(({ key, sizeEU, sizeUS, sizeUK }) => ({
        key,
        sizeEU,
        sizeUS,
        sizeUK,
        status: prices[key] === null ? 'sold_out' : 'in_stock',
        isPreorder: false,
        priceCents: prices[key] ?? 99900,
        shopPriceCents: prices[key] ?? 99900,
        affiliateUrl: `http://127.0.0.1/${slug}?size=${key}`,
      })),
  };
}

/** The history is €10 above the best price for 45 days, then at it. */
function buildRanking(entries: { id: string; priceCents: number }[]): Schemas['Ranking'] {
  const ranked = [...entries].sort((first, second) => first.priceCents - second.priceCents);
  const best = ranked[0]?.priceCents ?? null;
  return {
    offerIds: ranked.map(({ id }) => id),
    bestPriceCents: best,
    history: {
      prices: Array.from({ length: 90 }, (_, index) => best && best + (index < 45 ? 1000 : 0)),
      lowCents: best,
      averageCents: best && best + 500,
      highCents: best && best + 1000,
      isAtLow: best !== null,
    },
  };
}

/** A Dunk Low whose EU 41 is sold out everywhere, and whose EU 42 is €94.95 at Kerbside. */
export function buildProductDetail(
  overrides: Partial<Schemas['ProductDetail']> = {},
  priceTable = DEFAULT_PRICES,
  sizes = NIKE_SIZES,
): Schemas['ProductDetail'] {
  const offers = Object.entries(priceTable).map(([name, prices]) =>
    buildOffer(name, prices, sizes),
  );
  const listAvailable = (sizeKey: string) =>
    offers.flatMap(({ id, sizes: stocks }) =>
      stocks
        .filter(({ key, status }) => key === sizeKey && status !== 'sold_out')
        .map(({ priceCents }) => ({ id, priceCents })),
    );
  return {
    ...buildProductSummary(),
    country: 'ES',
    currency: 'EUR',
    offers,
    anySize: buildRanking(offers),
    sizes: sizes.map((size) => ({ ...size, ranking: buildRanking(listAvailable(size.key)) })),
    preferredSizeKeys: null,
    selectedSizeKeys: overrides.preferredSizeKeys ?? null,
    historyStartDate: '2026-10-14',
    colourways: [],
    barcodes: [{ code: '00197597036953', sizeKey: '43' }],
    ...overrides,
  };
}

/** Puts `product` among the recent products, as fetched at 09:30 on the test day with no size set. */
export function storeRecentProduct(
  product = buildProductDetail(),
  overrides: Partial<ProductSnapshot> = {},
): Promise<void> {
  const sizePreferenceKey = getSizePreferenceKey(usePreferencesStore.getInitialState());
  return saveSnapshot({
    product,
    fetchedAt: Date.parse('2027-01-11T08:30:00Z'),
    sizePreferenceKey,
    ...overrides,
  });
}
