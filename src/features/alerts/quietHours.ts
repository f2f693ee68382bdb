import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { useServices } from '@/services/ServicesContext';
import { createZonedMoment } from '@/utils/moment';

const TIME_ZONE = 'Europe/Madrid';
const START_HOUR = 23;
const END_HOUR = 8;

/** The instants of the current quiet hours, or of the next. */
export function getQuietPeriod(now: Date): { start: Date; end: Date } {
  const end = createZonedMoment(now, TIME_ZONE).startOf('day').hour(END_HOUR);
  if (!end.isAfter(now)) end.add(1, 'day');
  const start = end.clone().subtract(1, 'day').hour(START_HOUR);
  return { start: start.toDate(), end: end.toDate() };
}

/** Quiet hours in Spain's time, followed by the phone's own time where that differs. */
export function useQuietHoursText(): string {
  const { t } = useTranslation('alerts');
  const { formatTime } = useFormat();
  const { start, end } = getQuietPeriod(useServices().clock.now());
  const formatSpainTime = (instant: Date) => createZonedMoment(instant, TIME_ZONE).format('HH:mm');

  const spain = { start: formatSpainTime(start), end: formatSpainTime(end) };
  const local = { start: formatTime(start), end: formatTime(end) };
  const spainText = t('quietHours.spain', spain);
  const isSameTime = spain.start === local.start && spain.end === local.end;
  return isSameTime ? spainText : `${spainText} ${t('quietHours.local', local)}`;
}
