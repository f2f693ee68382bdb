import type { Clock } from '@/services/types';

/** A running clock that starts at `initialNow`, an ISO instant, or at the system time. */
export function createFakeClock(initialNow: string | undefined, initialTimeZone: string) {
  const getOffsetMs = (instant: string) => Date.parse(instant) - Date.now();
  let offsetMs = initialNow ? getOffsetMs(initialNow) : 0;
  let timeZone = initialTimeZone;

  const clock: Clock = { now: () => new Date(Date.now() + offsetMs), getTimeZone: () => timeZone };
  return {
    ...clock,
    setNow(instant: string) {
      offsetMs = getOffsetMs(instant);
    },
    setTimeZone(name: string) {
      timeZone = name;
    },
  };
}
