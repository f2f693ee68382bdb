import 'moment/locale/es';

import type { Clock } from '@/services/types';
import { createZonedMoment, moment } from '@/utils/moment';

import type { Language } from './languages';

// Importing a locale also makes it moment's global default.
moment.locale('en');

/** An instant, or a calendar date written `YYYY-MM-DD`. */
export type DateInput = Date | string | number;

const datePatterns = {
  short: { en: 'D MMM', es: 'D MMM' },
  weekday: { en: 'ddd D MMM', es: 'ddd D MMM' },
  long: { en: 'D MMMM YYYY', es: 'D [de] MMMM [de] YYYY' },
  longWeekday: { en: 'dddd D MMMM', es: 'dddd, D [de] MMMM' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof datePatterns;

/** Formats with moment, because Hermes has no `Intl.RelativeTimeFormat`. */
export function createDateFormatters(language: Language, clock: Clock) {
  const toMoment = (value: DateInput) =>
    createZonedMoment(value, clock.getTimeZone()).locale(language);

  const formatDate = (value: DateInput, style: DateStyle = 'short') =>
    toMoment(value).format(datePatterns[style][language]).replaceAll('.', '');

  const formatTime = (value: DateInput) => toMoment(value).format('HH:mm');

  return {
    formatDate,
    formatTime,
    /** The time, preceded by the date when that is not today. */
    formatTimestamp: (value: DateInput) =>
      toMoment(value).isSame(clock.now(), 'day')
        ? formatTime(value)
        : `${formatDate(value)}, ${formatTime(value)}`,
    /** Such as "12 minutes ago" or "in 3 days". */
    formatRelativeTime: (value: DateInput) => toMoment(value).from(clock.now()),
  };
}
