import type { Schemas } from '@/services/api/types';

import { buildPricedProduct, buildProductSummary, buildShop, buildSizeLabels } from './fixtures';

export function buildDeal(overrides: Partial<Schemas['DealItem']> = {}): Schemas['DealItem'] {
  return {
    offerId: '1',
    product: buildProductSummary(),
    shop: buildShop(),
    oldPriceCents: 15000,
    newPriceCents: 8995,
    currency: 'EUR',
    shopPriceCents: 8995,
    shopCurrency: 'EUR',
    dropPct: 40.03,
    date: '2027-01-11',
    size: buildSizeLabels(),
    sizeCount: 1,
    isInRequestedSize: false,
    ...overrides,
  };
}

export function buildDealPage(overrides: Partial<Schemas['DealPage']> = {}): Schemas['DealPage'] {
  return {
    items: [buildDeal()],
    nextCursor: null,
    date: '2027-01-11',
    isToday: true,
    ...overrides,
  };
}

export function buildRelease(releaseDate: string, shopNames: string[] = []): Schemas['Release'] {
  return {
    releaseDate,
    product: buildPricedProduct({ id: `${releaseDate}-${shopNames.length}`, releaseDate }),
    shops: shopNames.map((name) => buildShop({ name })),
  };
}

export function buildSpan(text: string, url: string | null = null): Schemas['TextSpan'] {
  return { text, url, isBold: false, isItalic: false, isCode: false, productId: null };
}

export function buildArticle(
  body: Schemas['ArticleDetail']['body'] = [],
): Schemas['ArticleDetail'] {
  return {
    id: '1',
    slug: 'sizes',
    title: 'Sizes explained',
    summary: 'Each brand prints its own table.',
    coverUrl: null,
    publishedAt: '2027-01-08T09:00:00Z',
    readingMinutes: 2,
    body,
  };
}
