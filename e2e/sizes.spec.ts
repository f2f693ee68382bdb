import { expect, STYLE_CODES, test } from './support';

test("a size that is set on the page is resolved with the brand's chart", async ({ app, page }) => {
  await app.openProduct(STYLE_CODES.adidas, { preferences: { size: null } });

  await page.getByRole('button', { name: /Set my size/ }).click();
  await page.getByRole('radio', { name: 'US', exact: true }).last().click();
  await page.getByRole('radiogroup', { name: 'Shoe size' }).getByText('9', { exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Your US 9 is EU 42⅔ in adidas.')).toBeVisible();
  await expect(page.getByTestId('best-price')).toContainText('Best price in US 9');
});

test('the system toggle relabels the picked shoe', async ({ app, page }) => {
  await app.openProduct(STYLE_CODES.adidas, { preferences: { size: '42.5' } });
  await expect(page.getByRole('radio', { name: /^EU 42⅔/ })).toBeChecked();

  await page.getByRole('radio', { name: 'UK', exact: true }).click();

  await expect(page.getByRole('radio', { name: /^UK 8.5/ })).toBeChecked();
});

test("the product page leads to its brand's chart, with the user's row marked", async ({
  app,
  page,
}) => {
  await app.openProduct(STYLE_CODES.adidas);

  await page.getByTestId('product-screen').getByRole('button', { name: 'Size charts' }).click();

  await expect(page.getByLabel('EU 42, US 8.5, UK 8, cm 26.5, Your size')).toBeVisible();
});

test('the converter turns a Nike size into a Puma size', async ({ app, page }) => {
  await app.open('size-charts');

  await page.getByRole('radio', { name: 'Convert' }).click();
  await page.getByRole('radiogroup', { name: 'What is that in…' }).getByText('Puma').click();

  await expect(page.getByTestId('conversion')).toContainText('EU42US9UK8');
});
