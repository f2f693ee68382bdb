import { act, screen, userEvent } from '@testing-library/react-native';

import { updatePreferences } from '@/stores/preferencesStore';
import { prepareLaunch } from '@test/prepareLaunch';
import { renderApp } from '@test/renderApp';

const findSelectedTab = (name: string) => screen.findByRole('tab', { name, selected: true });

test('starts on Home', async () => {
  await renderApp();

  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});

test('selects a pressed tab', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Saved' }));

  expect(await findSelectedTab('Saved')).toBeOnTheScreen();
});

test('opens the link of a cold start', async () => {
  await renderApp({ initialUrl: 'lowtop://saved' });

  expect(await findSelectedTab('Saved')).toBeOnTheScreen();
});

test('opens a link that is tapped while the app is still starting', async () => {
  const services = await prepareLaunch({});
  services.links.openUrl('lowtop://saved');

  await renderApp({ services });

  expect(await findSelectedTab('Saved')).toBeOnTheScreen();
});

test('opens the notification of a cold start', async () => {
  await renderApp({ initialNotificationUrl: 'lowtop://for-you' });

  expect(await findSelectedTab('For you')).toBeOnTheScreen();
});

test('returns to the tabs when a notification is tapped on a pushed screen', async () => {
  const { services } = await renderApp({ initialUrl: 'lowtop://journal' });

  await act(async () => services.localNotifications.openUrl('lowtop://for-you'));

  expect(await findSelectedTab('For you')).toBeOnTheScreen();
});

test('opens For you when onboarding finishes', async () => {
  await renderApp({ preferences: { onboardingStatus: 'pending' } });

  await act(async () => updatePreferences({ onboardingStatus: 'completed' }));

  expect(await findSelectedTab('For you')).toBeOnTheScreen();
});

test('queues a link until onboarding finishes', async () => {
  await renderApp({ preferences: { onboardingStatus: 'pending' }, initialUrl: 'lowtop://saved' });

  await act(async () => updatePreferences({ onboardingStatus: 'completed' }));

  expect(await findSelectedTab('Saved')).toBeOnTheScreen();
});

test('follows the language of the phone', async () => {
  await renderApp({ locale: 'es-ES' });

  expect(await findSelectedTab('Inicio')).toBeOnTheScreen();
});
