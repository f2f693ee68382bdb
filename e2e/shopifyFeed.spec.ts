import { expect, test } from './support';

const UPC = '036000291452';

const SHOP = {
  slug: 'corner-boutique',
  name: 'Corner Boutique',
  currency: 'USD',
  ships_to: ['US'],
  size_system: 'US',
  feed_format: 'shopify',
  site_url: 'http://127.0.0.1/corner-boutique',
};

/** As boutiques write it: the UPC in `sku`, a prefixed style code, and bare women's US sizes. */
const FEED = {
  products: [
    {
      id: 1,
      title: 'Nike WMNS Air Jordan 2 Low - Sail / Glacier Blue',
      handle: 'jbdx4401-146',
      body_html: '<p>Leather upper</p><p>Style: <span>jbdx4401-146</span></p>',
      vendor: 'Jordan',
      product_type: 'Low Top Sneakers',
      tags: ['footwear', 'wmns'],
      options: [{ name: 'Size', position: 1 }],
      images: [],
      variants: [
        { id: 11, option1: '5', sku: UPC, available: true, price: '150.00' },
        { id: 12, option1: '8', sku: '2000129274', available: true, price: '135.00' },
      ],
    },
  ],
};

test("a UPC from a Shopify feed opens its product in women's US 5, at that size's price", async ({
  app,
  backend,
  page,
}) => {
  await backend.ingestFeed(SHOP, JSON.stringify(FEED));
  await app.open('scan', {
    cameraPermission: 'denied',
    preferences: { country: 'US', sizeSystem: 'US', size: '9' },
  });

  await page.getByRole('button', { name: 'Type a barcode or style code' }).click();
  await page.getByRole('textbox', { name: 'Barcode or style code' }).fill(UPC);
  await page.getByRole('button', { name: 'Find product' }).click();

  await expect(page.getByRole('heading', { name: /Air Jordan 2 Low/ }).first()).toBeVisible();
  await expect(page.getByText("The box you scanned is women's US 5")).toBeVisible();
  await expect(page.getByTestId('best-price')).toContainText('$150.00');
});
