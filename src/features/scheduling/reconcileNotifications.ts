import type { Services } from '@/services/types';
import { createSerialQueue } from '@/utils/createSerialQueue';

import { setChannels } from './channels';
import { type PlanInput, planNotifications } from './planNotifications';
import { useScheduleStore } from './scheduleStore';

/** Longer than one calendar date lasts across all time zones. */
const ELAPSED_RETENTION_MS = 3 * 24 * 60 * 60 * 1000;

type ScheduleInput = Omit<PlanInput, 'now' | 'timeZone' | 'elapsedIds'>;

const enqueueTask = createSerialQueue();

/**
 * Makes the phone's pending notifications equal to the plan. It is the only function that
 * schedules a dated notification, and overlapping calls run in order.
 */
export function reconcileNotifications(
  { clock, localNotifications }: Pick<Services, 'clock' | 'localNotifications'>,
  input: ScheduleInput,
): Promise<void> {
  return enqueueTask(async () => {
    const now = clock.now();
    const elapsedTriggers = useScheduleStore.getState().triggers.filter(({ fireAtMs }) => {
      const ageMs = now.getTime() - fireAtMs;
      return ageMs >= 0 && ageMs < ELAPSED_RETENTION_MS;
    });
    const { notifications, retainedIds } = planNotifications({
      ...input,
      now,
      timeZone: clock.getTimeZone(),
      elapsedIds: elapsedTriggers.map(({ id }) => id),
    });

    const expectedIds = new Set([...notifications.map(({ id }) => id), ...retainedIds]);
    const obsoleteIds = (await localNotifications.getScheduledIds()).filter(
      (id) => !expectedIds.has(id),
    );
    await Promise.all(obsoleteIds.map((id) => localNotifications.cancel(id)));

    // Listed ids are scheduled again too: their time or language may have changed, and Android
    // still lists the alarms that a force stop removed.
    if (notifications.length > 0) await setChannels(localNotifications, input.t);
    const results = await Promise.allSettled(
      notifications.map((entry) => localNotifications.schedule(entry)),
    );

    const scheduledTriggers = notifications
      .filter((_, index) => results[index]?.status === 'fulfilled')
      .map(({ id, channelId, fireAt }) => ({ id, channelId, fireAtMs: fireAt.getTime() }));
    useScheduleStore.setState({ triggers: [...elapsedTriggers, ...scheduledTriggers] });

    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  });
}
