import type { Locator } from '@playwright/test';

import { describeVariants, expect, STYLE_CODES, test } from '../support';

const HEADER_CLEARANCE = 170;

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element, clearance) => {
    element.style.scrollMarginTop = `${clearance}px`;
    element.scrollIntoView({ block: 'start' });
  }, HEADER_CLEARANCE);
}

describeVariants(() => {
  test('product page', async ({ app, page, t, capture }) => {
    await app.openProduct(STYLE_CODES.typical);
    await expect(page.getByTestId('best-price')).toBeVisible();
    await capture('top');

    await scrollToTop(page.getByTestId('shop-row').first());
    await capture('shops');

    await page.getByTestId('shop-row').first().getByRole('button').first().click();
    await capture('shop-sizes');

    await scrollToTop(page.getByRole('slider'));
    await page.getByRole('slider').click();
    await capture('history');

    await page
      .getByRole('radiogroup', { name: t('sizes:system') })
      .getByText('UK')
      .click();
    await scrollToTop(page.getByRole('radiogroup', { name: t('sizes:system') }));
    await capture('uk-sizes');
  });

  test('kinds of product', async ({ app, backend, page, capture }) => {
    await app.open('', { preferences: { sizeSystem: 'US', size: '9' } });
    await page.getByRole('tablist').waitFor();
    for (const name of [
      'adidas',
      'women',
      'kids',
      'clothing',
      'preorder',
      'soldOut',
      'longName',
      'deadImage',
    ] as const) {
      await app.openLink(`product/${await backend.findProductId(STYLE_CODES[name])}`);
      await expect(page.getByText(STYLE_CODES[name])).toBeVisible();
      await capture(name.replace(/[A-Z]/, (letter) => `-${letter.toLowerCase()}`));
    }
  });

  test('sold-out size', async ({ app, page, capture }) => {
    await app.openProduct(STYLE_CODES.typical, { preferences: { size: '41' } });
    await expect(page.getByTestId('unavailable')).toBeVisible();
    await capture('size-sold-out');
  });

  test('no shop in the country', async ({ app, page, capture }) => {
    await app.openProduct(STYLE_CODES.typical, { preferences: { country: 'JP' } });
    await expect(page.getByTestId('unavailable')).toBeVisible();
    await capture('no-shops');
  });

  test('converted prices with no size set', async ({ app, page, capture }) => {
    await app.openProduct(STYLE_CODES.sixtyShops, {
      preferences: { country: 'GB', size: null, theme: 'amoled' },
    });
    await expect(page.getByTestId('best-price')).toBeVisible();
    await capture('any-size-amoled');
    await scrollToTop(page.getByTestId('shop-row').first());
    await capture('converted-shops-amoled');
  });

  test('loading and failures', async ({ app, backend, page, t, capture }) => {
    await app.open();
    await page.getByRole('tablist').waitFor();
    const stopStalling = await app.stallRequests(/^\/products\//);
    await app.openLink(`product/${await backend.findProductId(STYLE_CODES.typical)}`);
    await expect(page.getByTestId('product-screen').getByRole('progressbar')).toBeVisible();
    await capture('loading');
    await stopStalling();

    await app.openLink('product/00000000-0000-4000-8000-000000000000');
    await expect(page.getByText(t('product:notFound.title'))).toBeVisible();
    await capture('not-found');

    await app.failRequests(/^\/products\//);
    await app.openLink(`product/${await backend.findProductId(STYLE_CODES.adidas)}`);
    await expect(page.getByText(t('failure.server.title'))).toBeVisible();
    await capture('error');
  });
});
