const MILLISECONDS_PER_DAY = 86_400_000;
const madridDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/Madrid' });

/** Converts an ISO date to a day number: the count of days since 1970-01-01. */
export function parseDay(isoDate: string): number {
  return Date.parse(isoDate) / MILLISECONDS_PER_DAY;
}

export function formatDay(day: number): string {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function getMadridDay(instant: Date): number {
  return parseDay(madridDateFormat.format(instant));
}
