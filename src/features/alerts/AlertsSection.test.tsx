import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAlert, buildFiredAlert, stubAlertsApi } from '@test/alertFixtures';
import { apiStub, buildErrorResponse, NETWORK_FAILURE } from '@test/apiStub';
import { buildPage, buildProductSummary } from '@test/fixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import type { Alert } from './alertSchemas';
import { AlertsSection } from './AlertsSection';

beforeEach(() => stubAlertsApi([buildAlert()]));

test.each<[Partial<Alert>, string]>([
  [{ threshold: 'any', maxPriceCents: 9494 }, 'EU 42 · below €94.95'],
  [{ isConverted: true }, 'EU 42 · ≈ €85.45 or less'],
  [{ threshold: 'low90', channel: 'email' }, 'EU 42 · when at a 90-day low · by e-mail'],
  [{ maxPriceCents: null }, 'EU 42 · waiting for a first price'],
  [{ type: 'restock', size: null, sizeLabels: null }, 'Any size · when back in stock'],
  [
    { type: 'release', product: buildProductSummary({ releaseDate: '2027-01-23' }) },
    'Release · Sat 23 Jan, 09:00',
  ],
])('describes alert %#', async (fields, expectedText) => {
  stubAlertsApi([buildAlert(fields)]);

  await renderWithProviders(<AlertsSection />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('lists a fired alert with its price and time', async () => {
  apiStub.on('get', '/notifications', buildPage([buildFiredAlert()]));

  await renderWithProviders(<AlertsSection />);

  expect(await screen.findByTestId('fired-alert')).toHaveTextContent(/€84\.00.*Price drop · 10:15/);
});

test('pauses an alert', async () => {
  await renderWithProviders(<AlertsSection />);

  fireEvent.press(await screen.findByRole('switch'));

  await waitFor(() => expect(screen.queryByText('1 active')).not.toBeOnTheScreen());
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('turns the switch back and says why when pausing fails', async () => {
  apiStub.on('patch', '/alerts/{alert_id}', NETWORK_FAILURE);
  await renderWithProviders(<AlertsSection />);

  fireEvent.press(await screen.findByRole('switch'));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test('saves an edit to the same alert', async () => {
  await renderWithProviders(<AlertsSection />);

  fireEvent.press(await screen.findByRole('button', { name: /^Edit alert/ }));
  fireEvent.press(await screen.findByText('−20%'));
  fireEvent.press(screen.getByRole('button', { name: 'Update alert' }));

  await screen.findByText("Alert set. We'll notify you.");
  expect(apiStub.getRequests('put', '/alerts/{alert_id}')).toMatchObject([
    { path: '/alerts/alert-1', body: { threshold: 'pct20' } },
  ]);
});

test('restores a deleted alert with Undo', async () => {
  await renderWithProviders(<AlertsSection />);
  fireEvent.press(await screen.findByRole('button', { name: /^Edit alert/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete alert' }));
  await screen.findByText('No alerts yet');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('EU 42 · €85.45 or less')).toBeOnTheScreen();
});

test('shows the last loaded alerts after an offline restart', async () => {
  const { services } = await renderWithProviders(<AlertsSection />);
  await screen.findByText('EU 42 · €85.45 or less');
  screen.unmount();
  apiStub.setOffline(true);

  await renderWithProviders(<AlertsSection />, { services });

  expect(await screen.findByText(/You're offline\. These alerts/)).toBeOnTheScreen();
  expect(screen.getByText('EU 42 · €85.45 or less')).toBeOnTheScreen();
});

test('shows a failure as an error and not as an empty list', async () => {
  apiStub.on('get', '/alerts', buildErrorResponse(500, 'internal_error'));

  await renderWithProviders(<AlertsSection />);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
