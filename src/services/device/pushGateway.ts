import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';

import type { PushGateway } from '../types';
import { getNotificationUrl } from './notificationUrl';

const REGISTRATION_TIMEOUT_MS = 5_000;

export const pushGateway: PushGateway = {
  // Android rejects without Firebase configuration, and iOS never answers while offline.
  register: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), REGISTRATION_TIMEOUT_MS);
      getDevicePushTokenAsync()
        .then(
          (token) => resolve(String(token.data)),
          () => resolve(null),
        )
        .finally(() => clearTimeout(timer));
    }),

  onReceive(listener) {
    const subscription = addNotificationReceivedListener((notification) => {
      const { title, body } = notification.request.content;
      listener({ title: title ?? '', body: body ?? '', url: getNotificationUrl(notification) });
    });
    return () => subscription.remove();
  },
};
