import { screen } from '@testing-library/react-native';

import { apiStub } from '@test/apiStub';
import { buildRelease } from '@test/contentFixtures';
import { buildPage } from '@test/fixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { buildCalendarEntries } from './calendar';
import { ReleasesScreen } from './ReleasesScreen';
import type { Release } from './useReleases';

async function renderReleases(releases: Release[], now?: string) {
  apiStub.on('get', '/releases', buildPage(releases));
  await renderWithProviders(<ReleasesScreen />, now ? { now } : {});
}

test('releases of one day share a date entry', () => {
  const releases = [
    buildRelease('2027-01-12'),
    buildRelease('2027-01-12', ['Kerbside']),
    buildRelease('2027-01-13'),
  ];

  const types = buildCalendarEntries(releases, '2027-01-11').map((entry) => entry.type);

  expect(types).toEqual(['date', 'release', 'release', 'date', 'release']);
});

test.each([
  ['2027-01-11T11:00:00Z', '2027-01-11', 'Today'],
  ['2027-01-11T22:59:00Z', '2027-01-12', 'Tomorrow'],
  ['2027-01-11T23:00:00Z', '2027-01-12', 'Today'],
  ['2027-03-27T11:00:00Z', '2027-03-30', 'In 3 days'],
])('at %s in Madrid, the countdown to %s reads "%s"', async (now, releaseDate, expected) => {
  await renderReleases([buildRelease(releaseDate)], now);

  expect(await screen.findAllByText(expected)).not.toHaveLength(0);
});

test.each([
  [[], 'No shop that ships to you lists it yet'],
  [['Asfalto', 'Kerbside'], 'Asfalto, Kerbside'],
  [['Asfalto', 'Kerbside', 'Norte', 'Sole Yard'], 'Asfalto, Kerbside and 2 more'],
])('the shops %j read "%s"', async (shopNames, expected) => {
  await renderReleases([buildRelease('2027-01-12', shopNames)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an empty calendar leads to the drops', async () => {
  await renderReleases([]);

  expect(await screen.findByRole('button', { name: 'See today’s drops' })).toBeOnTheScreen();
});
