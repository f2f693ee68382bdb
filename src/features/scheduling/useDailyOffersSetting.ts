import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';
import { hasForYouChoices } from '@/features/preferences/forYouChoices';
import { useServices } from '@/services/ServicesContext';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { DAILY_OFFERS_CHANNEL_ID, setChannels } from './channels';
import { buildDailyOffersContent } from './planNotifications';
import { useScheduleStore } from './scheduleStore';
import { useNextDueText } from './useNextDueText';
import { useNotificationPermission } from './useNotificationPermission';

/** The setting of the phone that the user has turned off, if any. Read again on each foreground. */
function useBlockReason(): 'permission' | 'channel' | null {
  const { localNotifications } = useServices();
  const { permission } = useNotificationPermission();
  const isPermissionRequested = useScheduleStore((schedule) => schedule.isPermissionRequested);
  const { data: isChannelBlocked } = useQuery({
    queryKey: ['isDailyOffersChannelBlocked'],
    queryFn: () => localNotifications.isChannelBlocked(DAILY_OFFERS_CHANNEL_ID),
    staleTime: 0,
  });

  // Android can prompt again after one refusal. Before any prompt, as on an account's second
  // phone, nothing is blocked, and iOS's Settings has no notification switch for the app.
  if (permission === 'denied' || (permission === 'undetermined' && isPermissionRequested)) {
    return 'permission';
  }
  return isChannelBlocked ? 'channel' : null;
}

/** The 20:00 notification as the user sees it: on only when it is both chosen and permitted. */
export function useDailyOffersSetting() {
  const { t } = useTranslation('scheduling');
  const { localNotifications, system } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const blockReason = useBlockReason();
  const isChosen = usePreferencesStore((preferences) => preferences.dailyOffersNotif);
  const hasChoices = usePreferencesStore(hasForYouChoices);
  const nextDueText = useNextDueText();
  const isOn = isChosen && permission === 'granted' && blockReason === null;
  const showFailure = () => showToast({ message: t('setting.failed') });

  const turnOn = useMutation({
    mutationFn: async () => {
      // The choice is kept after a refusal, so that allowing notifications in Settings completes it.
      if (isChosen && blockReason && permission !== 'undetermined') return system.openSettings();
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
    blockReason: isChosen ? blockReason : null,
    description: isOn ? (hasChoices ? nextDueText : t('setting.needsChoices')) : t('setting.off'),
    setOn: (value: boolean) =>
      value ? turnOn.mutate() : updatePreferences({ dailyOffersNotif: false }),
    sendTest: () => sendTest.mutate(),
  };
}
