import type { Locator } from '@playwright/test';

import { describeVariants, STYLE_CODES, test } from '../support';
import { saveProducts } from '../support/savedItems';

const { adidas, deadImage, longName, singleShop, sixtyShops, soldOut, typical } = STYLE_CODES;

/** Uses touch events, because the end of a mouse drag also clicks the row. */
async function swipeLeft(row: Locator): Promise<void> {
  const session = await row.page().context().newCDPSession(row.page());
  const y = await row.evaluate((element) => element.getBoundingClientRect().top + 30);
  for (const x of [240, 210, 180, 150, 120]) {
    const type = x === 240 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

describeVariants(() => {
  test('products', async ({ app, backend, capture, page, t }) => {
    await saveProducts(app, backend, [adidas, deadImage, longName]);
    await saveProducts(app, backend, [soldOut, sixtyShops, singleShop, typical], '42');
    await backend.changeOffer({ styleCode: typical, priceCents: 7995 });
    await backend.changeOffer({ styleCode: singleShop, priceCents: 10500 });
    await app.open('saved');
    await page.getByText('7/50').waitFor();
    await capture('list');

    await swipeLeft(page.getByTestId('saved-item').nth(1));
    await capture('swiped');

    await page.getByRole('button', { name: t('saved:editProducts') }).click();
    await page.getByRole('button', { name: t('saved:removeItem', { name: 'Air Force' }) }).click();
    await page.getByText(t('saved:removed')).waitFor();
    await capture('editing-with-undo');

    await app.setOffline(true);
    await app.restart('saved');
    await page
      .getByRole('button', { name: t('retry') })
      .first()
      .waitFor();
    await capture('offline');
  });

  test('AMOLED', async ({ app, backend, capture, page }) => {
    await saveProducts(app, backend, [singleShop, typical], '42');
    await app.open('saved', { preferences: { theme: 'amoled' } });
    await page.getByText('2/50').waitFor();
    await capture('amoled');
  });

  test('without products', async ({ app, capture, page, t }) => {
    const stopFailing = await app.failRequests(/^\/saved-items$/);
    await app.open('saved');
    await page.getByRole('heading', { name: t('failure.server.title') }).waitFor();
    await capture('error');

    await stopFailing();
    const resumeRequests = await app.stallRequests(/^\/saved-items$/);
    await page.getByRole('button', { name: t('retry') }).click();
    await capture('loading');

    await resumeRequests();
    await app.restart('saved');
    await page.getByText(t('saved:empty.title')).waitFor();
    await capture('empty');
  });
});
