import { CSV_COLUMNS, FEED_FORMATS } from './feedFormats';
import { SHOPS, type Shop } from './shops';

// The seed replays a shop only on its repricing days, and tests move the clock without polling.
const STALE_AFTER_HOURS = 24 * 45;
const POLL_INTERVAL_MINUTES = 30;

export function getFeedUrl(publicUrl: string, shop: Shop): string {
  return `${publicUrl}/shops/${shop.slug}/${FEED_FORMATS[shop.feedKind].fileName}`;
}

function renderInlineTable(entries: [key: string, value: string | number][]): string {
  return `{ ${entries.map(([key, value]) => `${key} = ${JSON.stringify(value)}`).join(', ')} }`;
}

function renderShop(publicUrl: string, shop: Shop): string {
  const deliveryCosts = renderInlineTable(
    Object.entries(shop.deliveryCents).map(([country, cents]) => [country, cents / 100]),
  );
  return `[[shops]]
slug = "${shop.slug}"
name = "${shop.name}"
currency = "${shop.currency}"
ships_to = ${JSON.stringify(shop.shipsTo)}
size_system = "${shop.sizeSystem}"
locale = "${shop.locale}"
feed_format = "${FEED_FORMATS[shop.feedKind].setting}"
feed_url = "${getFeedUrl(publicUrl, shop)}"
site_url = "${publicUrl}/shops/${shop.slug}"
columns = ${renderInlineTable(shop.feedKind === 'csv' ? Object.entries(CSV_COLUMNS) : [])}
delivery_costs = ${deliveryCosts}
poll_interval_minutes = ${POLL_INTERVAL_MINUTES}
stale_after_hours = ${STALE_AFTER_HOURS}
`;
}

/** Renders the TOML file that `python -m lowtop shops import` reads. */
export function renderShopSettings(publicUrl: string): string {
  return SHOPS.map((shop) => renderShop(publicUrl, shop)).join('\n');
}
