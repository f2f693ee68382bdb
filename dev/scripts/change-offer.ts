import { parseArgs } from 'node:util';

import type { components } from '@/services/api/schema.generated';

import { changeOffer, findProductId, requestJson } from './controlClient';
import { PORTS } from './ports';
import { exitWithError } from './prerequisites';
import { STYLE_CODES } from '../stand-in/catalog/scenarios';

type ProductDetail = components['schemas']['ProductDetail'];

interface Target {
  styleCode: string;
  sizeKey: string | null;
  type: string;
  country: string;
}

const API_URL = `http://127.0.0.1:${PORTS.API_PORT}`;
const STAND_IN_URL = `http://127.0.0.1:${PORTS.STAND_IN_PORT}`;
// Enough for the largest threshold, −20%.
const PRICE_FACTOR = 0.75;

/** Returns the product that the options name, else that of the newest alert. */
async function resolveTarget(): Promise<Target> {
  const { values: options } = parseArgs({
    options: {
      'style-code': { type: 'string' },
      size: { type: 'string' },
      restock: { type: 'boolean' },
    },
  });
  const alert =
    Object.keys(options).length === 0
      ? await requestJson<Target | null>('GET', `${API_URL}/dev/newest-alert`)
      : null;
  return (
    alert ?? {
      styleCode: options['style-code']?.toUpperCase() ?? STYLE_CODES.typical,
      sizeKey: options.size ?? null,
      type: options.restock ? 'restock' : 'price_drop',
      country: 'ES',
    }
  );
}

async function applyChange({ styleCode, sizeKey, type, country }: Target): Promise<string> {
  const productId = await findProductId(API_URL, styleCode);
  const query = new URLSearchParams({ country, ...(sizeKey && { sizeKey }) });
  const product = await requestJson<ProductDetail>(
    'GET',
    `${API_URL}/products/${productId}?${query}`,
  );
  const [bestOffer] = product.offers;
  if (!bestOffer) {
    throw new Error(`No shop that ships to ${country} lists ${styleCode}`);
  }
  const change = { styleCode, shop: bestOffer.shop.slug, sizeKey: sizeKey ?? undefined };
  const subject = `${product.model} ${product.colourway} (${sizeKey ?? 'every size'}) at ${bestOffer.shop.name}`;

  if (type === 'restock') {
    await changeOffer(STAND_IN_URL, API_URL, { ...change, status: 'sold_out' });
    await changeOffer(STAND_IN_URL, API_URL, { ...change, status: 'in_stock' });
    return `${subject} is back in stock.`;
  }
  const { shopPriceCents } = bestOffer.sizes.find(({ key }) => key === sizeKey) ?? bestOffer;
  const priceCents = Math.round(shopPriceCents * PRICE_FACTOR);
  await changeOffer(STAND_IN_URL, API_URL, { ...change, priceCents, status: 'in_stock' });
  const [oldPrice, newPrice] = [shopPriceCents, priceCents].map((cents) =>
    (cents / 100).toFixed(2),
  );
  return `${subject} fell from ${oldPrice} to ${newPrice} ${bestOffer.shopCurrency}.`;
}

resolveTarget()
  .then(applyChange)
  .then((summary) => {
    console.log(summary);
    console.log('A matching alert arrives within seconds, except in quiet hours (see Account).');
  })
  .catch((error: Error) =>
    exitWithError(
      error.message === 'fetch failed'
        ? `Nothing answers at ${API_URL}: start \`npm run dev\` first.`
        : error.message,
    ),
  );
