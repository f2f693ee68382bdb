import { act, fireEvent, screen } from '@testing-library/react-native';

import { DailyOffersRow } from '@/features/scheduling/DailyOffersRow';
import { ScheduleEffects } from '@/features/scheduling/ScheduleEffects';

import type { LaunchOptions } from './prepareLaunch';
import { FOR_YOU_CHOICES } from './recommendationFixtures';
import { renderWithProviders } from './renderWithProviders';
import type { FakeServices } from '../dev/fakes/createFakeServices';

export async function renderSetting(options: LaunchOptions = {}) {
  const element = (
    <>
      <ScheduleEffects />
      <DailyOffersRow hasTestAction />
    </>
  );
  const preferences = { ...FOR_YOU_CHOICES, ...options.preferences };
  return (await renderWithProviders(element, { ...options, preferences })).services;
}

export async function renderEnabledSetting(options: LaunchOptions = {}) {
  const services = await renderSetting({
    notificationPermission: 'granted',
    ...options,
    preferences: { dailyOffersNotif: true },
  });
  await screen.findByText(/^Next: /);
  return services;
}

export function listInstants({ localNotifications }: FakeServices) {
  return localNotifications
    .getScheduled()
    .map(({ fireAt }) => fireAt?.toISOString())
    .sort();
}

/** Resolves once the permission prompt and the rescheduling have finished. */
export async function pressToggle() {
  await act(async () => fireEvent.press(screen.getByRole('switch')));
}
