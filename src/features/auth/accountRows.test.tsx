import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { apiStub, buildErrorResponse } from '@test/apiStub';
import { buildAccount } from '@test/authFixtures';
import { renderSignInRoutes } from '@test/renderSignInRoutes';

const SIGNED_OUT = 'Signed out. Your list stays on this phone.';
const SESSION_ENDED = buildErrorResponse(401, 'session_ended');

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
}

async function deleteData() {
  await pressButton(/Delete my data/);
  await pressButton('Delete everything');
}

test('sign-out switches to the device id that received the copy', async () => {
  apiStub.on('post', '/auth/sign-out', undefined);
  await renderSignInRoutes(null, { account: {} });

  await signOut();

  await screen.findByText(SIGNED_OUT);
  const deviceId = apiStub.getRequests('post', '/auth/sign-out')[0]?.body.newDeviceId;
  expect(useSessionStore.getState()).toEqual({ deviceId, account: null });
});

test('sign-out succeeds when an earlier attempt already ended the session', async () => {
  apiStub.on('post', '/auth/sign-out', SESSION_ENDED);
  apiStub.on('post', '/auth/refresh', SESSION_ENDED);
  await renderSignInRoutes(null, { account: {} });

  await signOut();

  await screen.findByText(SIGNED_OUT);
  const deviceId = buildAccount().nextDeviceId;
  expect(useSessionStore.getState()).toEqual({ deviceId, account: null });
});

test('sign-out keeps the session while offline', async () => {
  await renderSignInRoutes(null, { account: {} });
  apiStub.setOffline(true);

  await signOut();

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(useSessionStore.getState().account).not.toBeNull();
});

test('says so when the server ended the session', async () => {
  apiStub.on('get', '/me/export', SESSION_ENDED);
  apiStub.on('post', '/auth/refresh', SESSION_ENDED);
  await renderSignInRoutes(null, { account: {} });

  await pressButton(/Export my data/);

  expect(await screen.findByText(/Sign in again/)).toBeOnTheScreen();
});

test('export shares the response as a JSON file', async () => {
  const data = { email: null, savedItems: [{ model: 'Dunk Low' }] };
  apiStub.on('get', '/me/export', data as never);
  const { services } = await renderSignInRoutes(null);

  await pressButton(/Export my data/);

  await waitFor(() => expect(services.fileExporter.files).toHaveLength(1));
  expect(JSON.parse(services.fileExporter.files[0]?.content ?? '')).toEqual(data);
});

test('deletion erases what the phone stores', async () => {
  apiStub.on('delete', '/me', undefined);
  await renderSignInRoutes(null, { account: {}, preferences: { size: '42' } });
  await AsyncStorage.setItem('recentProduct', 'Dunk Low');

  await deleteData();

  await screen.findByText('Your data was deleted');
  expect(await AsyncStorage.getItem('recentProduct')).toBeNull();
  expect(usePreferencesStore.getState().size).toBeNull();
  expect(useSessionStore.getState().account).toBeNull();
});

test('deletion erases the exported file', async () => {
  apiStub.on('get', '/me/export', {} as never);
  apiStub.on('delete', '/me', undefined);
  const { services } = await renderSignInRoutes(null);
  await pressButton(/Export my data/);
  await waitFor(() => expect(services.fileExporter.files).toHaveLength(1));

  await deleteData();

  await screen.findByText('Your data was deleted');
  expect(services.fileExporter.files).toEqual([]);
});

test('deletion erases the pictures of recent products', async () => {
  apiStub.on('delete', '/me', undefined);
  const { services } = await renderSignInRoutes(null);
  await services.imageStore.retainImages(['http://127.0.0.1/dunk.png']);

  await deleteData();

  await screen.findByText('Your data was deleted');
  expect(services.imageStore.getRetainedUrls()).toEqual([]);
});

test('deletion explains a session that has ended', async () => {
  apiStub.on('delete', '/me', SESSION_ENDED);
  apiStub.on('post', '/auth/refresh', SESSION_ENDED);
  await renderSignInRoutes(null, { account: {} });

  await deleteData();

  expect(await screen.findByText(/If your account still exists/)).toBeOnTheScreen();
});

test('a failed deletion erases nothing', async () => {
  await renderSignInRoutes(null, { preferences: { size: '42' } });
  apiStub.setOffline(true);

  await deleteData();

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(usePreferencesStore.getState().size).toBe('42');
});
