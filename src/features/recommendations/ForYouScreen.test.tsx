import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Profiler } from 'react';
import { type PanGesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ScheduleEffects } from '@/features/scheduling/ScheduleEffects';
import { apiStub, buildErrorResponse } from '@test/apiStub';
import { buildPricedProduct } from '@test/fixtures';
import { resumeApp } from '@test/phone';
import type { LaunchOptions } from '@test/prepareLaunch';
import { buildFeedCard, FOR_YOU_CHOICES, stubDailyStack } from '@test/recommendationFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { ForYouScreen } from './ForYouScreen';
import { RecommendationsEffects } from './RecommendationsEffects';

const onRender = jest.fn();

async function renderScreen(options: LaunchOptions = {}) {
  const element = (
    <>
      <Profiler id="screen" onRender={onRender}>
        <ForYouScreen />
      </Profiler>
      <RecommendationsEffects />
      <ScheduleEffects />
    </>
  );
  return (await renderWithProviders(element, { preferences: FOR_YOU_CHOICES, ...options }))
    .services;
}

const stubCards = (count: number) =>
  stubDailyStack(Array.from({ length: count }, (_, index) => buildFeedCard(index + 1)));
const findCard = (number: number) => screen.findByText(`Model ${number} White Black`);

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function swipeFirstCard(translationX: number, velocityX = 0) {
  await findCard(1);
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId('swipe-card-1'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
}

describe('a card', () => {
  it('shows its reason, price, drop, shop and size', async () => {
    const priceDrop = { oldPriceCents: 12660, dropPct: 25, isToday: true };
    stubDailyStack([buildFeedCard(1, { priceDrop })]);

    await renderScreen();

    const card = await screen.findByTestId('top-card');
    for (const text of [
      'Because you follow Nike',
      '€94.95',
      '€126.60',
      '−25% today',
      'Kerbside',
      'EU 42 · in stock',
    ]) {
      expect(card).toHaveTextContent(text, { exact: false });
    }
  });

  it('does not round a fall of under one percent up', async () => {
    const priceDrop = { oldPriceCents: 9500, dropPct: 0.05, isToday: true };
    stubDailyStack([buildFeedCard(1, { priceDrop })]);

    await renderScreen();

    expect(await screen.findByText('<1% today')).toBeOnTheScreen();
  });

  it.each([
    ['Like', 'like', ['success']],
    ['Pass', 'pass', ['impact']],
  ])('is answered by %s, with haptics', async (label, expectedReaction, expectedHaptics) => {
    const cards = stubCards(2);
    const { haptics } = await renderScreen();

    await pressButton(label);

    await findCard(2);
    await waitFor(() => expect(cards[0]?.reaction).toBe(expectedReaction));
    expect(haptics.played).toEqual(expectedHaptics);
  });

  it('opens its shop', async () => {
    const cards = stubCards(2);
    const { shopBrowser } = await renderScreen();

    await pressButton('Open shop');

    await waitFor(() => expect(cards[0]?.reaction).toBe('opened'));
    expect(shopBrowser.openedUrls).toEqual(['http://127.0.0.1/kerbside/dunk-low']);
  });

  it('is the only one answered by a double tap on Open shop', async () => {
    stubCards(3);
    const { clock } = await renderScreen();
    jest.spyOn(clock, 'now').mockReturnValue(clock.now());

    await pressButton('Open shop');
    await pressButton('Open shop');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it.each([
    ['right', 150, 0, 'like'],
    ['left', -150, 0, 'pass'],
    ['short but fast', 40, 1200, 'like'],
  ])('is answered by a %s swipe', async (_name, translationX, velocityX, expectedReaction) => {
    const cards = stubCards(2);
    await renderScreen();

    await swipeFirstCard(translationX, velocityX);

    await waitFor(() => expect(cards[0]?.reaction).toBe(expectedReaction));
  });

  it('renders nothing again during a drag that is too short to answer', async () => {
    stubCards(20);
    await renderScreen();
    await findCard(1);
    onRender.mockClear();

    await swipeFirstCard(60);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('returns after Undo', async () => {
    const cards = stubCards(2);
    await renderScreen();
    await pressButton('Pass');

    await pressButton('Undo last answer');

    expect(await findCard(1)).toBeOnTheScreen();
    await waitFor(() => expect(cards[0]?.reaction).toBe('none'));
  });

  it("prefetches the next cards' pictures", async () => {
    const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
    const imageUrl = 'http://127.0.0.1/2.png';
    stubDailyStack([
      buildFeedCard(1),
      buildFeedCard(2, { product: buildPricedProduct({ imageUrl }) }),
    ]);

    await renderScreen();

    await waitFor(() => expect(prefetch).toHaveBeenCalledWith([imageUrl], 'memory-disk'));
  });
});

describe('answers', () => {
  it('are uploaded again after a network failure', async () => {
    const cards = stubCards(3);
    await renderScreen();
    await findCard(1);
    apiStub.setOffline(true);
    await pressButton('Like');
    await pressButton('Pass');

    apiStub.setOffline(false);
    await resumeApp();

    await waitFor(() =>
      expect(cards.map(({ reaction }) => reaction)).toEqual(['like', 'pass', 'none']),
    );
  });

  it('are not blocked by a card that no longer exists', async () => {
    const cards = stubCards(3);
    apiStub.on('put', '/recommendations/{card_id}/reaction', ({ pathParameters, body }) =>
      pathParameters.card_id === 'card-1'
        ? buildErrorResponse(404, 'card_not_found')
        : Object.assign(cards[1] ?? {}, body),
    );
    await renderScreen();

    await pressButton('Like');
    await pressButton('Like');

    await waitFor(() => expect(cards[1]?.reaction).toBe('like'));
  });
});

describe('the end of the stack', () => {
  it("shows today's likes only", async () => {
    stubCards(2);
    await renderScreen();

    await pressButton('Pass');
    await pressButton('Like');

    expect(screen.getByText('Come back tomorrow.')).toBeOnTheScreen();
    expect(screen.getByTestId('product-tile')).toHaveTextContent(/Model 2/);
  });

  it('offers the 20:00 notification, which starts tomorrow', async () => {
    stubCards(1);
    await renderScreen();
    await pressButton('Like');

    await pressButton('Notify me');

    expect(await screen.findByText('Next: tomorrow at 20:00')).toBeOnTheScreen();
  });

  it('does not offer the notification at the end of a later stack', async () => {
    stubCards(1);
    const { clock } = await renderScreen();
    await pressButton('Like');
    expect(screen.getByText('Want a nudge at 20:00?')).toBeOnTheScreen();

    stubDailyStack([buildFeedCard(2)], '2027-01-12');
    clock.setNow('2027-01-12T12:00:00+01:00');
    await resumeApp();
    await pressButton('Like');

    expect(screen.queryByText('Want a nudge at 20:00?')).not.toBeOnTheScreen();
  });

  it("restores today's notification when the last answer is undone", async () => {
    stubCards(1);
    const preferences = { ...FOR_YOU_CHOICES, dailyOffersNotif: true };
    const { localNotifications } = await renderScreen({
      preferences,
      notificationPermission: 'granted',
    });
    await pressButton('Like');
    expect(await localNotifications.getScheduledIds()).not.toContain('daily-offers:2027-01-11');

    await pressButton('Undo last answer');

    expect(await localNotifications.getScheduledIds()).toContain('daily-offers:2027-01-11');
  });
});

describe('without cards', () => {
  it('prompts for preferences and requests no stack', async () => {
    await renderScreen({ preferences: { onboardingStatus: 'skipped' } });

    expect(screen.getByRole('button', { name: 'Set my preferences' })).toBeOnTheScreen();
    expect(apiStub.getRequests('get', '/recommendations')).toEqual([]);
  });

  it('offers to follow more brands', async () => {
    stubCards(0);

    await renderScreen();

    expect(await screen.findByRole('button', { name: 'Follow more brands' })).toBeOnTheScreen();
  });

  it('recovers from a failure with Retry', async () => {
    await renderScreen();
    await screen.findByText('Something went wrong');
    stubCards(1);

    await pressButton('Retry');

    expect(await findCard(1)).toBeOnTheScreen();
  });
});
