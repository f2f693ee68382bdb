import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Clock } from '@/services/types';
import { createZonedMoment } from '@/utils/moment';

const CHECK_INTERVAL_MS = 30_000;

function getLocalDate(clock: Clock): string {
  return createZonedMoment(clock.now(), clock.getTimeZone()).format('YYYY-MM-DD');
}

/** The phone's calendar date. It changes at midnight while the component stays mounted. */
export function useToday(): string {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock));
  useEffect(() => {
    const timer = setInterval(() => setToday(getLocalDate(clock)), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return today;
}
