import { describeVariants, expect, STYLE_CODES, test } from '../support';
import { buildCompareLink } from '../support/compare';

describeVariants(() => {
  test('choosing two products', async ({ app, page, t, capture }) => {
    await app.openProduct(STYLE_CODES.adidas);
    await expect(page.getByTestId('best-price')).toBeVisible();
    await app.openProduct(STYLE_CODES.typical);
    await page.getByRole('button', { name: t('product:compare') }).click();
    await expect(page.getByTestId('compare-bestPrice')).toBeVisible();
    await capture('one-product');

    await page.getByRole('button', { name: t('compare:slot.add') }).click();
    const picker = page.getByTestId('product-picker');
    await expect(picker.getByText(t('search:popular'))).toBeVisible();
    await capture('picker');

    await picker.getByRole('searchbox').fill('zzzzzz');
    await expect(picker.getByText(t('search:empty.title'))).toBeVisible();
    await capture('picker-no-results');

    await picker.getByRole('searchbox').fill('');
    await picker.getByRole('button', { name: /Samba OG Cloud White/ }).click();
    await expect(page.getByTestId('compare-slot-1')).toContainText('Samba OG');
    await expect(picker).toBeHidden();
    await capture('two-products');

    await page.getByTestId('compare-history').scrollIntoViewIfNeeded();
    await page.getByTestId('compare-history').getByRole('slider').click();
    await capture('history');

    await app.setOffline(true);
    await page.getByRole('button', { name: t('common:retry') }).scrollIntoViewIfNeeded();
    await capture('offline');

    await page.getByTestId('compare-slot-0').getByText(t('compare:slot.replace')).click();
    await expect(picker).toBeInViewport({ ratio: 0.95 });
    await picker.getByRole('searchbox').fill('gel');
    await expect(picker.getByText(t('common:failure.offline.title'))).toBeVisible();
    await capture('picker-offline');
  });

  test('unusual products', async ({ app, backend, page, capture }) => {
    await app.open(await buildCompareLink(backend, STYLE_CODES.longName, STYLE_CODES.soldOut));
    await expect(page.getByTestId('compare-slot-0')).toContainText('Mountain Fly');
    await expect(page.getByTestId('compare-slot-1')).toContainText('ProGrid');
    await capture('long-name-and-sold-out');

    await app.openLink(await buildCompareLink(backend, STYLE_CODES.deadImage, STYLE_CODES.kids));
    await expect(page.getByTestId('compare-slot-1').last()).toContainText('Dunk Low');
    await capture('missing-image-and-kids');
  });

  test('no size', async ({ app, backend, page, t, capture }) => {
    await app.open(await buildCompareLink(backend, STYLE_CODES.sixtyShops, STYLE_CODES.clothing), {
      preferences: { size: null, clothingSize: null, country: 'GB' },
    });
    await expect(page.getByTestId('compare-slot-0')).toContainText('Air Force');
    await expect(page.getByRole('button', { name: t('sizes:setSize') })).toBeVisible();
    await capture('no-size');
  });

  test('empty, loading and error', async ({ app, backend, page, t, capture }) => {
    await app.open('compare');
    await expect(page.getByText(t('compare:empty.title'))).toBeVisible();
    await capture('empty');

    const link = await buildCompareLink(backend, STYLE_CODES.typical, STYLE_CODES.adidas);
    await app.stallRequests(/^\/products\//);
    await app.restart(link);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture('loading');

    await app.failRequests(/^\/products\//);
    await app.restart(link);
    await expect(page.getByRole('button', { name: t('common:retry') })).toHaveCount(2);
    await capture('error');
  });
});
