import { act, screen, waitFor } from '@testing-library/react-native';

import { updatePreferences } from '@/stores/preferencesStore';
import { apiStub } from '@test/apiStub';
import {
  listInstants,
  pressToggle,
  renderEnabledSetting,
  renderSetting,
} from '@test/dailyOffersSetting';
import { resumeApp } from '@test/phone';
import { buildFeedCard, stubDailyStack } from '@test/recommendationFixtures';

const TODAY_AT_20 = '2027-01-11T19:00:00.000Z';
const TOMORROW_AT_20 = '2027-01-12T19:00:00.000Z';

beforeEach(() => void stubDailyStack([buildFeedCard(1)]));

it('is scheduled offline', async () => {
  apiStub.setOffline(true);

  const services = await renderEnabledSetting();

  expect(listInstants(services)[0]).toBe(TODAY_AT_20);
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

    for (let pressCount = 0; pressCount < 4; pressCount += 1) await pressToggle();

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

    await act(async () => updatePreferences({ brands: [] }));

    await waitFor(() => expect(listInstants(services)).toEqual([]));
    expect(screen.getByText('Starts once you have made your For you choices')).toBeOnTheScreen();
  });

  it('cancels them all when turned off', async () => {
    const services = await renderEnabledSetting();

    await pressToggle();

    await waitFor(() => expect(listInstants(services)).toEqual([]));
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

    await act(async () => updatePreferences({ language: 'es' }));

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

    await pressToggle();

    expect(await screen.findByText('Next: tomorrow at 20:00')).toBeOnTheScreen();
    expect(services.crashReporter.errors).toContain(error);
  });
});
