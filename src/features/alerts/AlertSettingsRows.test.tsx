import { fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { stubAlertsApi } from '@test/alertFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { AlertSettingsRows } from './AlertSettingsRows';

const SPAIN_TEXT = 'Quiet from 23:00 to 08:00 Spain time';

beforeEach(() => stubAlertsApi());

test.each([
  ['Europe/Paris', '2027-01-11T11:00:00Z', SPAIN_TEXT],
  ['Atlantic/Canary', '2027-01-11T11:00:00Z', `${SPAIN_TEXT} (22:00 to 07:00 your time)`],
  ['Asia/Tokyo', '2027-03-27T11:00:00Z', `${SPAIN_TEXT} (07:00 to 15:00 your time)`],
])('shows quiet hours for %s at %s', async (timeZone, now, expectedText) => {
  await renderWithProviders(<AlertSettingsRows />, { timeZone, now });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says that push is unavailable on a phone without a token', async () => {
  await renderWithProviders(<AlertSettingsRows />, {
    notificationPermission: 'granted',
    pushToken: null,
  });

  expect(await screen.findByText("Push isn't available")).toBeOnTheScreen();
});

test('switches a signed-in user to e-mail', async () => {
  await renderWithProviders(<AlertSettingsRows />, { account: { email: 'ana@example.com' } });

  fireEvent.press(screen.getByText('Alert channel'));
  fireEvent.press(await screen.findByRole('radio', { name: /E-mail/ }));

  expect(usePreferencesStore.getState().channel).toBe('email');
});
