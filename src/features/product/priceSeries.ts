import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { useServices } from '@/services/ServicesContext';
import type { ColorName } from '@/theme/colors';
import { moment } from '@/utils/moment';

import type { DailyPrices } from './chartGeometry';

export interface PriceSeries {
  /** One price per day. Null is a day without an available offer. */
  prices: DailyPrices;
  /** Names the series in the tooltip when there are two. */
  label?: string;
}

export const SERIES_COLORS = ['accent', 'text'] as const satisfies ColorName[];

/** Returns a formatter of day indexes. The last day of an offline copy may not be today. */
export function useDayFormat(startDate: string) {
  const { t } = useTranslation('product');
  const { formatDate } = useFormat();
  const { clock } = useServices();
  return (dayIndex: number) => {
    const date = moment.utc(startDate).add(dayIndex, 'days').format('YYYY-MM-DD');
    const isToday = formatDate(date, 'long') === formatDate(clock.now(), 'long');
    return isToday ? t('history.today') : formatDate(date);
  };
}
