import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LanguageProvider } from '@/i18n/LanguageProvider';
import { createSessionApiClient } from '@/services/api/createSessionApiClient';
import { createQueryClient, subscribeToRefetchTriggers } from '@/services/api/queryClient';
import { ApiContext } from '@/services/api/useApi';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { PreferredThemeProvider } from '@/theme/PreferredThemeProvider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [api] = useState(() => createSessionApiClient(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => subscribeToRefetchTriggers(services.network), [services]);

  return (
    <ServicesContext value={services}>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>
          <LanguageProvider>
            <PreferredThemeProvider>
              <GestureHandlerRootView>{children}</GestureHandlerRootView>
            </PreferredThemeProvider>
          </LanguageProvider>
        </QueryClientProvider>
      </ApiContext>
    </ServicesContext>
  );
}
