import type { Notification } from 'expo-notifications';

export function getNotificationUrl(notification: Notification): string | null {
  const url = notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}
