import { describeVariants, expect, STYLE_CODES, test } from '../support';
import { scrollBy } from '../support/content';

describeVariants(() => {
  test('deals', async ({ app, backend, page, t, capture }) => {
    await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 5995 });
    await app.open();
    await expect(page.getByTestId('featured-deal').first()).toBeVisible();
    await capture('deals');

    await page.getByRole('checkbox', { name: t('deals:filters.mySizeOnly') }).click();
    await expect(page.getByTestId('deal-row').first()).toBeVisible();
    await app.failRequests(/^\/deals/);
    await scrollBy(page, 420);
    await capture('list');

    await scrollBy(page, 5000);
    await page.getByText(t('failure.server.title')).scrollIntoViewIfNeeded();
    await scrollBy(page, 5000);
    await capture('next-page-error');
  });

  test('recent products, online and offline', async ({ app, page, t, capture }) => {
    await app.openProduct(STYLE_CODES.typical);
    await expect(page.getByRole('button', { name: /€/ }).last()).toBeVisible();
    await page.getByRole('button', { name: t('back') }).click();
    await expect(page.getByTestId('recent-products')).toBeVisible();
    await capture('recent');

    await app.setOffline(true);
    await app.restart();
    await expect(page.getByText(t('failure.offline.title'))).toBeVisible();
    await capture('offline');
  });

  test('an earlier day, without a size, on black', async ({ app, backend, page, t, capture }) => {
    await backend.setClock('2026-10-15T02:00:00+02:00');
    await app.open('', {
      preferences: { size: null, clothingSize: null, country: 'GB', theme: 'amoled' },
    });
    await expect(page.getByText(t('deals:earlierTitle', { date: '' }))).toBeVisible();
    await capture('earlier-day-amoled');
  });

  test('no deals', async ({ app, page, t, capture }) => {
    await app.open('', { preferences: { country: 'JP' } });
    await expect(page.getByText(t('deals:noMatch.title'))).toBeVisible();
    await capture('no-match');

    await page.getByRole('button', { name: t('deals:noMatch.action') }).click();
    await expect(page.getByText(t('deals:empty.title'))).toBeVisible();
    await capture('empty');
  });

  test('loading and error', async ({ app, page, t, capture }) => {
    await app.stallRequests(/^\/deals/);
    await app.open();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('loading');

    await app.failRequests(/^\/deals/);
    await app.restart();
    await expect(page.getByText(t('failure.server.title'))).toBeVisible();
    await capture('error');
  });
});
