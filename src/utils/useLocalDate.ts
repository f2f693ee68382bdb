import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Clock } from '@/services/types';
import { createZonedMoment } from '@/utils/moment';
import { useOnForeground } from '@/utils/useOnForeground';

function readLocalDate(clock: Clock) {
  const now = createZonedMoment(clock.now(), clock.getTimeZone());
  const midnight = now.clone().add(1, 'day').startOf('day');
  return { date: now.format('YYYY-MM-DD'), remainingMs: midnight.diff(now) };
}

/** The phone's date as `YYYY-MM-DD`. It is read again at midnight and on each foreground. */
export function useLocalDate(): string {
  const { clock } = useServices();
  const [reading, setReading] = useState(() => readLocalDate(clock));

  useOnForeground(() => setReading(readLocalDate(clock)));
  useEffect(() => {
    const timer = setTimeout(() => setReading(readLocalDate(clock)), reading.remainingMs);
    return () => clearTimeout(timer);
  }, [clock, reading]);

  return reading.date;
}
