import type { Page } from '@playwright/test';

import type { Schemas } from '@/services/api/types';

import { type Backend, expect, STYLE_CODES, test } from './support';
import { scrollBy } from './support/content';

const styleCode = STYLE_CODES.singleShop;

const findDeal = (page: Page) =>
  page.getByTestId('deal-row').filter({ hasText: 'Shadow 6000 Cream Sand Green' });

/** Every page of the API's list, so that a small fall cannot hide below the first one. */
async function listDeals(backend: Backend, cursor?: string): Promise<string[]> {
  const response = await fetch(`${backend.apiUrl}/deals${cursor ? `?cursor=${cursor}` : ''}`);
  const { items, nextCursor } = await response.json();
  const deals = items.map((deal: Schemas['DealItem']) => `${deal.offerId}: ${deal.dropPct}%`);
  return nextCursor ? [...deals, ...(await listDeals(backend, nextCursor))] : deals;
}

test('a price cut appears with the previous price, and leaves when the price returns', async ({
  app,
  backend,
  page,
}) => {
  await backend.changeOffer({ styleCode, priceCents: 4000 });
  await app.open();
  await expect(findDeal(page)).toContainText('−60%€40.00€100.00');

  await backend.changeOffer({ styleCode, priceCents: 10000 });
  await app.restart();

  await expect(page.getByTestId('deal-row').first()).toBeVisible();
  await expect(findDeal(page)).toHaveCount(0);
});

test('a deal opens its product at the same price', async ({ app, backend, page }) => {
  await backend.changeOffer({ styleCode, sizeKey: '44', priceCents: 4000 });
  await app.open();
  await page.getByRole('checkbox', { name: 'My size only' }).click();

  await findDeal(page).click();

  await expect(page.getByRole('button', { name: /Buy for €40.00/ })).toBeVisible();
});

test('a cheaper size coming back is no deal', async ({ backend }) => {
  const deals = await listDeals(backend);

  await backend.changeOffer({ styleCode, sizeKey: '42', status: 'sold_out' });
  await backend.changeOffer({ styleCode, sizeKey: '42', status: 'in_stock', priceCents: 4000 });

  expect(await listDeals(backend)).toEqual(deals);
});

test('a list price is no deal', async ({ backend }) => {
  const shop = {
    slug: 'outlet',
    name: 'Outlet',
    currency: 'EUR',
    ships_to: ['ES'],
    size_system: 'EU',
    feed_format: 'google',
  };
  const buildFeed = (price: string, salePrice: string) =>
    'title,brand,mpn,size,availability,link,price,sale_price\n' +
    `Shadow 6000,Saucony,${styleCode},42,in stock,${backend.standInUrl},${price},${salePrice}`;
  const deals = await listDeals(backend);

  await backend.ingestFeed(shop, buildFeed('100.00 EUR', ''));
  const report = await backend.ingestFeed(shop, buildFeed('180.00 EUR', '100.00 EUR'));

  expect(report.acceptedCount).toBe(1);
  expect(await listDeals(backend)).toEqual(deals);
});

test('an exchange-rate move is no deal', async ({ backend }) => {
  const deals = await listDeals(backend);

  await backend.setRates({ GBP: 1.2 });
  // An empty change ingests the unchanged feed of a shop that sells in pounds.
  await backend.changeOffer({ styleCode: STYLE_CODES.sixtyShops, shop: 'northern-tread' });

  expect(await listDeals(backend)).toEqual(deals);
});

test('a shop that does not ship to the user has no deals', async ({ app, backend, page }) => {
  await backend.changeOffer({ styleCode, priceCents: 4000 });

  await app.open('', { preferences: { country: 'GB' } });

  await expect(page.getByTestId('deal-row').first()).toBeVisible();
  await expect(findDeal(page)).toHaveCount(0);
});

test('scrolling loads the next page', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('20+ in your size')).toBeVisible();

  await scrollBy(page, 5000);

  await expect(page.getByText(/^(2[1-9]|[3-9]\d)\+? in your size/)).toBeAttached();
});

test('a release reminder takes one tap', async ({ app, page }) => {
  await app.open('releases', { notificationPermission: 'granted' });

  await page
    .getByTestId('release')
    .getByRole('button', { name: /remind/i })
    .first()
    .click();

  await expect
    .poll(() => app.callApi('GET', '/alerts'))
    .toMatchObject({ items: [{ type: 'release' }] });
});
