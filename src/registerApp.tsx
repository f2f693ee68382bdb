import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/types';

import { App } from './App';

export function registerApp(services: Services): void {
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
