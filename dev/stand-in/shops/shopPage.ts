import type { Product } from '../catalog/types';
import { escapeMarkup, renderPage, renderTable } from '../markup';
import { getSizeLabel, getTitle } from './feedRows';
import type { OfferSize } from './offers';
import type { Shop } from './shops';

const STATUS_LABELS = { in_stock: 'In stock', low: 'Low stock', sold_out: 'Sold out' };

/** Renders the page that the app's Buy button opens. */
export function renderShopPage(shop: Shop, product: Product, offerSizes: OfferSize[]): string {
  const priceFormat = new Intl.NumberFormat('en', { style: 'currency', currency: shop.currency });
  const rows = offerSizes.map(({ size, priceCents, status }) => [
    getSizeLabel(shop, product, size),
    priceFormat.format(priceCents / 100),
    STATUS_LABELS[status],
    size.barcode,
  ]);
  return renderPage(
    shop.name,
    `<img src="/images/${product.styleCode}.svg" alt="">
<h2>${escapeMarkup(getTitle(product))}</h2>
${renderTable(['Size', 'Price', 'Stock', 'Barcode'], rows)}
<p>An invented shop for development. Nothing is sold here.</p>`,
  );
}
