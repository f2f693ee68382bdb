import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { ErrorBoundary } from '@/features/crash/ErrorBoundary';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { Services } from '@/services/types';
import { hydratePersistedStores } from '@/stores/createPersistedStore';
import { restoreSession } from '@/stores/sessionStore';
import { fontAssets } from '@/theme/typography';

import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

/** A failed step is reported and the app still starts, with system fonts or default settings. */
async function loadStartupData({ secureStorage, crashReporter }: Services): Promise<void> {
  const steps = [
    loadAsync({ ...fontAssets, ...Ionicons.font }),
    hydratePersistedStores(),
    restoreSession(secureStorage),
  ];
  await Promise.all(steps.map((step) => step.catch((error) => crashReporter.recordError(error))));
}

/** The entry point renders it inside a `SafeAreaProvider`. */
export function App({ services }: { services: Services }) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadStartupData(services).then(() => setIsLoaded(true));
  }, [services]);

  useEffect(() => {
    if (isLoaded) SplashScreen.hide();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <NavigationRoot />
      </ErrorBoundary>
    </AppProviders>
  );
}
