import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { createPersistedStore, hydratePersistedStores } from './createPersistedStore';

async function startStore() {
  const useStore = createPersistedStore({
    name: 'counter',
    version: 2,
    schema: z.object({ count: z.number() }),
    initialState: { count: 0 },
  });
  await hydratePersistedStores();
  return useStore;
}

test('restores the state of an earlier start', async () => {
  (await startStore()).setState({ count: 3 });

  expect((await startStore()).getState()).toEqual({ count: 3 });
});

test.each([
  ['malformed JSON', '{"version":2,'],
  ['another version', '{"version":1,"value":{"count":3}}'],
  ['an invalid value', '{"version":2,"value":{"count":"3"}}'],
])('discards %s', async (_description, json) => {
  await AsyncStorage.setItem('counter', json);

  expect((await startStore()).getState()).toEqual({ count: 0 });
});

test('keeps working when the disk is full', async () => {
  const useStore = await startStore();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  useStore.setState({ count: 3 });

  expect(useStore.getState()).toEqual({ count: 3 });
});
