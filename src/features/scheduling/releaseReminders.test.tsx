import { screen, waitFor } from '@testing-library/react-native';

import { buildAlert, stubAlertsApi } from '@test/alertFixtures';
import { apiStub } from '@test/apiStub';
import { buildProductSummary } from '@test/fixtures';
import { resumeApp } from '@test/phone';
import { stubPreferences } from '@test/recommendationFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { ScheduleEffects } from './ScheduleEffects';

const EXPECTED_REMINDERS = [
  expect.objectContaining({ fireAt: new Date('2027-01-23T09:00:00+01:00') }),
];

async function renderWithReminder() {
  const product = buildProductSummary({ releaseDate: '2027-01-23' });
  stubPreferences();
  stubAlertsApi([buildAlert({ type: 'release', threshold: null, product })]);
  const { services } = await renderWithProviders(<ScheduleEffects />, {
    notificationPermission: 'granted',
  });
  await waitFor(() =>
    expect(services.localNotifications.getScheduled()).toEqual(EXPECTED_REMINDERS),
  );
  return services;
}

it('keeps a reminder when the alerts cannot be loaded', async () => {
  const services = await renderWithReminder();
  screen.unmount();
  apiStub.setOffline(true);

  await renderWithProviders(<ScheduleEffects />, { services });
  await resumeApp();

  expect(services.localNotifications.getScheduled()).toEqual(EXPECTED_REMINDERS);
});

it('cancels a reminder that was deleted on another phone', async () => {
  const services = await renderWithReminder();
  screen.unmount();
  stubAlertsApi([]);

  await renderWithProviders(<ScheduleEffects />, { services });

  await waitFor(() => expect(services.localNotifications.getScheduled()).toEqual([]));
});
