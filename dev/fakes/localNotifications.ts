import type { LocalNotification } from '@/services/types';

import type { PreviewConfig } from '../previewConfig';
import { createFakePermission } from './permission';
import { createFakeUrlSource } from './urlSource';

export function createFakeLocalNotifications(config: PreviewConfig) {
  const scheduled = new Map<string, LocalNotification>();
  const presented: LocalNotification[] = [];
  const channelNames: Record<string, string> = {};
  const blockedChannelIds = new Set<string>();

  return {
    ...createFakePermission(
      config.notificationPermission ?? 'undetermined',
      config.notificationPromptResult,
    ),
    ...createFakeUrlSource(config.initialNotificationUrl),
    async setChannel({ id, name }: { id: string; name: string }) {
      channelNames[id] = name;
    },
    isChannelBlocked: async (id: string) => blockedChannelIds.has(id),
    async schedule(notification: LocalNotification) {
      if (notification.fireAt) scheduled.set(notification.id, notification);
      else presented.push(notification);
    },
    async cancel(id: string) {
      scheduled.delete(id);
    },
    getScheduledIds: async () => [...scheduled.keys()],
    getScheduled: () => [...scheduled.values()],
    /** Notifications that were shown at once. */
    presented,
    channelNames,
    /** Add an id to act as the user who turns off one Android channel. */
    blockedChannelIds,
  };
}
