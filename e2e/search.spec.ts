import { expect, STYLE_CODES, test } from './support';

test('acceptance check 3: typing "cw2288 111" lists CW2288-111', async ({ app, page }) => {
  await app.open('search');

  await page.getByRole('searchbox').pressSequentially('cw2288 111');

  await expect(page.getByTestId('product-tile').filter({ visible: true }).first()).toContainText(
    STYLE_CODES.sixtyShops,
  );
});

test('a search that failed offline loads by itself on reconnect', async ({ app, page }) => {
  await app.open('search');
  await app.setOffline(true);
  await page.getByRole('searchbox').fill('samba');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();

  await app.setOffline(false);

  await expect(page.getByTestId('product-tile').filter({ visible: true }).first()).toContainText(
    'Samba',
  );
});
