import Constants from 'expo-constants';

import type { CrashReporter } from '../types';
import { scrubError } from './scrubError';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

const disabledReporter: CrashReporter = { recordError: () => undefined };

function startCrashlytics(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it needs its native module
  const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  // getCrashlytics() installs a global handler that uploads messages verbatim.
  const uploadError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => uploadError(scrubError(error), isFatal));
  return { recordError: (error) => firebase.recordError(crashlytics, scrubError(error)) };
}

/** Reports to Crashlytics, whose native SDK queues reports while offline. */
export function createCrashReporter(): CrashReporter {
  // The native module is linked only when the build had the Firebase files.
  if (Constants.expoConfig?.extra?.isFirebaseConfigured !== true) return disabledReporter;
  try {
    return startCrashlytics();
  } catch (error) {
    console.warn('Crashlytics failed to start', error);
    return disabledReporter;
  }
}
