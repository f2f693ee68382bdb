import { expect, getBarcode, STYLE_CODES, test } from './support';
import { createCameraLaunchOptions } from './support/barcodeVideo';

const SCAN_DEADLINE_MS = 3_000;

test.use({
  launchOptions: createCameraLaunchOptions(getBarcode(STYLE_CODES.typical, '44')),
  permissions: ['camera'],
});

test('acceptance check 2: scanning a known EAN-13 opens its product within 3 s', async ({
  app,
  page,
}) => {
  await app.open('search');

  await page.getByRole('button', { name: 'Scan a barcode' }).click();

  await expect(page.getByRole('heading', { name: 'Dunk Low White Black' })).toBeVisible({
    timeout: SCAN_DEADLINE_MS,
  });
});

test('a scan reaches the full product page in two requests', async ({ app, backend, page }) => {
  await app.open('search');
  await page.getByTestId('product-tile').first().waitFor();
  const resources: string[] = [];
  page.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin === backend.apiUrl && request.method() === 'GET')
      resources.push(pathname.split('/')[1] ?? '');
  });

  await page.getByRole('button', { name: 'Scan a barcode' }).click();
  await page.getByRole('button', { name: /^Buy for/ }).waitFor();

  expect(resources).toEqual(['barcodes', 'products']);
});

test('the barcode of a recent product opens it offline', async ({ app, page }) => {
  await app.openProduct(STYLE_CODES.typical);
  await page.getByRole('button', { name: /^Buy for/ }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('recent-products').waitFor();
  await app.setOffline(true);

  await app.restart('scan');

  await expect(page.getByText(/^Offline — prices from/)).toBeVisible();
});
