import type { Schemas } from '@/services/api/types';

import type { SizeChart } from './useSizeCharts';

/** A chart's id is its brand's slug and its gender: `nike:men`. */
export function getBrandSlug(chartId: string): string {
  return chartId.split(':')[0] ?? chartId;
}

/** The brand's chart for `gender`, else any chart of that brand, else any chart. */
export function findChart(
  charts: readonly SizeChart[],
  brandSlug: string,
  gender: Schemas['Gender'],
): SizeChart | undefined {
  const brandCharts = charts.filter((chart) => getBrandSlug(chart.id) === brandSlug);
  const candidates = brandCharts.length > 0 ? brandCharts : charts;
  return candidates.find((chart) => chart.gender === gender) ?? candidates[0];
}

/** One chart of each brand: shoe brands by name, then the generic chart, then clothing. */
export function listBrandCharts(charts: readonly SizeChart[]): SizeChart[] {
  const getGroup = (chart: SizeChart) => (chart.isClothing ? 2 : Number(chart.isGeneric));
  return [...new Map(charts.map((chart) => [getBrandSlug(chart.id), chart])).values()].sort(
    (first, second) =>
      getGroup(first) - getGroup(second) || first.brand.localeCompare(second.brand),
  );
}
