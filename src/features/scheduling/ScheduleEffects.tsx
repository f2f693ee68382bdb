import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReleaseReminders } from '@/features/alerts/useReleaseReminders';
import { hasForYouChoices } from '@/features/preferences/forYouChoices';
import { useExhaustedStackDate } from '@/features/recommendations/useDailyStack';
import { useServices } from '@/services/ServicesContext';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useOnForeground } from '@/utils/useOnForeground';

import { reconcileNotifications } from './reconcileNotifications';
import { useScheduleStore } from './scheduleStore';
import { useNotificationPermission } from './useNotificationPermission';

function useLastKnownReleaseReminders() {
  const loadedReminders = useReleaseReminders();
  useEffect(() => {
    const storedJson = JSON.stringify(useScheduleStore.getState().releaseReminders);
    if (loadedReminders && JSON.stringify(loadedReminders) !== storedJson) {
      useScheduleStore.setState({ releaseReminders: loadedReminders });
    }
  }, [loadedReminders]);
  return useScheduleStore((schedule) => schedule.releaseReminders);
}

/** Reconciles the local notifications on start, on each foreground and when an input changes. */
export function ScheduleEffects() {
  const { t } = useTranslation('scheduling');
  const services = useServices();
  const { permission } = useNotificationPermission();
  const isDailyOffersOn = usePreferencesStore((preferences) => preferences.dailyOffersNotif);
  const hasChoices = usePreferencesStore(hasForYouChoices);
  const exhaustedStackDate = useExhaustedStackDate(isDailyOffersOn);
  const releaseReminders = useLastKnownReleaseReminders();
  const [foregroundCount, setForegroundCount] = useState(0);

  useOnForeground(() => setForegroundCount((count) => count + 1));
  useEffect(() => {
    if (permission === undefined) return;
    const hasPermission = permission === 'granted';
    reconcileNotifications(services, {
      t,
      hasPermission,
      isDailyOffersOn,
      hasChoices,
      exhaustedStackDate,
      releaseReminders,
    }).catch((error: Error) => services.crashReporter.recordError(error));
  }, [
    services,
    t,
    permission,
    isDailyOffersOn,
    hasChoices,
    exhaustedStackDate,
    releaseReminders,
    foregroundCount,
  ]);

  return null;
}
