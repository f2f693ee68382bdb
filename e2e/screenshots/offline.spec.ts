import { describeVariants, expect, getBarcode, STYLE_CODES, test } from '../support';

describeVariants(() => {
  test('recent products', async ({ app, backend, page, t, capture }) => {
    await app.open();
    await page.getByRole('tablist').waitFor();
    for (const styleCode of [STYLE_CODES.clothing, STYLE_CODES.adidas, STYLE_CODES.typical]) {
      await app.openLink(`product/${await backend.findProductId(styleCode)}`);
      await expect(page.getByText(styleCode)).toBeVisible();
    }
    const productLink = `product/${await backend.findProductId(STYLE_CODES.typical)}`;
    const retryButton = page
      .getByTestId('product-screen')
      .getByRole('button', { name: t('retry') });

    const stopStalling = await app.stallRequests(/^\/products\//);
    await app.restart(productLink);
    await expect(page.getByText(t('product:best.updating'))).toBeVisible();
    await capture('updating');
    await stopStalling();

    const stopFailing = await app.failRequests(/^\/products\//);
    await app.restart(productLink);
    await expect(retryButton).toBeVisible();
    await capture('server-error');
    await stopFailing();

    await app.setOffline(true);
    await app.restart();
    await expect(page.getByTestId('recent-products')).toBeVisible();
    await capture('home');

    await app.restart('scan', { cameraPermission: 'denied' });
    await page.getByRole('button', { name: t('scanner:typeCode') }).click();
    await page.getByRole('textbox').fill(getBarcode(STYLE_CODES.typical, '44'));
    await page.getByRole('button', { name: t('scanner:manual.submit') }).click();
    await expect(retryButton).toBeVisible();
    await capture('scanned');

    await backend.setClock('2026-10-16T09:00:00+02:00');
    await page.getByRole('button', { name: t('product:shops.changeCountry') }).click();
    await page.getByPlaceholder(t('country.search')).fill('Fran');
    await page.getByRole('radio', { name: /Franc/ }).first().click();
    await retryButton.scrollIntoViewIfNeeded();
    await page.getByRole('heading', { name: 'Dunk Low White Black' }).hover();
    await capture('other-day-and-country');

    await page
      .getByRole('radiogroup', { name: t('product:colourways') })
      .getByRole('radio')
      .first()
      .click();
    await expect(page.getByRole('heading', { name: t('failure.offline.title') })).toBeVisible();
    await capture('colourway-not-stored');
  });
});
