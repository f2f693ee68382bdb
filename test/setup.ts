import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { hideToast } from '@/components/toastStore';
import { resetPersistedStores } from '@/stores/createPersistedStore';

import { apiStub } from './apiStub';
import { installPhoneStubs } from './phone';
import { SocketStub } from './socketStub';

configure({ asyncUtilTimeout: 10_000 });

// The query cache's garbage-collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
});

// As in the app, the icon font loads before the first render. Otherwise each icon sets state later.
beforeAll(() => Ionicons.loadFont());

// Queries, lists, sheets and navigators set state from their own timers, which no `act` encloses.
// Tests await what they assert, and `render`, `fireEvent` and `act` raise this flag while they run.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

beforeEach(async () => {
  apiStub.reset();
  installPhoneStubs();
  SocketStub.install();
  hideToast();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  resetPersistedStores();
  await AsyncStorage.clear();
});
