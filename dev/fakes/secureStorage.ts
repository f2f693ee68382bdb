import type { SecureStorage } from '@/services/types';

type SyncStorage = Pick<Storage, 'getItem' | 'setItem'>;

function createMemoryStorage(): SyncStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
}

export function createFakeSecureStorage(storage = createMemoryStorage()): SecureStorage {
  return {
    getItem: async (key) => storage.getItem(`secure.${key}`),
    setItem: async (key, value) => storage.setItem(`secure.${key}`, value),
  };
}
