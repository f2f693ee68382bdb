import { PRODUCTS } from './catalog/products';
import { escapeMarkup, renderPage, renderTable } from './markup';
import { listShopsOf } from './shops/assortment';
import { getHandle, getTitle } from './shops/feedRows';

/** Lists every product with a link to a shop page, which shows its barcodes. */
export function renderIndexPage(): string {
  const rows = PRODUCTS.map((product) => {
    const shops = listShopsOf(product);
    const path = `/shops/${shops[0]?.slug}/products/${getHandle(product)}`;
    return [
      `<a href="${path}">${escapeMarkup(getTitle(product))}</a>`,
      product.styleCode,
      String(shops.length),
    ];
  });
  return renderPage(
    'Lowtop stand-in',
    `<p><a href="/mail">Inbox</a> · <a href="/push/messages">Push messages</a> ·
<a href="/shops.toml">Shop settings</a> · <a href="/rates.xml">Exchange rates</a></p>
${renderTable(['Product', 'Style code', 'Shops'], rows)}`,
  );
}
