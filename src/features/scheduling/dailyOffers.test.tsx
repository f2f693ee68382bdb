import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updatePreferences } from '@/stores/preferencesStore';
import { apiStub } from '@test/apiStub';
import { resumeApp } from '@test/phone';
import type { LaunchOptions } from '@test/prepareLaunch';
import { buildFeedCard, FOR_YOU_CHOICES, stubDailyStack } from '@test/recommendationFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { DailyOffersRow } from './DailyOffersRow';
import { ScheduleEffects } from './ScheduleEffects';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';

const TODAY_AT_20 = '2027-01-11T19:00:00.000Z';
const TOMORROW_AT_20 = '2027-01-12T19:00:00.000Z';

async function renderSetting(options: LaunchOptions = {}) {
  const element = (
    <>
      <ScheduleEffects />
      <DailyOffersRow hasTestAction />
    </>
  );
  const preferences = { ...FOR_YOU_CHOICES, ...options.preferences };
  return (await renderWithProviders(element, { ...options, preferences })).services;
}

async function renderEnabledSetting(options: LaunchOptions = {}) {
  const services = await renderSetting({
    notificationPermission: 'granted',
    ...options,
    preferences: { dailyOffersNotif: true },
  });
  await screen.findByText(/^Next: /);
  return services;
}

function listInstants({ localNotifications }: FakeServices) {
  return localNotifications
    .getScheduled()
    .map(({ fireAt }) => fireAt?.toISOString())
    .sort();
}

async function pressToggle(expectedValue: boolean) {
  fireEvent.press(screen.getByRole('switch'));
  await screen.findByRole('switch', { checked: expectedValue });
}

beforeEach(() => void stubDailyStack([buildFeedCard(1)]));

describe('turning it on', () => {
  it('is off by default and asks for nothing', async () => {
    const services = await renderSetting();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect([listInstants(services), services.localNotifications.getPromptCount()]).toEqual([[], 0]);
  });

  it('asks for permission and says when the next one is due', async () => {
    const services = await renderSetting();

    await pressToggle(true);

    expect(await screen.findByText('Next: today at 20:00')).toBeOnTheScreen();
    expect(services.localNotifications.getPromptCount()).toBe(1);
  });

  it('creates its channel before the prompt, as Android 13 requires', async () => {
    const { localNotifications } = await renderSetting();
    let channelsAtPrompt = {};
    jest.spyOn(localNotifications, 'requestPermission').mockImplementation(async () => {
      channelsAtPrompt = { ...localNotifications.channelNames };
      return 'granted';
    });

    await pressToggle(true);

    expect(channelsAtPrompt).toMatchObject({ 'daily-offers': 'Daily offers' });
  });

  it('stays off after a refusal and links to Settings', async () => {
    const services = await renderSetting({ notificationPromptResult: 'denied' });

    fireEvent.press(screen.getByRole('switch'));
    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect([listInstants(services), services.system.getSettingsOpenCount()]).toEqual([[], 1]);
  });

  it('starts once notifications are allowed in Settings', async () => {
    const services = await renderSetting({
      notificationPermission: 'denied',
      preferences: { dailyOffersNotif: true },
    });
    await screen.findByText('Notifications are off for Lowtop on this phone.');

    services.localNotifications.setPermission('granted');
    await resumeApp();

    expect(await screen.findByText('Next: today at 20:00')).toBeOnTheScreen();
  });

  it('works offline', async () => {
    apiStub.setOffline(true);

    const services = await renderEnabledSetting();

    expect(listInstants(services)[0]).toBe(TODAY_AT_20);
  });
});

describe('exactly one a day', () => {
  it('holds however often the app starts', async () => {
    const services = await renderEnabledSetting();
    const expectedInstants = listInstants(services);

    screen.unmount();
    await renderEnabledSetting({ services });
    await resumeApp();

    expect(new Set(expectedInstants).size).toBe(30);
    expect(listInstants(services)).toEqual(expectedInstants);
  });

  it('holds however often the toggle flips', async () => {
    const services = await renderEnabledSetting();
    const expectedInstants = listInstants(services);

    for (const value of [false, true, false, true]) await pressToggle(value);

    await waitFor(() => expect(listInstants(services)).toEqual(expectedInstants));
  });

  it('holds after a flight west that repeats 20:00', async () => {
    const services = await renderEnabledSetting();
    services.clock.setNow('2027-01-11T22:00:00+01:00');
    await services.localNotifications.cancel('daily-offers:2027-01-11');

    services.clock.setTimeZone('America/New_York');
    await resumeApp();

    await waitFor(() => expect(listInstants(services)[0]).toBe('2027-01-13T01:00:00.000Z'));
  });

  it('does not cancel one that Android has yet to deliver', async () => {
    const services = await renderEnabledSetting();

    services.clock.setNow('2027-01-11T20:05:00+01:00');
    await resumeApp();

    await screen.findByText('Next: tomorrow at 20:00');
    expect(listInstants(services)[0]).toBe(TODAY_AT_20);
  });
});

describe('days without one', () => {
  it.each([
    ['finished on another phone', [buildFeedCard(1, { reaction: 'like' })]],
    ['empty', []],
  ])('skips today when the stack is %s', async (_state, cards) => {
    stubDailyStack(cards);

    const services = await renderEnabledSetting();

    await screen.findByText('Next: tomorrow at 20:00');
    expect(listInstants(services)[0]).toBe(TOMORROW_AT_20);
  });

  it('still skips a finished day after an offline restart', async () => {
    stubDailyStack([buildFeedCard(1, { reaction: 'pass' })]);
    const services = await renderEnabledSetting();
    await screen.findByText('Next: tomorrow at 20:00');

    screen.unmount();
    apiStub.setOffline(true);
    await renderEnabledSetting({ services });
    await resumeApp();

    expect(listInstants(services)[0]).toBe(TOMORROW_AT_20);
  });

  it('has none without For you choices', async () => {
    const services = await renderEnabledSetting();

    act(() => updatePreferences({ brands: [] }));

    await waitFor(() => expect(listInstants(services)).toEqual([]));
    expect(screen.getByText('Starts once you have made your For you choices')).toBeOnTheScreen();
  });

  it('cancels them all when turned off', async () => {
    const services = await renderEnabledSetting();

    await pressToggle(false);

    await waitFor(() => expect(listInstants(services)).toEqual([]));
  });

  it('shows a revoked permission on the next foreground', async () => {
    const services = await renderEnabledSetting();

    services.localNotifications.setPermission('denied');
    await resumeApp();

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('rescheduling', () => {
  it('moves the window forward on foreground', async () => {
    const services = await renderEnabledSetting();

    services.clock.setNow('2027-01-21T12:00:00+01:00');
    await resumeApp();

    await waitFor(() => expect(listInstants(services).at(-1)).toBe('2027-02-19T19:00:00.000Z'));
  });

  it('follows a time zone change', async () => {
    const services = await renderEnabledSetting();

    services.clock.setTimeZone('Europe/London');
    await resumeApp();

    await waitFor(() => expect(listInstants(services)[0]).toBe('2027-01-11T20:00:00.000Z'));
  });

  it('follows a language change', async () => {
    const { localNotifications } = await renderEnabledSetting();

    act(() => updatePreferences({ language: 'es' }));

    const listTitles = () => [
      ...new Set(localNotifications.getScheduled().map(({ title }) => title)),
    ];
    await waitFor(() => expect(listTitles()).toEqual(['Tus ofertas de hoy están listas']));
    expect(localNotifications.channelNames['daily-offers']).toBe('Ofertas del día');
  });

  it('schedules the others when the phone rejects one', async () => {
    const services = await renderSetting({ notificationPermission: 'granted' });
    const error = new Error('The trigger date is in the past');
    const { schedule } = services.localNotifications;
    jest
      .spyOn(services.localNotifications, 'schedule')
      .mockImplementation((notification) =>
        notification.id.endsWith('2027-01-11') ? Promise.reject(error) : schedule(notification),
      );

    await pressToggle(true);

    expect(await screen.findByText('Next: tomorrow at 20:00')).toBeOnTheScreen();
    expect(services.crashReporter.errors).toContain(error);
  });
});

it('sends a test notification at once', async () => {
  const { localNotifications } = await renderEnabledSetting();

  fireEvent.press(screen.getByRole('button', { name: 'Send a test notification' }));

  await screen.findByText('Test notification sent');
  expect(localNotifications.presented).toEqual([
    expect.objectContaining({ title: "Today's offers are ready", url: 'lowtop://for-you' }),
  ]);
});
