import { useServices } from '@/services/ServicesContext';
import { createZonedMoment } from '@/utils/moment';

const REMINDER_HOUR = 9;

/** Whether the reminder's time on `releaseDate` is still ahead. */
export function useIsReleaseUpcoming(releaseDate: string | null): boolean {
  const { clock } = useServices();
  if (!releaseDate) return false;
  const reminderTime = createZonedMoment(releaseDate, clock.getTimeZone()).hour(REMINDER_HOUR);
  return reminderTime.isAfter(clock.now());
}
