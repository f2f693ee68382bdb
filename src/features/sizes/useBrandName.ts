import { useTranslation } from 'react-i18next';

import { getBrandSlug } from './chartSelection';
import type { SizeChart } from './useSizeCharts';

/** Returns a function that names a chart's brand, translating the charts that have none. */
export function useBrandName() {
  const { t } = useTranslation('sizes');
  return (chart: SizeChart): string => {
    if (chart.isGeneric) return t('charts.otherBrands');
    if (getBrandSlug(chart.id) === 'clothing') return t('charts.clothing');
    return chart.isClothing ? `${chart.brand} · ${t('charts.clothing')}` : chart.brand;
  };
}
