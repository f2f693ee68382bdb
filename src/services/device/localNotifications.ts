import * as Notifications from 'expo-notifications';

import type { LocalNotifications } from '../types';
import { getNotificationUrl } from './notificationUrl';
import { getPermissionState } from './permissions';

export function createLocalNotifications(): LocalNotifications {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastTapKey: string | null = null;

  /** A cold-start tap can arrive both as the last response and through the listener. */
  function consumeTapUrl({ notification }: Notifications.NotificationResponse): string | null {
    Notifications.clearLastNotificationResponse();
    const tapKey = `${notification.request.identifier}:${notification.date}`;
    if (tapKey === lastTapKey) return null;
    lastTapKey = tapKey;
    return getNotificationUrl(notification);
  }

  return {
    getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      getPermissionState(await Notifications.requestPermissionsAsync()),

    async setChannel({ id, name }) {
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    },

    async isChannelBlocked(id) {
      const channel = await Notifications.getNotificationChannelAsync(id);
      return channel?.importance === Notifications.AndroidImportance.NONE;
    },

    async schedule({ id, title, body, url, channelId, fireAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url } },
        trigger: fireAt
          ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId }
          : { channelId },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async getInitialUrl() {
      const response = Notifications.getLastNotificationResponse();
      return response && consumeTapUrl(response);
    },

    onOpenUrl(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeTapUrl(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
