import type { TFunction } from 'i18next';

import type { DailyPrices } from '@/features/product/chartGeometry';
import { buildSelection, type Selection } from '@/features/product/selection';
import type { SizeSystem } from '@/features/sizes/formatSize';
import type { Schemas } from '@/services/api/types';
import { moment } from '@/utils/moment';

export const SLOT_INDEXES = [0, 1] as const;
export type SlotIndex = (typeof SLOT_INDEXES)[number];

export type Metric = 'bestPrice' | 'sizePrice' | 'shopCount' | 'low';

export interface Column {
  product: Schemas['ProductDetail'];
  anySize: Selection;
  /** Undefined when the user has no size for this product. */
  inSize: Selection | undefined;
  /** `inSize` or `anySize`, whichever the comparison's `scope` names. */
  scoped: Selection;
  /** Null is a value that takes no part in the comparison. */
  values: Record<Metric, number | null>;
}

export interface Comparison {
  /** One entry for each slot. Undefined is a slot that is empty or still loading. */
  columns: (Column | undefined)[];
  /** Shop counts and histories are for the user's size only when every product has that size. */
  scope: 'inSize' | 'anySize';
  /** False with one product, and when an offline copy is for another delivery country. */
  isComparable: boolean;
}

export function buildComparison(
  t: TFunction<'sizes'>,
  products: (Schemas['ProductDetail'] | undefined)[],
  system: SizeSystem,
  userGender?: Schemas['Gender'],
): Comparison {
  const ownSelections = products.map(
    (product) => product && buildSelection(t, product, undefined, system, userGender),
  );
  const scope = ownSelections.some((own) => own?.sizeKey === null) ? 'anySize' : 'inSize';

  const columns = ownSelections.map((own): Column | undefined => {
    if (!own) return undefined;
    const anySize = buildSelection(t, own.product, null, system);
    const inSize = own.sizeKey === null ? undefined : own;
    const scoped = scope === 'inSize' ? own : anySize;
    const values = {
      bestPrice: anySize.ranking.bestPriceCents,
      sizePrice: inSize?.ranking.bestPriceCents ?? null,
      shopCount: scoped.listings.filter(({ status }) => status !== 'sold_out').length,
      low: scoped.ranking.history.lowCents,
    };
    return { product: own.product, anySize, inSize, scoped, values };
  });

  const [first, second] = products;
  const isComparable = first !== undefined && first.country === second?.country;
  return { columns, scope, isComparable };
}

/** Returns the slot with the better `metric` and its lead. A tie has a difference of 0. */
export function compareMetric(
  { columns, isComparable }: Comparison,
  metric: Metric,
): { betterIndex: SlotIndex | null; difference: number } | null {
  const [first = null, second = null] = columns.map((column) => column?.values[metric]);
  if (!isComparable || first === null || second === null) return null;
  if (first === second) return { betterIndex: null, difference: 0 };
  const isFirstBetter = metric === 'shopCount' ? first > second : first < second;
  return { betterIndex: isFirstBetter ? 0 : 1, difference: Math.abs(first - second) };
}

/** Puts the histories on one date axis. An offline copy's history ends on an earlier day. */
export function alignHistories(columns: Column[]): { startDate: string; histories: DailyPrices[] } {
  const startDates = columns.map(({ product }) => moment.utc(product.historyStartDate));
  const startDate = moment.max(startDates);
  const histories = columns.map(({ scoped }, columnIndex) => {
    const { prices } = scoped.ranking.history;
    const dayOffset = startDate.diff(startDates[columnIndex], 'days');
    return prices.map((_price, dayIndex) => prices[dayIndex + dayOffset] ?? null);
  });
  return { startDate: startDate.format('YYYY-MM-DD'), histories };
}
