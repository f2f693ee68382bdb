import { PRIMARY_SHOP_SLUG, UNMATCHED_ITEM } from '../catalog/scenarios';
import { escapeMarkup } from '../markup';
import type { FeedRow } from './feedRows';
import type { FeedKind, Shop } from './shops';

type FeedRecord = Record<string, string>;

interface FeedFormat {
  /** The shop's `feed_format` setting. */
  setting: 'google' | 'awin' | 'shopify' | 'csv';
  fileName: string;
  render: (shop: Shop, rows: FeedRow[]) => string;
}

const GOOGLE_AVAILABILITY = {
  in_stock: 'in_stock',
  low: 'limited availability',
  sold_out: 'out_of_stock',
};
const CATEGORY_PATHS = {
  sneakers: 'Apparel & Accessories > Shoes',
  clothing: 'Apparel & Accessories > Clothing',
};
const CATEGORY_NAMES = { sneakers: 'Sneakers', clothing: 'Clothing' };
const GENDER_NAMES = { men: 'male', women: 'female', kids: 'unisex' };

/** Header names of the mapped CSV feeds, by Lowtop field: the shop's `columns` setting. */
export const CSV_COLUMNS = {
  title: 'Artículo',
  brand: 'Marca',
  barcode: 'EAN',
  style_code: 'Referencia',
  price: 'PVP',
  size: 'Talla',
  quantity: 'Unidades',
} as const;

function formatAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

function getAvailability(row: FeedRow): string {
  return row.availabilityDate && row.status !== 'sold_out'
    ? 'preorder'
    : GOOGLE_AVAILABILITY[row.status];
}

function renderDelimited(records: FeedRecord[], delimiter: string): string {
  const quoteCell = (cell: string) =>
    cell.includes(delimiter) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
  return [Object.keys(records[0] ?? {}), ...records.map(Object.values)]
    .map((cells) => `${cells.map(quoteCell).join(delimiter)}\n`)
    .join('');
}

function createGoogleRecord(shop: Shop, row: FeedRow): FeedRecord {
  return {
    id: row.size.barcode,
    item_group_id: row.handle,
    title: row.title,
    brand: row.product.brand,
    gtin: row.size.barcode,
    mpn: row.product.styleCode,
    color: row.product.colourway,
    price: `${formatAmount(row.priceCents)} ${shop.currency}`,
    size: row.sizeLabel,
    gender: GENDER_NAMES[row.product.gender],
    age_group: row.product.gender === 'kids' ? 'kids' : 'adult',
    google_product_category: CATEGORY_PATHS[row.product.category],
    availability: getAvailability(row),
    availability_date: row.availabilityDate ? `${row.availabilityDate}T09:00+0100` : '',
    link: row.link,
    image_link: row.imageUrl,
  };
}

function renderGoogleXml(shop: Shop, rows: FeedRow[]): string {
  const records = rows.map((row) => createGoogleRecord(shop, row));
  if (shop.slug === PRIMARY_SHOP_SLUG) {
    records.push({
      title: UNMATCHED_ITEM.title,
      gtin: UNMATCHED_ITEM.barcode,
      price: `190.00 ${shop.currency}`,
      availability: 'in_stock',
      google_product_category: CATEGORY_PATHS.sneakers,
      link: rows[0]?.link ?? '',
    });
  }
  const items = records.map((record) => {
    const elements = Object.entries(record)
      .filter(([, value]) => value !== '')
      .map(([name, value]) => `<g:${name}>${escapeMarkup(value)}</g:${name}>`);
    return `<item>${elements.join('')}</item>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:g="http://base.google.com/ns/1.0"><channel><title>${escapeMarkup(shop.name)}</title>
${items.join('\n')}
</channel></rss>`;
}

function renderGoogleTsv(shop: Shop, rows: FeedRow[]): string {
  return renderDelimited(
    rows.map((row) => createGoogleRecord(shop, row)),
    '\t',
  );
}

function renderAwin(shop: Shop, rows: FeedRow[]): string {
  const records = rows.map((row) => ({
    aw_deep_link: row.link,
    product_name: row.title,
    brand_name: row.product.brand,
    ean: row.size.barcode,
    mpn: row.product.styleCode,
    colour: row.product.colourway,
    search_price: formatAmount(row.priceCents),
    currency: shop.currency,
    'Fashion:size': row.sizeLabel,
    'Fashion:suitable_for': GENDER_NAMES[row.product.gender],
    merchant_category: CATEGORY_PATHS[row.product.category],
    in_stock: row.status === 'sold_out' ? '0' : '1',
    stock_status: getAvailability(row),
    stock_quantity: String(row.quantity),
    merchant_image_url: row.imageUrl,
    parent_product_id: row.handle,
  }));
  return renderDelimited(records, ',');
}

function renderMappedCsv(shop: Shop, rows: FeedRow[]): string {
  const amountFormat = new Intl.NumberFormat(shop.locale.replace('_', '-'), {
    minimumFractionDigits: 2,
  });
  const records = rows.map((row) => ({
    [CSV_COLUMNS.title]: row.title,
    [CSV_COLUMNS.brand]: row.product.brand,
    [CSV_COLUMNS.barcode]: row.size.barcode,
    [CSV_COLUMNS.style_code]: row.product.styleCode,
    [CSV_COLUMNS.price]: amountFormat.format(row.priceCents / 100),
    [CSV_COLUMNS.size]: row.sizeLabel,
    [CSV_COLUMNS.quantity]: String(row.quantity),
    colourway: row.product.colourway,
    gender: row.product.gender,
    category: CATEGORY_NAMES[row.product.category],
    availability: getAvailability(row),
    availability_date: row.availabilityDate ?? '',
    link: row.link,
    image: row.imageUrl,
  }));
  return `\uFEFF${renderDelimited(records, ';')}`;
}

function renderShopify(_shop: Shop, rows: FeedRow[]): string {
  const firstRows = rows.filter((row) => row.size === row.product.sizes[0]);
  const products = firstRows.map(({ product, size, title, handle, imageUrl }) => ({
    id: Number(size.barcode),
    title,
    handle,
    body_html: `<p>Style: ${product.styleCode}</p><p>Color: ${product.colourway}</p>`,
    vendor: product.brand,
    product_type: CATEGORY_NAMES[product.category],
    tags: [{ men: 'mens', women: 'womens', kids: 'kids' }[product.gender]],
    options: [{ name: 'Size', position: 1 }],
    images: [{ src: imageUrl }],
    variants: rows
      .filter((row) => row.product === product)
      .map((row) => ({
        id: Number(row.size.barcode),
        title: row.sizeLabel,
        option1: row.sizeLabel,
        sku: row.size.barcode,
        available: row.status !== 'sold_out',
        price: formatAmount(row.priceCents),
        compare_at_price: null,
      })),
  }));
  return JSON.stringify({ products });
}

export const FEED_FORMATS: Record<FeedKind, FeedFormat> = {
  googleXml: { setting: 'google', fileName: 'feed.xml', render: renderGoogleXml },
  googleTsv: { setting: 'google', fileName: 'feed.tsv', render: renderGoogleTsv },
  awin: { setting: 'awin', fileName: 'awin.csv', render: renderAwin },
  shopify: { setting: 'shopify', fileName: 'products.json', render: renderShopify },
  csv: { setting: 'csv', fileName: 'export.csv', render: renderMappedCsv },
};
