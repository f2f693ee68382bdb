import { restoreSession, useSessionStore } from '@/stores/sessionStore';
import { apiStub, buildErrorResponse, NETWORK_FAILURE } from '@test/apiStub';
import { buildAccount } from '@test/authFixtures';
import { prepareLaunch } from '@test/prepareLaunch';

import { createSessionApiClient } from './createSessionApiClient';

const EMPTY_PAGE = { items: [], nextCursor: null };

async function createSignedInClient() {
  const services = await prepareLaunch({ account: {} });
  return { api: createSessionApiClient(services), secureStorage: services.secureStorage };
}

beforeEach(() => {
  apiStub.on('post', '/auth/refresh', { accessToken: 'renewed', expiresInSeconds: 3600 });
  apiStub.on('get', '/notifications', ({ headers }) =>
    headers.Authorization === 'Bearer renewed'
      ? EMPTY_PAGE
      : buildErrorResponse(401, 'token_expired'),
  );
});

test('repeats concurrent requests after one renewal', async () => {
  const { api } = await createSignedInClient();

  const pages = await Promise.all([api.get('/notifications'), api.get('/notifications')]);

  expect(pages).toEqual([EMPTY_PAGE, EMPTY_PAGE]);
  expect(apiStub.getRequests('post', '/auth/refresh')).toHaveLength(1);
});

test('keeps the renewed token across a restart', async () => {
  const { api, secureStorage } = await createSignedInClient();
  await api.get('/notifications');
  useSessionStore.setState({ account: null });

  await restoreSession(secureStorage);

  expect(useSessionStore.getState().account?.accessToken).toBe('renewed');
});

test('stays signed in when the renewal cannot reach the server', async () => {
  apiStub.on('post', '/auth/refresh', NETWORK_FAILURE);
  const { api } = await createSignedInClient();

  await expect(api.get('/notifications')).rejects.toMatchObject({ kind: 'offline' });

  expect(useSessionStore.getState().account).toEqual(buildAccount());
});

test('does not repeat a request as the anonymous user once the session has ended', async () => {
  apiStub.on('post', '/auth/refresh', buildErrorResponse(401, 'session_ended'));
  const { api } = await createSignedInClient();

  await expect(api.get('/notifications')).rejects.toMatchObject({ status: 401 });

  expect(apiStub.getRequests('get', '/notifications')).toHaveLength(1);
});
