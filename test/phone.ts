import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

import { createEmitter } from '../dev/fakes/emitter';

let appStates = createEmitter<AppStateStatus>();
let backHandlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

export function installPhoneStubs(): void {
  appStates = createEmitter();
  backHandlers = [];
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => ({
    remove: type === 'change' ? appStates.subscribe(listener) : () => undefined,
  }));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => appStates.emit(state));
}

/** Sends the app to the background and brings it back. */
export async function resumeApp(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

export async function pressAndroidBack(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  await act(async () => void backHandlers.some((handler) => handler(event)));
}
