import { useQuery } from '@tanstack/react-query';

import { hasForYouChoices } from '@/features/preferences/forYouChoices';
import { useFlushPreferences } from '@/features/preferences/useFlushPreferences';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { usePreferencesStore, usePriceParameters } from '@/stores/preferencesStore';
import { useUserKey } from '@/stores/sessionStore';
import { useLocalDate } from '@/utils/useLocalDate';

import { isAnswered, useStackStore } from './stackStore';
import { downloadStack } from './syncStack';

/** Everything that a stack depends on. A stored stack of another scope is not shown. */
function useStackScope(): string {
  const choices = usePreferencesStore(({ category, interest, brands }) =>
    [category, interest, ...brands].join(),
  );
  return JSON.stringify([useUserKey(), useLocalDate(), usePriceParameters(), choices]);
}

function useStackDownload(scope: string, isEnabled: boolean) {
  const api = useApi();
  const { clock } = useServices();
  const flushPreferences = useFlushPreferences();
  const hasChoices = usePreferencesStore(hasForYouChoices);

  return useQuery({
    queryKey: ['dailyStack', scope],
    queryFn: async ({ signal }) => {
      await flushPreferences();
      await downloadStack(api, clock, scope, signal);
      return null;
    },
    enabled: isEnabled && hasChoices,
    // The store holds one stack, so a scope that comes back has to be downloaded again.
    gcTime: 0,
    staleTime: 0,
  });
}

/** Today's stack. After a failed request `data` is the stored one, and `error` says why. */
export function useDailyStack() {
  const scope = useStackScope();
  const { error, refetch } = useStackDownload(scope, true);
  const data = useStackStore(({ stack }) => (stack?.scope === scope ? stack : undefined));
  return { data, dataUpdatedAt: data?.fetchedAt ?? 0, error, refetch };
}

/** The date of today's stack when it is finished or empty, else null. */
export function useExhaustedStackDate(shouldDownload: boolean): string | null {
  const scope = useStackScope();
  useStackDownload(scope, shouldDownload);
  return useStackStore(({ stack }) =>
    stack?.scope === scope && stack.cards.every(isAnswered) ? stack.date : null,
  );
}
