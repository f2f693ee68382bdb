import Constants from 'expo-constants';

import type { CrashReporter } from '../types';

export function createCrashReporter(): CrashReporter {
  // The native module is linked only when the build had the Firebase files.
  const isConfigured = Constants.expoConfig?.extra?.isFirebaseConfigured === true;
  const crashlyticsModule = isConfigured ? import('@react-native-firebase/crashlytics') : null;

  return {
    recordError(error) {
      crashlyticsModule
        ?.then(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), error))
        .catch(() => undefined);
    },
  };
}
