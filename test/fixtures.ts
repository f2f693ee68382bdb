import type { Schemas } from '@/services/api/types';

export const PRODUCT_ID = '00000000-0000-4000-8000-000000000001';

export function buildSizeLabels(
  overrides: Partial<Schemas['SizeLabels']> = {},
): Schemas['SizeLabels'] {
  return {
    key: '42',
    sizeEU: '42',
    sizeUS: '8.5',
    sizeUK: '7.5',
    cm: '26.5',
    label: null,
    isApproximate: false,
    ...overrides,
  };
}

export function buildShop(overrides: Partial<Schemas['ShopSummary']> = {}): Schemas['ShopSummary'] {
  return { slug: 'kerbside', name: 'Kerbside', ...overrides };
}

export function buildProductSummary(
  overrides: Partial<Schemas['ProductSummary']> = {},
): Schemas['ProductSummary'] {
  return {
    id: PRODUCT_ID,
    styleCode: 'DD1391-100',
    brand: 'Nike',
    model: 'Dunk Low',
    colourway: 'White Black',
    category: 'sneakers',
    gender: 'men',
    sizeChartId: 'nike:men',
    imageUrl: null,
    releaseDate: null,
    ...overrides,
  };
}

export function buildBestOffer(
  overrides: Partial<Schemas['BestOffer']> = {},
): Schemas['BestOffer'] {
  return {
    offerId: '1',
    shop: buildShop(),
    size: buildSizeLabels(),
    status: 'in_stock',
    isPreorder: false,
    priceCents: 9495,
    currency: 'EUR',
    shopPriceCents: 9495,
    shopCurrency: 'EUR',
    deliveryCents: 495,
    affiliateUrl: 'http://127.0.0.1/kerbside/dunk-low',
    shopCount: 14,
    ...overrides,
  };
}

export function buildPricedProduct(
  overrides: Partial<Schemas['PricedProduct']> = {},
): Schemas['PricedProduct'] {
  return {
    ...buildProductSummary(),
    bestOffer: buildBestOffer(),
    isSizeApplied: false,
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
