import {
  type Account,
  getSessionHeaders,
  saveSession,
  useSessionStore,
} from '@/stores/sessionStore';

import type { Services } from '../types';
import { hasErrorCode } from './ApiError';
import { type ApiClient, createApiClient } from './createApiClient';

/** A client that sends the session's credentials and renews an expired access token. */
export function createSessionApiClient({
  apiUrl,
  secureStorage,
}: Pick<Services, 'apiUrl' | 'secureStorage'>): ApiClient {
  const api = createApiClient(apiUrl, getSessionHeaders, renewSession);
  let renewal: Promise<void> | null = null;

  async function requestAccessToken({ refreshToken }: Account): Promise<string | null> {
    try {
      return (await api.post('/auth/refresh', { body: { refreshToken }, headers: {} })).accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'session_ended')) return null;
      throw error;
    }
  }

  async function replaceAccessToken(account: Account): Promise<void> {
    const accessToken = await requestAccessToken(account);
    const session = useSessionStore.getState();
    // The user signed out during the request.
    if (session.account !== account) return;
    await saveSession(
      secureStorage,
      accessToken
        ? { ...session, account: { ...account, accessToken } }
        : { deviceId: account.nextDeviceId, account: null, wasRevoked: true },
    );
  }

  async function renewSession(sentHeaders: Record<string, string>): Promise<boolean> {
    const { account } = useSessionStore.getState();
    if (account && sentHeaders.Authorization === getSessionHeaders().Authorization) {
      // Requests that fail together share one renewal.
      renewal ??= replaceAccessToken(account).finally(() => (renewal = null));
      await renewal;
    }
    // The device id changes when a session ends, so a request is never repeated as another user.
    return sentHeaders['X-Device-Id'] === useSessionStore.getState().deviceId;
  }

  return api;
}
