import { hashToUnit, pickItem } from '../random';
import { BASE_RATES, type Currency } from '../rates';

export type FeedKind = 'googleXml' | 'googleTsv' | 'awin' | 'shopify' | 'csv';

export interface Shop {
  slug: string;
  name: string;
  country: string;
  currency: Currency;
  locale: string;
  sizeSystem: 'EU' | 'US' | 'UK';
  shipsTo: string[];
  /** Cost in the shop's currency by destination. Empty when the shop publishes none. */
  deliveryCents: Record<string, number>;
  feedKind: FeedKind;
  /** The shop reprices on the days where `(day + repricingOffset) % REPRICING_INTERVAL_DAYS` is 0. */
  repricingOffset: number;
}

export const REPRICING_INTERVAL_DAYS = 15;

type Market = [country: string, currency: Currency, locale: string, shopNames: string];

// prettier-ignore
const MARKETS: Market[] = [
  ['ES', 'EUR', 'es_ES', 'Kerbside, Norte Supply, Suela Fina, Calle Ocho Kicks, Puntera, Barrio Alto Store, Cordón Club, La Horma, Asfalto, Media Suela, Talón Rojo, Zancada, Pista Central, Ojal Studio, Rambla Runners, Doble Nudo'],
  ['DE', 'EUR', 'de_DE', 'Atelier Neun, Sohlenwerk, Kiez Laces, Laufsteg 44, Hinterhof Supply, Schnürwerk, Nordufer, Pflaster'],
  ['FR', 'EUR', 'fr_FR', 'Rue Basse, Semelle Club, Le Lacet, Quai Onze, Bitume Paris, Maison Pointure, Trottoir'],
  ['IT', 'EUR', 'it_IT', 'Passo Lungo, Tomaia, Vicolo Nove, Stringa Milano, Selciato'],
  ['NL', 'EUR', 'nl_NL', 'Gracht Goods, Veter & Zool, Stoep Store, Noordkade'],
  ['PT', 'EUR', 'pt_PT', 'Calçada, Atacador, Miradouro Supply'],
  ['GB', 'GBP', 'en_GB', 'Sole Yard, Terrace & Toe, Eyelet London, Cobble Lane, Northern Tread, Gum Sole Society, Last & Lace, Ginnel Goods, Pavement Dept'],
  ['US', 'USD', 'en_US', 'Stoop Supply, Fifth Borough, Blacktop Goods, Heel Tab, Canal Street Deadstock, Westbound Kicks'],
  ['SE', 'SEK', 'sv_SE', 'Snöre Stockholm, Gatsten'],
  ['DK', 'DKK', 'da_DK', 'Brosten, Havnegade Supply'],
  ['PL', 'PLN', 'pl_PL', 'Podeszwa'],
  ['CH', 'CHF', 'de_CH', 'Gleis Sieben'],
];

const DOMESTIC_ONLY = [
  'Ginnel Goods',
  'Pavement Dept',
  'Canal Street Deadstock',
  'Westbound Kicks',
];
const CORE_DESTINATIONS = ['ES', 'PT', 'FR', 'DE', 'IT'];
const EUROPEAN_DESTINATIONS = ['NL', 'BE', 'AT', 'IE', 'SE', 'DK', 'PL', 'FI', 'CH', 'GB'];
const OVERSEAS_DESTINATIONS = ['US', 'CA', 'MX'];
const FEED_KINDS: FeedKind[] = [
  'googleXml',
  'awin',
  'csv',
  'googleTsv',
  'shopify',
  'awin',
  'googleTsv',
];
const SIZE_SYSTEMS: Record<string, Shop['sizeSystem']> = { GB: 'UK', US: 'US' };

function createSlug(name: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
}

function listDestinations(name: string, country: string, index: number): string[] {
  if (DOMESTIC_ONLY.includes(name)) {
    return [country];
  }
  const isExporter = country === 'GB' || country === 'US';
  return [
    ...new Set([
      country,
      ...CORE_DESTINATIONS,
      ...(isExporter || index % 3 !== 0 ? EUROPEAN_DESTINATIONS : []),
      ...(isExporter || index % 3 === 1 ? OVERSEAS_DESTINATIONS : []),
    ]),
  ];
}

function getDeliveryCents(name: string, country: string, currency: Currency, destination: string) {
  const euros =
    destination === country
      ? pickItem([0, 0, 4, 5, 5], name, 'domestic')
      : pickItem([6, 7, 8, 10], name, 'export') +
        (OVERSEAS_DESTINATIONS.includes(destination) ? 9 : 0);
  return Math.max(0, Math.round(euros * BASE_RATES[currency]) * 100 - 5);
}

export const SHOPS: Shop[] = MARKETS.flatMap(([country, currency, locale, shopNames]) =>
  shopNames.split(', ').map((name) => ({ name, country, currency, locale })),
).map(({ name, country, currency, locale }, index) => {
  const shipsTo = listDestinations(name, country, index);
  const publishesDelivery = index === 0 || hashToUnit(name, 'publishesDelivery') < 0.85;
  return {
    slug: createSlug(name),
    name,
    country,
    currency,
    locale,
    sizeSystem: SIZE_SYSTEMS[country] ?? 'EU',
    shipsTo,
    deliveryCents: Object.fromEntries(
      (publishesDelivery ? shipsTo : []).map((destination) => [
        destination,
        getDeliveryCents(name, country, currency, destination),
      ]),
    ),
    feedKind: FEED_KINDS[index % FEED_KINDS.length] as FeedKind,
    // The extra term keeps shops with one offset from sharing `index % 3`, hence their destinations.
    repricingOffset:
      (index + Math.floor(index / REPRICING_INTERVAL_DAYS)) % REPRICING_INTERVAL_DAYS,
  };
});

export function findShop(slug: string): Shop | undefined {
  return SHOPS.find((shop) => shop.slug === slug);
}

/** Returns the number of the repricing period that contains `day`. */
export function getPeriod(shop: Shop, day: number): number {
  return Math.floor((day + shop.repricingOffset) / REPRICING_INTERVAL_DAYS);
}
