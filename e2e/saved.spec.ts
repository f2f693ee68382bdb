import { expect, PRODUCTS, STYLE_CODES, test } from './support';
import { saveProducts } from './support/savedItems';

test('acceptance check 6: a 51st product is refused and the count stays at 50', async ({
  app,
  backend,
  page,
}) => {
  const otherCodes = PRODUCTS.map(({ styleCode }) => styleCode).filter(
    (code) => code !== STYLE_CODES.typical,
  );
  await saveProducts(app, backend, otherCodes.slice(0, 50));
  await app.openProduct(STYLE_CODES.typical);

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Saved is full (50). Remove one first.')).toBeVisible();
  await app.openLink('saved');
  await expect(page.getByText('50/50')).toBeVisible();
});

test('Saved shows a price drop live', async ({ app, backend, page }) => {
  await saveProducts(app, backend, [STYLE_CODES.singleShop], '42');
  const subscribed = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/live'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await app.open('saved');
  await subscribed;

  await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 8500 });

  await expect(page.getByLabel('€15.00 less than when saved')).toBeVisible();
});

test('Undo restores a removed product with its saved price', async ({ app, backend, page }) => {
  await saveProducts(app, backend, [STYLE_CODES.singleShop], '42');
  await backend.changeOffer({ styleCode: STYLE_CODES.singleShop, priceCents: 8500 });
  await app.open('saved');
  await page.getByRole('button', { name: 'Edit saved products' }).click();
  await page.getByRole('button', { name: /^Remove Shadow/ }).click();

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByText('1/50').waitFor();
  await app.restart('saved');

  await expect(page.getByTestId('saved-item')).toContainText('Saved at €100.00');
});
