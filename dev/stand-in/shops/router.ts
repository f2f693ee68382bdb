import { Router } from 'express';
import { z } from 'zod';

import { formatDay, parseDay } from '../calendar';
import { findProduct } from '../catalog/products';
import type { StandInContext } from '../context';
import { listProductsOf, listShopsOf } from './assortment';
import { FEED_FORMATS } from './feedFormats';
import { getHandle, listFeedRows } from './feedRows';
import { listOfferSizes, offerChangeSchema, type OfferChange } from './offers';
import { renderShopPage } from './shopPage';
import { findShop, getPeriod, SHOPS } from './shops';
import { getFeedUrl, renderShopSettings } from './shopSettings';

const HISTORY_DAYS = 90;

const feedQuerySchema = z.object({
  date: z.iso.date().optional(),
  page: z.coerce.number().default(1),
});

/** Lists each shop's first feed and every later one that differs from it, oldest first. */
function listFeedHistory(context: StandInContext) {
  const firstDay = context.getToday() - HISTORY_DAYS;
  return Array.from({ length: HISTORY_DAYS + 1 }, (_, index) => firstDay + index).flatMap((day) =>
    SHOPS.filter(
      (shop) => day === firstDay || getPeriod(shop, day) !== getPeriod(shop, day - 1),
    ).map((shop) => ({
      shop: shop.slug,
      date: formatDay(day),
      url: `${getFeedUrl(context.publicUrl, shop)}?date=${formatDay(day)}`,
    })),
  );
}

/** The shops' feeds and pages, and the endpoint that changes an offer. */
export function createShopsRouter(context: StandInContext): Router {
  const router = Router();
  let changes: OfferChange[] = [];
  context.onReset(() => {
    changes = [];
  });

  router.get('/shops.toml', (_request, response) => {
    response.type('text').send(renderShopSettings(context.publicUrl));
  });

  router.get('/feed-history', (_request, response) => {
    response.json(listFeedHistory(context));
  });

  router.get('/shops/:slug/:fileName', (request, response) => {
    const shop = findShop(request.params.slug);
    if (!shop || request.params.fileName !== FEED_FORMATS[shop.feedKind].fileName) {
      response.sendStatus(404);
      return;
    }
    const { date, page } = feedQuerySchema.parse(request.query);
    const day = date ? parseDay(date) : context.getToday();
    // Every assortment fits in one Shopify page.
    const rows = page === 1 ? listFeedRows(context, shop, day, changes) : [];
    response.type(request.params.fileName).send(FEED_FORMATS[shop.feedKind].render(shop, rows));
  });

  router.get('/shops/:slug/products/:handle', (request, response) => {
    const shop = findShop(request.params.slug);
    const product =
      shop && listProductsOf(shop).find((item) => getHandle(item) === request.params.handle);
    if (!shop || !product) {
      response.sendStatus(404);
      return;
    }
    const offerSizes = listOfferSizes(shop, product, context.getToday(), changes);
    response.send(renderShopPage(shop, product, offerSizes));
  });

  router.post('/control/offers', (request, response) => {
    const change = offerChangeSchema.parse(request.body);
    const product = findProduct(change.styleCode);
    const hasSize = product?.sizes.some(({ key }) => key === (change.sizeKey ?? key));
    const shopSlugs = (product && hasSize ? listShopsOf(product) : [])
      .map(({ slug }) => slug)
      .filter((slug) => slug === (change.shop ?? slug));
    if (shopSlugs.length === 0) {
      response.status(404).send(`No offer matches ${JSON.stringify(change)}`);
      return;
    }
    changes.push(change);
    response.json({ shopSlugs });
  });

  return router;
}
