import Constants from 'expo-constants';

import type { CrashReporter } from '../types';
import { scrubError } from './scrubError';

async function startCrashlytics(): Promise<CrashReporter> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // getCrashlytics() installs a global handler that uploads messages verbatim.
  const uploadError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => uploadError(scrubError(error), isFatal));
  return { recordError: (error) => recordError(crashlytics, scrubError(error)) };
}

/** Reports to Crashlytics, whose native SDK queues reports while offline. */
export function createCrashReporter(): CrashReporter {
  // The native module is linked only when the build had the Firebase files.
  const isConfigured = Constants.expoConfig?.extra?.isFirebaseConfigured === true;
  const reporter = isConfigured ? startCrashlytics().catch(() => null) : Promise.resolve(null);

  return {
    recordError(error) {
      // A failure to report must not become a crash of its own.
      reporter.then((started) => started?.recordError(error)).catch(() => undefined);
    },
  };
}
