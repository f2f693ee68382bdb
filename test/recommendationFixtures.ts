import type { Schemas } from '@/services/api/types';

import { apiStub } from './apiStub';
import { buildPage, buildPricedProduct } from './fixtures';

export const FOR_YOU_CHOICES = {
  category: 'sneakers' as const,
  interest: 'deals' as const,
  brands: ['Nike', 'adidas', 'Puma'],
  size: '42',
};

/** A card whose product is named "Model `number` White Black". */
export function buildFeedCard(
  number: number,
  overrides: Partial<Schemas['FeedCard']> = {},
): Schemas['FeedCard'] {
  const product = buildPricedProduct({
    id: `product-${number}`,
    model: `Model ${number}`,
    isSizeApplied: true,
  });
  return {
    id: `card-${number}`,
    productId: product.id,
    offerId: '1',
    date: '2027-01-11',
    reaction: 'none',
    reason: 'followed_brand',
    priceDrop: null,
    product,
    ...overrides,
  };
}

/** Serves preferences that a PATCH changes. Mutate the result to act as another phone. */
export function stubPreferences(overrides: Partial<Schemas['Preferences-Output']> = {}) {
  const preferences: Schemas['Preferences-Output'] = {
    category: null,
    interest: null,
    brands: [],
    sizeSystem: 'EU',
    size: null,
    sizeGender: 'men',
    clothingSize: null,
    country: 'ES',
    quietHours: true,
    dailyOffersNotif: false,
    channel: 'push',
    language: 'en',
    timeZone: 'Europe/Madrid',
    ...overrides,
  };
  apiStub.on('get', '/preferences', () => preferences);
  apiStub.on('patch', '/preferences', ({ body }) => Object.assign(preferences, body));
  return preferences;
}

/** Serves `cards` as the stack of `date`, and stores the reactions in them. */
export function stubDailyStack(cards: Schemas['FeedCard'][], date = '2027-01-11') {
  stubPreferences();
  apiStub.on('get', '/recommendations', () => ({ ...buildPage(cards), date, hasChoices: true }));
  apiStub.on('put', '/recommendations/{card_id}/reaction', ({ pathParameters, body }) => {
    Object.assign(cards.find(({ id }) => id === pathParameters.card_id) ?? {}, body);
    return body;
  });
  return cards;
}
