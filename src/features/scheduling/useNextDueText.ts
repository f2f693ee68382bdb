import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { useServices } from '@/services/ServicesContext';
import { createZonedMoment, moment } from '@/utils/moment';
import { useLocalDate } from '@/utils/useLocalDate';
import { useOnForeground } from '@/utils/useOnForeground';

import { DAILY_OFFERS_CHANNEL_ID } from './channels';
import { useScheduleStore } from './scheduleStore';

/** The time of the next scheduled 20:00 notification. It advances when that time comes. */
function useNextFireAtMs(): number | undefined {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now().getTime());
  const fireAtMs = useScheduleStore(
    ({ triggers }) =>
      triggers.find(
        (trigger) => trigger.channelId === DAILY_OFFERS_CHANNEL_ID && trigger.fireAtMs > nowMs,
      )?.fireAtMs,
  );

  useOnForeground(() => setNowMs(clock.now().getTime()));
  // `nowMs` restarts the timer on foreground, because timers pause in the background.
  useEffect(() => {
    if (fireAtMs === undefined) return;
    const timer = setTimeout(() => setNowMs(fireAtMs), fireAtMs - clock.now().getTime());
    return () => clearTimeout(timer);
  }, [clock, fireAtMs, nowMs]);

  return fireAtMs;
}

/** "Next: today at 20:00", from what was really scheduled. Undefined when nothing is. */
export function useNextDueText(): string | undefined {
  const { t } = useTranslation('scheduling');
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormat();
  const today = useLocalDate();
  const fireAtMs = useNextFireAtMs();
  if (fireAtMs === undefined) return undefined;

  const fireDate = createZonedMoment(fireAtMs, clock.getTimeZone()).format('YYYY-MM-DD');
  const dayCount = moment.utc(fireDate).diff(moment.utc(today), 'days');
  const key = (['nextToday', 'nextTomorrow'] as const)[dayCount] ?? 'nextLater';
  return t(`setting.${key}`, { date: formatDate(fireAtMs, 'weekday'), time: formatTime(fireAtMs) });
}
