import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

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

// TanStack Query notifies components from a timer, outside any test's `act`.
notifyManager.setNotifyFunction((notify) => void act(notify));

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
