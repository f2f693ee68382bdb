import { moment } from '@/utils/moment';

import type { Release } from './useReleases';

export type CalendarEntry =
  | { type: 'date'; key: string; date: string; dayCount: number }
  | { type: 'release'; key: string; release: Release };

/** Puts a date entry before each day's releases. `releases` is sorted by date. */
export function buildCalendarEntries(releases: Release[], today: string): CalendarEntry[] {
  return releases.flatMap((release, index): CalendarEntry[] => {
    const date = release.releaseDate;
    const entry = { type: 'release', key: release.product.id, release } as const;
    if (releases[index - 1]?.releaseDate === date) return [entry];
    const dayCount = moment.utc(date).diff(moment.utc(today), 'days');
    return [{ type: 'date', key: date, date, dayCount }, entry];
  });
}
