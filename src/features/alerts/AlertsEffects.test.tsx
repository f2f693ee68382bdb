import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { saveSession, useSessionStore } from '@/stores/sessionStore';
import { buildFiredAlert, stubAlertsApi } from '@test/alertFixtures';
import { apiStub, NETWORK_FAILURE } from '@test/apiStub';
import { buildAccount } from '@test/authFixtures';
import { buildPage, buildProductSummary, PRODUCT_ID } from '@test/fixtures';
import { resumeApp } from '@test/phone';
import { renderApp } from '@test/renderApp';
import { renderWithProviders } from '@test/renderWithProviders';

import { AlertsEffects } from './AlertsEffects';
import { AlertsSection } from './AlertsSection';
import { ReleaseReminderButton } from './ReleaseReminderButton';
import { useOpenShop } from './useOpenShop';

function BuyScreen() {
  const openShop = useOpenShop();
  const link = { url: 'http://127.0.0.1/shop', productId: PRODUCT_ID, sizeKey: '43' };
  return (
    <>
      <Button label="Buy" onPress={() => openShop(link)} />
      <AlertsEffects />
    </>
  );
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => stubAlertsApi());

describe('push token', () => {
  const countRequests = (method: 'put' | 'delete') =>
    apiStub.getRequests(method, '/push-token').length;

  test('is registered again on each foreground', async () => {
    await renderWithProviders(<AlertsEffects />, { notificationPermission: 'granted' });
    await waitFor(() => expect(countRequests('put')).toBe(1));

    await resumeApp();

    await waitFor(() => expect(countRequests('put')).toBe(2));
  });

  test('is removed once notifications are turned off in Settings', async () => {
    const { services } = await renderWithProviders(<AlertsEffects />, {
      notificationPermission: 'granted',
    });
    await waitFor(() => expect(countRequests('put')).toBe(1));
    services.localNotifications.setPermission('denied');

    await resumeApp();

    await waitFor(() => expect(countRequests('delete')).toBeGreaterThan(0));
  });
});

test('a received push refreshes the fired alerts', async () => {
  const { services } = await renderWithProviders(
    <>
      <AlertsSection />
      <AlertsEffects />
    </>,
  );
  await screen.findByText('No alerts yet');
  apiStub.on('get', '/notifications', buildPage([buildFiredAlert()]));

  act(() => services.pushGateway.deliver({ title: 'Price drop', body: '', url: null }));

  expect(await screen.findByText('€84.00')).toBeOnTheScreen();
});

describe('return banner', () => {
  test('still offers the alert when the shop does not open', async () => {
    const { services } = await renderWithProviders(<BuyScreen />);
    services.shopBrowser.setFailing(true);

    await pressButton('Buy');

    expect(await screen.findByText('Shop unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Alert me on this pair' })).toBeOnTheScreen();
  });

  test('leaves an any-drop alert even when permission is then denied', async () => {
    await renderWithProviders(<BuyScreen />, { notificationPromptResult: 'denied' });

    await pressButton('Buy');
    await pressButton('Alert me on this pair');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    expect(apiStub.getRequests('post', '/alerts').map(({ body }) => body)).toEqual([
      { productId: PRODUCT_ID, size: '43', type: 'price_drop', threshold: 'any' },
    ]);
  });

  test('stays, with the reason, when the alert cannot be saved', async () => {
    apiStub.on('post', '/alerts', NETWORK_FAILURE);
    await renderWithProviders(<BuyScreen />);

    await pressButton('Buy');
    await pressButton('Alert me on this pair');

    await waitFor(() =>
      expect(screen.getByTestId('shop-return-banner')).toHaveTextContent(/You're offline/),
    );
  });
});

test('a release reminder needs no push token', async () => {
  const product = buildProductSummary({ releaseDate: '2027-01-23' });
  await renderWithProviders(<ReleaseReminderButton product={product} />, { pushToken: null });

  await pressButton(/^Remind me about/);

  expect(await screen.findByText('Reminder set for 09:00 on release day.')).toBeOnTheScreen();
});

test('the choice of e-mail survives a restart during sign-in', async () => {
  const { services } = await renderApp({
    initialUrl: `lowtop://product/${PRODUCT_ID}?sizeKey=42`,
    notificationPermission: 'denied',
  });
  await pressButton('Notify me');
  await pressButton('Set alert');
  await pressButton('Get it by e-mail');
  screen.unmount();
  const { deviceId } = useSessionStore.getState();
  await saveSession(services.secureStorage, { deviceId, account: buildAccount() });

  await renderApp({ services });

  expect(await screen.findByText("Alert set. We'll e-mail alex@example.com.")).toBeOnTheScreen();
});
