import type { z } from 'zod/v3';
import { create } from 'zustand';

import { readStoredValue, writeStoredValue } from './storedValue';

interface PersistedStoreOptions<State> {
  /** The storage key. */
  name: string;
  /** Raise it when the shape changes: a stored state of another version is discarded. */
  version: number;
  schema: z.ZodType<State, z.ZodTypeDef, unknown>;
  initialState: State;
}

const registeredStores: { hydrate: () => Promise<void>; reset: () => void }[] = [];

/** A zustand store of plain data, saved on each change and validated by `schema` on start. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
}: PersistedStoreOptions<State>) {
  const useStore = create<State>(() => initialState);
  useStore.subscribe((state) => writeStoredValue(name, version, state));
  registeredStores.push({
    async hydrate() {
      const storedState = await readStoredValue(name, version, schema);
      if (storedState) useStore.setState(storedState, true);
    },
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
