import type { Locator } from '@playwright/test';

import { describeVariants, expect, STYLE_CODES, test } from '../support';
import { visitShop } from '../support/alerts';
import { readSignInMail } from '../support/signIn';

const EMAIL = 'ana@example.com';

/** Matches a translation that ends in a placeholder. */
const buildPrefixPattern = (text: string) => new RegExp(`^${text.trim()}`);

/** A click during the opening animation makes Playwright scroll the sheet's container. */
async function waitForForm(sheet: Locator): Promise<void> {
  await expect(sheet.getByRole('radio', { name: /90/ }).last()).toBeInViewport({ ratio: 1 });
}

describeVariants(() => {
  test('sheet', async ({ app, page, t, capture }) => {
    await app.openProduct(STYLE_CODES.typical, { notificationPromptResult: 'denied' });
    const sheet = page.getByTestId('notify-sheet');
    const sizeChip = sheet.getByRole('button', {
      name: buildPrefixPattern(t('alerts:sheet.changeSize', { size: '' })),
    });
    await page.getByRole('button', { name: t('product:notify') }).click();
    await waitForForm(sheet);
    await sheet.getByRole('radio', { name: t('alerts:thresholds.pct10') }).click();
    await capture('sheet');

    await sheet.getByRole('radio', { name: t('alerts:types.restock') }).click();
    await capture('sheet-restock');

    await sizeChip.click();
    await capture('sheet-sizes');

    await sheet.getByRole('radio', { name: /^EU 41,/ }).click();
    await expect(sheet.getByText(t('alerts:sheet.soldOut.title'))).toBeVisible();
    await capture('sheet-sold-out');

    await sheet.getByRole('button', { name: t('alerts:sheet.setAlert') }).click();
    await expect(sheet.getByText(t('alerts:offer.denied'))).toBeVisible();
    await capture('sheet-email-offer');
  });

  test('sheet of a release, loading and offline', async ({ app, page, t, capture }) => {
    await app.openProduct(STYLE_CODES.preorder, { timeZone: 'America/New_York' });
    const sheet = page.getByTestId('notify-sheet');
    const notifyButton = page.getByRole('button', { name: t('product:notify') }).last();
    const closeButton = sheet.getByRole('button', { name: t('common:close') });
    await expect(notifyButton).toBeVisible();

    await app.setOffline(true);
    await notifyButton.click();
    await expect(sheet.getByText(t('common:failure.offline.title'))).toBeVisible();
    await capture('sheet-offline');

    await closeButton.click();
    await app.setOffline(false);
    await notifyButton.click();
    await waitForForm(sheet);
    await sheet.getByRole('radio', { name: t('alerts:types.release') }).click();
    await expect(sheet.getByText(t('alerts:sheet.release.message'))).toBeVisible();
    await capture('sheet-release');

    await app.stallRequests(/alert-options/);
    await sheet.getByRole('radio', { name: t('alerts:types.price_drop') }).click();
    await sheet.getByRole('button', { name: /EU 42/ }).click();
    await sheet.getByRole('radio', { name: /^EU 43,/ }).click();
    await expect(sheet.getByRole('progressbar')).toBeVisible();
    await capture('sheet-loading');
  });

  test('return banner', async ({ app, page, t, capture }) => {
    await app.openProduct(STYLE_CODES.typical);
    const buyName = buildPrefixPattern(t('product:buyFor', { price: '' }));
    await visitShop(page, buyName);
    await expect(page.getByText(t('alerts:banner.title'))).toBeVisible();
    await capture('banner');

    await page.evaluate(() => lowtopFakes.shopBrowser.setFailing(true));
    await page.getByRole('button', { name: buyName }).last().click();
    await expect(page.getByText(t('alerts:banner.failed'))).toBeVisible();
    await capture('banner-shop-unavailable');
  });

  test('alerts in Saved', async ({ app, backend, page, t, capture }) => {
    const createAlert = async (styleCode: string, fields: object) =>
      app.callApi<{ id: string }>('POST', '/alerts', {
        productId: await backend.findProductId(styleCode),
        ...fields,
      });
    const priceAlert = { size: '42', type: 'price_drop', threshold: 'pct10' };
    const pausedAlert = await createAlert(STYLE_CODES.longName, priceAlert);
    await app.callApi('PATCH', `/alerts/${pausedAlert.id}`, { state: 'paused' });
    await createAlert(STYLE_CODES.preorder, { type: 'release' });
    await createAlert(STYLE_CODES.typical, { size: '41', type: 'restock' });
    await createAlert(STYLE_CODES.singleShop, priceAlert);
    const restock = { shop: 'kerbside', sizeKey: '41', status: 'in_stock' } as const;
    await backend.changeOffer({ styleCode: STYLE_CODES.typical, ...restock });
    await backend.runTasks();
    await backend.setClock('2026-10-14T23:30:00+02:00');
    await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 8900 });

    await app.open('saved');
    await page.getByTestId('fired-alert').last().scrollIntoViewIfNeeded();
    await capture('saved');

    await page.getByTestId('alert').first().getByRole('button').click();
    await expect(page.getByRole('button', { name: t('alerts:sheet.update') })).toBeEnabled();
    await capture('saved-edit');

    await app.setOffline(true);
    await app.restart('saved');
    await page.getByTestId('alert').last().scrollIntoViewIfNeeded();
    await capture('saved-offline');
  });

  test('settings, mail and its pages', async ({ app, backend, createApp, page, t, capture }) => {
    const productId = await backend.findProductId(STYLE_CODES.singleShop);
    await app.callApi('POST', '/alerts', { productId, size: '42', type: 'price_drop' });
    await app.open('account', { timeZone: 'America/New_York', notificationPermission: 'denied' });
    const channelRow = page.getByRole('button', { name: t('alerts:channel.title') });
    await channelRow.scrollIntoViewIfNeeded();
    await capture('settings');

    await channelRow.click();
    await capture('settings-channel');

    await page.getByRole('radio', { name: t('alerts:channel.email') }).click();
    await page.getByRole('textbox').fill(EMAIL);
    const mailRequest = page.waitForResponse(/email-link/);
    await page.getByRole('textbox').press('Enter');
    await mailRequest;
    await app.openLink((await readSignInMail(backend, EMAIL)).appLink);
    await expect(page.getByText(t('alerts:channel.chosen', { email: EMAIL }))).toBeVisible();
    await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 8900 });
    await backend.runTasks();
    const mail = (await backend.listMail()).find(({ subject }) => subject.includes('89'));
    const mailPage = (await createApp()).page;
    await mailPage.goto(`${backend.standInUrl}/push/messages`);
    await mailPage.setContent(mail?.html ?? '');
    await capture('mail', mailPage);

    await mailPage.getByRole('link').last().click();
    await expect(mailPage.getByRole('button')).toBeVisible();
    await capture('unsubscribe', mailPage);
  });
});
