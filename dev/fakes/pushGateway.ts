import type { LocalNotifications, PushMessage } from '@/services/types';

import { createEmitter } from './emitter';
import type { GatewayMessage } from '../stand-in/push';

const POLL_INTERVAL_MS = 1_000;
const CHANNEL = { id: 'alerts', name: 'Alerts' };

interface FakePushGatewayOptions {
  /** Null means that push is unavailable. */
  token?: string | null;
  /** With it, a registered phone receives what the server posts to the stand-in's gateway. */
  standInUrl?: string;
  localNotifications: LocalNotifications;
}

export function createFakePushGateway({
  token = 'dev-push-token',
  standInUrl,
  localNotifications,
}: FakePushGatewayOptions) {
  const messages = createEmitter<PushMessage>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function receiveMessages(): Promise<void> {
    const response = await fetch(`${standInUrl}/push/receive/${token}`, { method: 'POST' });
    for (const { id, title, body, data } of (await response.json()) as GatewayMessage[]) {
      const message = { title, body, url: data.url };
      messages.emit(message);
      await localNotifications.schedule({
        ...message,
        id,
        channelId: CHANNEL.id,
        fireAt: null,
      });
    }
  }

  return {
    async register() {
      if (token && standInUrl) {
        await localNotifications.setChannel(CHANNEL);
        // A poll fails while the phone is offline, and the next one collects the messages.
        pollTimer ??= setInterval(() => receiveMessages().catch(() => null), POLL_INTERVAL_MS);
      }
      return token;
    },
    onReceive: messages.subscribe,
    deliver: messages.emit,
  };
}
