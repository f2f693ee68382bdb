import type { SecureStorage } from '@/services/types';

type SyncStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

function createMemoryStorage(): SyncStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

export function createFakeSecureStorage(storage = createMemoryStorage()): SecureStorage {
  return {
    getItem: async (key) => storage.getItem(`secure.${key}`),
    setItem: async (key, value) => storage.setItem(`secure.${key}`, value),
    removeItem: async (key) => storage.removeItem(`secure.${key}`),
  };
}
