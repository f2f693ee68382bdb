import type { TFunction } from 'i18next';

import { buildProductLink } from '@/navigation/deepLinks';
import type { LocalNotification } from '@/services/types';
import { createZonedMoment } from '@/utils/moment';

import { DAILY_OFFERS_CHANNEL_ID, RELEASE_REMINDERS_CHANNEL_ID } from './channels';

const DAILY_OFFERS_HOUR = 20;
const DAILY_OFFERS_WINDOW_SIZE = 30;
const RELEASE_REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications, and does not document which ones it drops. */
export const MAX_PENDING_COUNT = 60;
const DATE_FORMAT = 'YYYY-MM-DD';

export interface ReleaseReminder {
  productId: string;
  productName: string;
  /** The size that a tap opens. Null for any size. */
  sizeKey: string | null;
  /** `YYYY-MM-DD`. */
  releaseDate: string;
}

export interface PlanInput {
  now: Date;
  timeZone: string;
  t: TFunction<'scheduling'>;
  hasPermission: boolean;
  isDailyOffersOn: boolean;
  hasChoices: boolean;
  /** The date whose stack is finished or known to be empty. */
  exhaustedStackDate: string | null;
  releaseReminders: readonly ReleaseReminder[];
  /** Notifications that were scheduled and whose time has come. */
  elapsedIds: readonly string[];
}

export type DatedNotification = LocalNotification & { fireAt: Date };

export interface Plan {
  /** Nearest first. Each is in the future. */
  notifications: DatedNotification[];
  /** Elapsed notifications that still apply. Android may deliver them late, so they are not cancelled. */
  retainedIds: string[];
}

export function buildDailyOffersContent(t: TFunction<'scheduling'>) {
  return {
    title: t('daily.title'),
    body: t('daily.body'),
    url: 'lowtop://for-you',
    channelId: DAILY_OFFERS_CHANNEL_ID,
  };
}

function getLocalTime(date: string, hour: number, timeZone: string): Date {
  return createZonedMoment(date, timeZone).hour(hour).toDate();
}

/** Starts today, with spare dates for those that are past, elapsed or exhausted. */
function listDailyOffers({ now, timeZone, t, exhaustedStackDate }: PlanInput): DatedNotification[] {
  const today = createZonedMoment(now, timeZone);
  return Array.from({ length: DAILY_OFFERS_WINDOW_SIZE + 2 }, (_, dayIndex) =>
    today.clone().add(dayIndex, 'days').format(DATE_FORMAT),
  )
    .filter((date) => date !== exhaustedStackDate)
    .map((date) => ({
      ...buildDailyOffersContent(t),
      id: `${DAILY_OFFERS_CHANNEL_ID}:${date}`,
      fireAt: getLocalTime(date, DAILY_OFFERS_HOUR, timeZone),
    }));
}

function listReleaseReminders({ timeZone, t, releaseReminders }: PlanInput): DatedNotification[] {
  return releaseReminders.map(({ productId, productName, sizeKey, releaseDate }) => ({
    // Reminders for several sizes of one product share an id, and become one notification.
    id: `${RELEASE_REMINDERS_CHANNEL_ID}:${productId}:${releaseDate}`,
    title: t('release.title', { name: productName }),
    body: t('release.body'),
    url: buildProductLink(productId, sizeKey),
    channelId: RELEASE_REMINDERS_CHANNEL_ID,
    fireAt: getLocalTime(releaseDate, RELEASE_REMINDER_HOUR, timeZone),
  }));
}

/** Returns every local notification that should be pending. Pure: the clock is an argument. */
export function planNotifications(input: PlanInput): Plan {
  if (!input.hasPermission) return { notifications: [], retainedIds: [] };

  const dailyOffers = input.isDailyOffersOn && input.hasChoices ? listDailyOffers(input) : [];
  const reminders = [
    ...new Map(listReleaseReminders(input).map((entry) => [entry.id, entry])).values(),
  ];
  // After a flight west the hour comes round again on the same date, but the id has elapsed.
  const isElapsed = ({ id }: DatedNotification) => input.elapsedIds.includes(id);
  const isUpcoming = (entry: DatedNotification) => entry.fireAt > input.now && !isElapsed(entry);

  return {
    notifications: [
      ...dailyOffers.filter(isUpcoming).slice(0, DAILY_OFFERS_WINDOW_SIZE),
      ...reminders.filter(isUpcoming),
    ]
      .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
      .slice(0, MAX_PENDING_COUNT),
    retainedIds: [...dailyOffers, ...reminders].filter(isElapsed).map(({ id }) => id),
  };
}
