import { act, screen } from '@testing-library/react-native';

import { setAppState } from '@test/phone';
import { buildFeedCard, FOR_YOU_CHOICES, stubDailyStack } from '@test/recommendationFixtures';
import { renderApp } from '@test/renderApp';

const URL = 'lowtop://for-you';

beforeEach(() => void stubDailyStack([buildFeedCard(1)]));

it("opens today's stack from a cold start", async () => {
  await renderApp({ preferences: FOR_YOU_CHOICES, initialNotificationUrl: URL });

  expect(await screen.findByText('Model 1 White Black')).toBeOnTheScreen();
});

it("opens today's stack from the foreground", async () => {
  const { services } = await renderApp({
    preferences: FOR_YOU_CHOICES,
    initialUrl: 'lowtop://journal',
  });

  act(() => services.localNotifications.openUrl(URL));

  expect(await screen.findByText('Model 1 White Black')).toBeOnTheScreen();
});

it("opens today's stack, not yesterday's, from the background", async () => {
  const { services } = await renderApp({ preferences: FOR_YOU_CHOICES, initialUrl: URL });
  await screen.findByText('Model 1 White Black');
  await setAppState('background');
  services.clock.setNow('2027-01-12T20:00:00+01:00');
  stubDailyStack([buildFeedCard(2)], '2027-01-12');

  act(() => services.localNotifications.openUrl(URL));
  await setAppState('active');

  expect(await screen.findByText('Model 2 White Black')).toBeOnTheScreen();
});
