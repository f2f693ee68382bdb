import { act, screen } from '@testing-library/react-native';

import { updatePreferences } from '@/stores/preferencesStore';
import { apiStub } from '@test/apiStub';
import { buildPage } from '@test/fixtures';
import { buildFeedCard, FOR_YOU_CHOICES, stubDailyStack } from '@test/recommendationFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { ForYouScreen } from './ForYouScreen';

const renderScreen = () => renderWithProviders(<ForYouScreen />, { preferences: FOR_YOU_CHOICES });

it('does not show the stack of another size while offline', async () => {
  stubDailyStack([buildFeedCard(1)]);
  await renderScreen();
  await screen.findByTestId('top-card');
  apiStub.setOffline(true);

  act(() => updatePreferences({ size: '44' }));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('shows the stack of a size that is chosen again before its download has finished', async () => {
  stubDailyStack([buildFeedCard(1)]);
  let releaseResponses = () => {};
  const responseDelay = new Promise<void>((resolve) => (releaseResponses = resolve));
  apiStub.on('get', '/recommendations', async () => {
    await responseDelay;
    return { ...buildPage([buildFeedCard(1)]), date: '2027-01-11', hasChoices: true };
  });
  await renderScreen();
  await act(async () => updatePreferences({ size: '43' }));
  await act(async () => updatePreferences({ size: '42' }));

  await act(async () => releaseResponses());

  expect(await screen.findByTestId('top-card')).toBeOnTheScreen();
});
