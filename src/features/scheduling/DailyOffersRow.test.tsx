import { fireEvent, screen } from '@testing-library/react-native';

import {
  listInstants,
  pressToggle,
  renderEnabledSetting,
  renderSetting,
} from '@test/dailyOffersSetting';
import { resumeApp } from '@test/phone';
import { buildFeedCard, stubDailyStack } from '@test/recommendationFixtures';

beforeEach(() => void stubDailyStack([buildFeedCard(1)]));

describe('turning it on', () => {
  it('is off by default and asks for nothing', async () => {
    const services = await renderSetting();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect([listInstants(services), services.localNotifications.getPromptCount()]).toEqual([[], 0]);
  });

  it('asks for permission and says when the next one is due', async () => {
    const services = await renderSetting();

    await pressToggle();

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

    await pressToggle();

    expect(channelsAtPrompt).toMatchObject({ 'daily-offers': 'Daily offers' });
  });

  it('stays off after a refusal and links to Settings', async () => {
    const services = await renderSetting({ notificationPromptResult: 'denied' });

    await pressToggle();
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
});

describe('when the phone blocks it', () => {
  it('shows a revoked permission on the next foreground', async () => {
    const services = await renderEnabledSetting();

    services.localNotifications.setPermission('denied');
    await resumeApp();

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('shows an Android channel that was turned off', async () => {
    const { localNotifications } = await renderEnabledSetting();

    localNotifications.blockedChannelIds.add('daily-offers');
    await resumeApp();

    expect(await screen.findByText(/“Daily offers” is off/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it("links to Settings after Android's first refusal, which allows another prompt", async () => {
    await renderSetting({ notificationPromptResult: 'undetermined' });

    await pressToggle();

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it("does not link to Settings on an account's second phone, which was never asked", async () => {
    await renderSetting({ preferences: { dailyOffersNotif: true } });
    await resumeApp();

    expect(screen.queryByRole('button', { name: 'Open Settings' })).not.toBeOnTheScreen();
  });

  it('stays off after "Keep it off", although permission is granted later', async () => {
    const services = await renderSetting({ notificationPromptResult: 'denied' });
    await pressToggle();
    fireEvent.press(await screen.findByRole('button', { name: 'Keep it off' }));

    services.localNotifications.setPermission('granted');
    await resumeApp();

    expect(listInstants(services)).toEqual([]);
  });
});

it('names tomorrow once 20:00 passes with the app open', async () => {
  const { clock } = await renderEnabledSetting();

  clock.setNow('2027-01-11T19:59:59.800+01:00');
  await resumeApp();

  expect(await screen.findByText('Next: tomorrow at 20:00')).toBeOnTheScreen();
});

it('sends a test notification at once', async () => {
  const { localNotifications } = await renderEnabledSetting();

  fireEvent.press(screen.getByRole('button', { name: 'Send a test notification' }));

  await screen.findByText('Test notification sent');
  expect(localNotifications.presented).toEqual([
    expect.objectContaining({ title: "Today's offers are ready", url: 'lowtop://for-you' }),
  ]);
});
