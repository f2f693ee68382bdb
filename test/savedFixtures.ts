import type { Schemas } from '@/services/api/types';

import { apiStub } from './apiStub';
import {
  buildBestOffer,
  buildPage,
  buildProductSummary,
  buildSizeLabels,
  PRODUCT_ID,
} from './fixtures';

export function buildSavedProduct(
  overrides: Partial<Schemas['SavedProduct']> = {},
): Schemas['SavedProduct'] {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    productId: PRODUCT_ID,
    product: buildProductSummary(),
    size: buildSizeLabels(),
    savedAt: '2027-01-04T10:00:00Z',
    savedShopPrice: { cents: 10999, currency: 'EUR' },
    savedPriceCents: 10999,
    currency: 'EUR',
    bestOffer: buildBestOffer(),
    priceChangeCents: -1504,
    ...overrides,
  };
}

export function stubSavedItems(items: Schemas['SavedProduct'][]): void {
  apiStub.on('get', '/saved-items', { ...buildPage(items), limit: 50 });
}
