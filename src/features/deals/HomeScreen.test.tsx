import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { apiStub, NETWORK_FAILURE } from '@test/apiStub';
import { buildDeal, buildDealPage } from '@test/contentFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { HomeScreen } from './HomeScreen';
import type { Deal } from './useDeals';

const WITH_SIZE = { preferences: { size: '42' } };

const getLastQuery = () => apiStub.getRequests('get', '/deals').at(-1)?.query;

async function renderDealRow(overrides: Partial<Deal>) {
  apiStub.on('get', '/deals', buildDealPage({ items: [buildDeal(overrides)] }));
  await renderWithProviders(<HomeScreen />);
  return screen.findByTestId('deal-row');
}

beforeEach(() => apiStub.on('get', '/deals', buildDealPage()));

test('a row reads its product, both prices, the fall and the shop', async () => {
  expect(await renderDealRow({})).toHaveAccessibleName(
    'Nike Dunk Low White Black, €89.95, was €150.00, −40%. Kerbside, EU 42',
  );
});

test('a converted price is approximate and names the shop’s own', async () => {
  const row = within(await renderDealRow({ shopCurrency: 'GBP', shopPriceCents: 7700 }));

  expect(row.getByText('≈ €89.95')).toBeOnTheScreen();
  expect(row.getByText('Kerbside · £77.00')).toBeOnTheScreen();
});

test('a fall of under one percent is not shown as 0%', async () => {
  expect(within(await renderDealRow({ dropPct: 0.2 })).getByText('<1%')).toBeOnTheScreen();
});

test('the carousel shows a product once when two shops cut it', async () => {
  apiStub.on('get', '/deals', buildDealPage({ items: [buildDeal(), buildDeal({ offerId: '2' })] }));
  await renderWithProviders(<HomeScreen />);

  expect(await screen.findAllByTestId('featured-deal')).toHaveLength(1);
});

test('an earlier day is titled with its date', async () => {
  apiStub.on('get', '/deals', buildDealPage({ date: '2027-01-10', isToday: false }));
  await renderWithProviders(<HomeScreen />);

  expect(await screen.findByText('Drops of Sun 10 Jan')).toBeOnTheScreen();
});

test('the carousel and the list share one request, in the user’s size', async () => {
  await renderWithProviders(<HomeScreen />, WITH_SIZE);
  await screen.findByTestId('deal-row');

  expect(apiStub.getRequests('get', '/deals')).toMatchObject([
    { query: { size: '42', mySizeOnly: true } },
  ]);
});

test('a category chip filters the request', async () => {
  await renderWithProviders(<HomeScreen />, WITH_SIZE);

  fireEvent.press(screen.getByRole('radio', { name: 'Sneakers' }));

  await waitFor(() => expect(getLastQuery()).toMatchObject({ category: 'sneakers' }));
});

test('the size filter asks for a size when none is set', async () => {
  await renderWithProviders(<HomeScreen />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'My size only' }));

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('an empty filtered list offers all drops', async () => {
  apiStub.on('get', '/deals', ({ query }) => buildDealPage(query.mySizeOnly ? { items: [] } : {}));
  await renderWithProviders(<HomeScreen />, WITH_SIZE);

  fireEvent.press(await screen.findByRole('button', { name: 'Show all drops' }));

  expect(await screen.findByTestId('deal-row')).toBeOnTheScreen();
});

test('Retry recovers from being offline', async () => {
  apiStub.setOffline(true);
  await renderWithProviders(<HomeScreen />);
  await screen.findByText("You're offline");

  apiStub.setOffline(false);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('deal-row')).toBeOnTheScreen();
});

test('a failed next page keeps the rows and offers Retry', async () => {
  apiStub.on('get', '/deals', ({ query }) =>
    query.cursor ? NETWORK_FAILURE : buildDealPage({ nextCursor: '1-1-1' }),
  );
  await renderWithProviders(<HomeScreen />);

  fireEvent(await screen.findByTestId('deal-row'), 'endReached');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByTestId('deal-row')).toBeOnTheScreen();
});

test('a pull refreshes the prices', async () => {
  const row = await renderDealRow({});
  apiStub.on('get', '/deals', buildDealPage({ items: [buildDeal({ newPriceCents: 7000 })] }));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await within(row).findByText('€70.00')).toBeOnTheScreen();
});
