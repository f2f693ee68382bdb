import type { z } from 'zod/v3';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { readStoredValue, removeStoredValue, writeStoredValue } from './storedValue';

interface PersistedStoreOptions<State> {
  /** The storage key. */
  name: string;
  /** Raise it when the shape changes: a stored state of another version is discarded. */
  version: number;
  schema: z.ZodType<State, z.ZodTypeDef, unknown>;
  initialState: State;
}

const registeredStores: { hydrate: () => Promise<void> | void; reset: () => void }[] = [];

/** A zustand store of plain data, saved on each change and validated by `schema` on start. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
}: PersistedStoreOptions<State>) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      skipHydration: true,
      storage: {
        getItem: async (key) => {
          const state = await readStoredValue(key, version, schema);
          return state && { state };
        },
        setItem: (key, { state }) => writeStoredValue(key, version, state),
        removeItem: removeStoredValue,
      },
    }),
  );
  registeredStores.push({
    hydrate: useStore.persist.rehydrate,
    reset: () => useStore.setState(initialState, true),
  });
  return useStore;
}

/** Loads every persisted store. The app renders once this resolves. */
export async function hydratePersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.hydrate()));
}

export function resetPersistedStores(): void {
  registeredStores.forEach((store) => store.reset());
}
