import type { LocalNotifications, PushMessage } from '@/services/types';

import { createEmitter } from './emitter';

interface FakePushGatewayOptions {
  /** Null means that push is unavailable. */
  token?: string | null;
  standInUrl?: string;
  localNotifications: LocalNotifications;
}

export function createFakePushGateway({ token = 'dev-push-token' }: FakePushGatewayOptions) {
  const messages = createEmitter<PushMessage>();
  return { register: async () => token, onReceive: messages.subscribe, deliver: messages.emit };
}
