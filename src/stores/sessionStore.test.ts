import AsyncStorage from '@react-native-async-storage/async-storage';
import { validate as isUuid } from 'uuid';

import { buildAccount } from '@test/authFixtures';
import { prepareLaunch } from '@test/prepareLaunch';

import { restoreSession, useSessionStore } from './sessionStore';

/** Stores a signed-in session, and resets the store as a restart does. */
async function storeSession() {
  const { secureStorage } = await prepareLaunch({ account: {} });
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  return secureStorage;
}

async function restoreWithUnreadableStorage() {
  const secureStorage = await storeSession();
  const getItem = () => Promise.reject(new Error('Keychain unavailable'));
  await expect(restoreSession({ ...secureStorage, getItem })).rejects.toThrow('Keychain');
  return secureStorage;
}

test('discards a session that outlived an uninstall', async () => {
  const secureStorage = await storeSession();
  await AsyncStorage.clear();

  await restoreSession(secureStorage);

  expect(useSessionStore.getState().account).toBeNull();
});

test('has a valid device id when secure storage is unreadable', async () => {
  await restoreWithUnreadableStorage();

  expect(isUuid(useSessionStore.getState().deviceId)).toBe(true);
});

test('restores the session once secure storage is readable again', async () => {
  const secureStorage = await restoreWithUnreadableStorage();

  await restoreSession(secureStorage);

  expect(useSessionStore.getState().account).toEqual(buildAccount());
});
