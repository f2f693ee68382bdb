import { useMutation } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { saveSession, useSessionStore } from '@/stores/sessionStore';

import { useSignInStore } from './signInStore';

type Grant = Schemas['EmailLinkGrant' | 'EmailCodeGrant' | 'ProviderGrant'];

/** Exchanges a grant for tokens. `useAccountMerge` then completes the sign-in. */
export function useRedeemGrant() {
  const api = useApi();
  const { secureStorage, haptics } = useServices();
  return useMutation({
    mutationFn: async (grant: Grant) => {
      const { account, accessToken, refreshToken } = await api.post('/auth/token', { body: grant });
      await saveSession(secureStorage, {
        deviceId: useSessionStore.getState().deviceId,
        account: null,
        pendingAccount: { ...account, accessToken, refreshToken, nextDeviceId: createUuid() },
      });
      useSignInStore.setState({ request: null });
    },
    onError: () => haptics.playError(),
  });
}
