import { getCalendars } from 'expo-localization';

import type { Clock } from '../types';

export const clock: Clock = {
  now: () => new Date(),
  getTimeZone: () => getCalendars()[0]?.timeZone ?? 'UTC',
};
