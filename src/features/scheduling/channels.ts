import type { TFunction } from 'i18next';

import type { LocalNotifications } from '@/services/types';

export const DAILY_OFFERS_CHANNEL_ID = 'daily-offers';
export const RELEASE_REMINDERS_CHANNEL_ID = 'release-reminders';

/** Creates the Android channels, or renames them after a language change. */
export async function setChannels(
  localNotifications: LocalNotifications,
  t: TFunction<'scheduling'>,
) {
  await localNotifications.setChannel({ id: DAILY_OFFERS_CHANNEL_ID, name: t('daily.channel') });
  await localNotifications.setChannel({
    id: RELEASE_REMINDERS_CHANNEL_ID,
    name: t('release.channel'),
  });
}
