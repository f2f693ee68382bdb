import { useQueryClient } from '@tanstack/react-query';

import { useLanguage } from '@/i18n/useLanguage';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { useUserKey } from '@/stores/sessionStore';

import { type SyncMode, syncPreferences } from './syncPreferences';

/** Returns a function that resolves once the server has the phone's preferences. */
export function useFlushPreferences(mode: SyncMode = 'upload') {
  const api = useApi();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const userKey = useUserKey();
  const { clock } = useServices();

  return async () => {
    const locale = { language, timeZone: clock.getTimeZone() };
    const { hasCountryChanged } = await syncPreferences(api, locale, mode);
    // The server prices the user's lists in the country that it has stored.
    if (hasCountryChanged) {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey.includes(userKey),
      });
    }
  };
}
