import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashReporter } from './crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const originalHandler = ErrorUtils.getGlobalHandler();
const scrubbedError = expect.objectContaining({ message: 'Bad [redacted]' });

function createReporter(isFirebaseConfigured: boolean) {
  Object.assign(Constants.expoConfig ?? {}, { extra: { isFirebaseConfigured } });
  return createCrashReporter();
}

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  jest.clearAllMocks();
});

test('does not start Crashlytics in a build without the Firebase files', () => {
  createReporter(false).recordError(new Error('Failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('scrubs a recorded error', () => {
  createReporter(true).recordError(new Error('Bad alex@example.com'));

  expect(recordError).toHaveBeenCalledWith(undefined, scrubbedError);
});

test('scrubs an uncaught error before the handler of Crashlytics', () => {
  const uploadError = jest.fn();
  ErrorUtils.setGlobalHandler(uploadError);
  createReporter(true);

  ErrorUtils.getGlobalHandler()(new Error('Bad alex@example.com'), true);

  expect(uploadError).toHaveBeenCalledWith(scrubbedError, true);
});
