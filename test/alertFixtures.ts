import type { Schemas } from '@/services/api/types';

import { apiStub } from './apiStub';
import { buildBestOffer, buildPage, buildProductSummary, buildSizeLabels } from './fixtures';
import { buildProductDetail } from './productFixtures';

const product = buildProductSummary();
const listedItem = {
  productId: product.id,
  product,
  size: '42',
  sizeLabels: buildSizeLabels(),
  type: 'price_drop',
  currency: 'EUR',
  isConverted: false,
} as const;

export function buildAlert(
  overrides: Partial<Schemas['AlertResponse']> = {},
): Schemas['AlertResponse'] {
  return {
    ...listedItem,
    id: 'alert-1',
    threshold: 'pct10',
    channel: 'push',
    state: 'active',
    baseline: { cents: 9495, currency: 'EUR', isRearmed: false },
    maxPriceCents: 8545,
    createdAt: '2027-01-10T10:00:00Z',
    lastFiredAt: null,
    ...overrides,
  };
}

export function buildFiredAlert(
  overrides: Partial<Schemas['NotificationResponse']> = {},
): Schemas['NotificationResponse'] {
  return {
    ...listedItem,
    id: 'notification-1',
    alertId: 'alert-1',
    shopName: 'Kerbside',
    priceCents: 8400,
    oldPriceCents: 9495,
    firedAt: '2027-01-11T09:15:00Z',
    status: 'sent',
    sentChannel: 'push',
    isHeld: false,
    ...overrides,
  };
}

const OPTIONS: Schemas['AlertOptions'] = {
  bestOffer: buildBestOffer(),
  thresholds: [
    { threshold: 'any', maxPriceCents: 9494 },
    { threshold: 'pct5', maxPriceCents: 9020 },
    { threshold: 'pct10', maxPriceCents: 8545 },
    { threshold: 'pct20', maxPriceCents: 7596 },
    { threshold: 'low90', maxPriceCents: 8000 },
  ],
};

export const SOLD_OUT_SIZE_KEY = '41';

/** Stubs a server that has both channels and stores the alerts that it is sent. */
export function stubAlertsApi(initialAlerts: Schemas['AlertResponse'][] = []): void {
  let alerts = initialAlerts;
  const storeAlert = (fields: Partial<Schemas['AlertResponse']>) => {
    const alert = buildAlert(fields);
    alerts = [alert, ...alerts.filter(({ id }) => id !== alert.id)];
    return alert;
  };
  apiStub.on('get', '/alerts', () => ({ ...buildPage(alerts), limit: 200 }));
  apiStub.on('post', '/alerts', ({ body }) => storeAlert(body));
  apiStub.on('post', '/alerts/restore', ({ body }) => storeAlert(body));
  apiStub.on('put', '/alerts/{alert_id}', ({ body }) => storeAlert(body));
  apiStub.on('patch', '/alerts/{alert_id}', ({ body }) => storeAlert(body));
  apiStub.on('delete', '/alerts/{alert_id}', ({ pathParameters }) => {
    alerts = alerts.filter(({ id }) => id !== pathParameters.alert_id);
    return undefined;
  });
  apiStub.on('get', '/products/{product_id}', buildProductDetail());
  apiStub.on('get', '/products/{product_id}/alert-options', ({ query }) =>
    query.size === SOLD_OUT_SIZE_KEY ? { bestOffer: null, thresholds: [] } : OPTIONS,
  );
  apiStub.on('get', '/notifications', buildPage([]));
  apiStub.on('get', '/notifications/channels', { isPushAvailable: true, isEmailAvailable: true });
  apiStub.on('put', '/push-token', undefined);
  apiStub.on('delete', '/push-token', undefined);

  let preferences = {} as Schemas['Preferences-Output'];
  apiStub.on('get', '/preferences', () => preferences);
  apiStub.on('patch', '/preferences', ({ body }) => (preferences = { ...preferences, ...body }));
}
