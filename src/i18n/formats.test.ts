import { searchCountries } from './countries';
import { createDateFormatters } from './dates';
import { formatMoney } from './money';

function createClock(timeZone: string) {
  return { now: () => new Date('2027-01-11T11:00:00Z'), getTimeZone: () => timeZone };
}

const madridDates = createDateFormatters('en', createClock('Europe/Madrid'));

test.each([
  ['en', 9495, 'EUR', '€94.95'],
  ['es', 9495, 'EUR', '94,95\u00a0€'],
  ['en', 15400, 'JPY', '¥15,400'],
  ['en', 32500, 'KWD', 'KWD\u00a032.500'],
] as const)('formats money in %s: %d minor units of %s', (language, cents, currency, expected) => {
  expect(formatMoney(language, cents, currency)).toBe(expected);
});

test("a timestamp of today in the phone's zone has no date", () => {
  expect(madridDates.formatTimestamp('2027-01-10T23:30:00Z')).toBe('00:30');
});

test('an earlier timestamp has its date', () => {
  expect(madridDates.formatTimestamp('2027-01-10T22:30:00Z')).toBe('10 Jan, 23:30');
});

test('a calendar date does not shift west of UTC', () => {
  const { formatDate } = createDateFormatters('es', createClock('America/Los_Angeles'));

  expect(formatDate('2027-01-23', 'long')).toBe('23 de enero de 2027');
});

test.each([
  ['espana', 'ES'],
  ['GERMANY', 'DE'],
  ['uk', 'GB'],
  ['', 'FR'],
])('the country search for "%s" lists %s first', (query, expectedCode) => {
  expect(searchCountries(query, 'es', 'FR')[0]?.code).toBe(expectedCode);
});
