import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';
import { hasForYouChoices } from '@/features/preferences/forYouChoices';
import { useLocalDate } from '@/features/recommendations/useLocalDate';
import { useFormat } from '@/i18n/useFormat';
import { useServices } from '@/services/ServicesContext';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { createZonedMoment, moment } from '@/utils/moment';

import { DAILY_OFFERS_CHANNEL_ID, setChannels } from './channels';
import { buildDailyOffersContent } from './planNotifications';
import { useScheduleStore } from './scheduleStore';
import { useNotificationPermission } from './useNotificationPermission';

/** "Next: today at 20:00", from what was really scheduled. Undefined when nothing is. */
function useNextDueText(): string | undefined {
  const { t } = useTranslation('scheduling');
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormat();
  const today = useLocalDate();
  const fireAtMs = useScheduleStore(
    ({ triggers }) =>
      triggers.find(
        (trigger) =>
          trigger.channelId === DAILY_OFFERS_CHANNEL_ID && trigger.fireAtMs > clock.now().getTime(),
      )?.fireAtMs,
  );
  if (fireAtMs === undefined) return undefined;

  const fireDate = createZonedMoment(fireAtMs, clock.getTimeZone()).format('YYYY-MM-DD');
  const dayCount = moment.utc(fireDate).diff(moment.utc(today), 'days');
  const key = (['nextToday', 'nextTomorrow'] as const)[dayCount] ?? 'nextLater';
  return t(`setting.${key}`, { date: formatDate(fireAtMs, 'weekday'), time: formatTime(fireAtMs) });
}

/** The 20:00 notification as the user sees it: on only when it is both chosen and permitted. */
export function useDailyOffersSetting() {
  const { t } = useTranslation('scheduling');
  const { localNotifications, system } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const isChosen = usePreferencesStore((preferences) => preferences.dailyOffersNotif);
  const hasChoices = usePreferencesStore(hasForYouChoices);
  const nextDueText = useNextDueText();
  const isOn = isChosen && permission === 'granted';
  const showFailure = () => showToast({ message: t('setting.failed') });

  const turnOn = useMutation({
    mutationFn: async () => {
      // The choice is kept after a refusal, so that allowing notifications in Settings completes it.
      if (isChosen && permission === 'denied') return system.openSettings();
      await requestPermission();
      updatePreferences({ dailyOffersNotif: true });
    },
    onError: showFailure,
  });
  const sendTest = useMutation({
    mutationFn: async () => {
      await setChannels(localNotifications, t);
      await localNotifications.schedule({
        ...buildDailyOffersContent(t),
        id: `${DAILY_OFFERS_CHANNEL_ID}:test`,
        fireAt: null,
      });
    },
    onSuccess: () => showToast({ message: t('setting.testSent') }),
    onError: showFailure,
  });

  return {
    isChosen,
    isOn,
    isBlocked: isChosen && permission !== undefined && !isOn,
    description: isOn ? (hasChoices ? nextDueText : t('setting.needsChoices')) : t('setting.off'),
    setOn: (value: boolean) =>
      value ? turnOn.mutate() : updatePreferences({ dailyOffersNotif: false }),
    sendTest: () => sendTest.mutate(),
  };
}
