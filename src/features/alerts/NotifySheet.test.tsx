import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { buildAlert, SOLD_OUT_SIZE_KEY, stubAlertsApi } from '@test/alertFixtures';
import { apiStub, buildErrorResponse, NETWORK_FAILURE } from '@test/apiStub';
import { buildProductSummary, PRODUCT_ID } from '@test/fixtures';
import type { LaunchOptions } from '@test/prepareLaunch';
import { renderWithProviders } from '@test/renderWithProviders';

import type { Alert } from './alertSchemas';
import { AlertsEffects } from './AlertsEffects';
import { NotifySheet } from './NotifySheet';
import type { NotifySheetProps } from './useNotifyForm';

function OpenSheet(props: Partial<NotifySheetProps>) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <NotifySheet
        product={buildProductSummary()}
        sizeKey="42"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        {...props}
      />
      <AlertsEffects />
    </>
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function submitSheet(options?: LaunchOptions) {
  const { services } = await renderWithProviders(<OpenSheet />, options);
  await pressButton('Set alert');
  return services;
}

const listPostedAlerts = () => apiStub.getRequests('post', '/alerts').map(({ body }) => body);

beforeEach(() => stubAlertsApi());

test('creates an alert with the threshold whose price the user picked', async () => {
  await renderWithProviders(<OpenSheet />);

  fireEvent.press(await screen.findByText('€85.45 or less'));
  await pressButton('Set alert');

  expect(await screen.findByText("Alert set. We'll notify you.")).toBeOnTheScreen();
  expect(listPostedAlerts()).toEqual([
    { productId: PRODUCT_ID, size: '42', type: 'price_drop', threshold: 'pct10' },
  ]);
});

test('creates the alert in a size that is picked in the sheet', async () => {
  await renderWithProviders(<OpenSheet />);

  await pressButton('Change size, EU 42');
  fireEvent.press(await screen.findByRole('radio', { name: /^EU 43,/ }));
  await pressButton('Set alert');

  await screen.findByText("Alert set. We'll notify you.");
  expect(listPostedAlerts()).toMatchObject([{ size: '43' }]);
});

test('leads a sold-out size straight to a restock alert', async () => {
  await renderWithProviders(<OpenSheet sizeKey={SOLD_OUT_SIZE_KEY} />);

  await pressButton('Set alert');

  await screen.findByText("Alert set. We'll notify you.");
  expect(listPostedAlerts()).toMatchObject([{ type: 'restock', threshold: null }]);
});

test.each([
  ['2027-01-12', 1],
  ['2027-01-11', 0],
])('at noon on 11 January, a release on %s has %i reminder options', async (releaseDate, count) => {
  await renderWithProviders(<OpenSheet product={buildProductSummary({ releaseDate })} />);

  await screen.findByText('Any drop');

  expect(screen.queryAllByRole('radio', { name: 'Release' })).toHaveLength(count);
});

test('starts from the threshold of an alert that exists', async () => {
  stubAlertsApi([buildAlert({ threshold: 'pct20' })]);

  await renderWithProviders(<OpenSheet />);

  expect(await screen.findByRole('radio', { name: /−20%/, checked: true })).toBeOnTheScreen();
});

test('asks for permission only once the alert is saved', async () => {
  apiStub.on('post', '/alerts', NETWORK_FAILURE);

  const services = await submitSheet();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(services.localNotifications.getPromptCount()).toBe(0);
});

test('says that it is offline when the prices cannot load', async () => {
  apiStub.setOffline(true);

  await renderWithProviders(<OpenSheet />);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('explains the alert limit', async () => {
  apiStub.on('post', '/alerts', buildErrorResponse(409, 'alert_limit_reached'));

  await submitSheet();

  expect(await screen.findByText(/no room for more alerts/)).toBeOnTheScreen();
});

test('offers e-mail when the phone has no push token', async () => {
  await submitSheet({ pushToken: null });

  expect(await screen.findByText("Push isn't available")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get it by e-mail' })).toBeOnTheScreen();
});

test('still offers e-mail when the sheet is closed while the alert is being saved', async () => {
  let respond: (alert: Alert) => void;
  apiStub.on('post', '/alerts', () => new Promise<Alert>((resolve) => (respond = resolve)));
  await submitSheet({ notificationPermission: 'denied' });
  await waitFor(() => expect(listPostedAlerts()).toHaveLength(1));
  await pressButton('Close');

  await act(async () => respond(buildAlert()));

  expect(await screen.findByRole('button', { name: 'Get it by e-mail' })).toBeOnTheScreen();
});

test('does not prompt when the server has no channel, and says where alerts appear', async () => {
  apiStub.on('get', '/notifications/channels', { isPushAvailable: false, isEmailAvailable: false });

  const services = await submitSheet();

  expect(await screen.findByText(/Push isn't available, so you'll see it in/)).toBeOnTheScreen();
  expect(services.localNotifications.getPromptCount()).toBe(0);
});

test('switches a signed-in user to e-mail in one tap', async () => {
  await submitSheet({ notificationPromptResult: 'denied', account: { email: 'ana@example.com' } });

  await pressButton('Get it by e-mail');

  expect(await screen.findByText("Alert set. We'll e-mail ana@example.com.")).toBeOnTheScreen();
  expect(listPostedAlerts().at(-1)).toMatchObject({ size: '42', channel: 'email' });
});

test('tells the server when a signed-in user declines e-mail', async () => {
  await submitSheet({ notificationPromptResult: 'denied', account: { email: 'ana@example.com' } });

  await pressButton('Only in the app');

  expect(await screen.findByText(/You'll see it in Saved/)).toBeOnTheScreen();
  await waitFor(() => expect(listPostedAlerts().at(-1)).toMatchObject({ isEmailDeclined: true }));
});
