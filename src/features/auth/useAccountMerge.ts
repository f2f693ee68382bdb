import { skipToken, useQuery } from '@tanstack/react-query';

import { useFlushPreferences } from '@/features/preferences/useFlushPreferences';
import { hasErrorCode } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import type { SecureStorage } from '@/services/types';
import {
  type Account,
  buildSessionHeaders,
  saveSession,
  useSessionStore,
} from '@/stores/sessionStore';

import { isRefusal, isUnauthorized } from './requestErrors';
import { useSignInStore } from './signInStore';

const RETRY_INTERVAL_MS = 15_000;

async function requestMerge(api: ApiClient, deviceId: string, account: Account) {
  const postMerge = (accessToken: string) =>
    api.post('/auth/merge', {
      headers: buildSessionHeaders({ deviceId, account: { ...account, accessToken } }),
    });
  try {
    return await postMerge(account.accessToken);
  } catch (error) {
    // The access token expires while a merge waits for the network.
    if (!isUnauthorized(error)) throw error;
    const renewed = await api.post('/auth/refresh', {
      body: { refreshToken: account.refreshToken },
      headers: {},
    });
    return postMerge(renewed.accessToken);
  }
}

async function mergeAccount(api: ApiClient, secureStorage: SecureStorage, account: Account) {
  const { deviceId } = useSessionStore.getState();
  try {
    const droppedCounts = await requestMerge(api, deviceId, account);
    await saveSession(secureStorage, { deviceId, account });
    useSignInStore.setState(droppedCounts);
  } catch (error) {
    if (!hasErrorCode(error, 'session_ended')) throw error;
    await saveSession(secureStorage, { deviceId, account: null, wasRevoked: true });
  }
}

/**
 * Merges this phone into the pending account, which signs the user in. All callers share one
 * request. After a failure it runs again on foreground, on reconnection and at an interval.
 */
export function useAccountMerge() {
  const api = useApi();
  const { secureStorage } = useServices();
  const flushPreferences = useFlushPreferences();
  const account = useSessionStore((session) => session.pendingAccount);

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['accountMerge', account?.nextDeviceId],
    queryFn: account
      ? async () => {
          // The merge reads the phone's preferences from the server. A refusal must not block it.
          await flushPreferences().catch((failure) => {
            if (!isRefusal(failure)) throw failure;
          });
          await mergeAccount(api, secureStorage, account);
          return null;
        }
      : skipToken,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
  return { hasFailed: error !== null && !isFetching, retryMerge: () => void refetch() };
}
