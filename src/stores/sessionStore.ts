import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import { create } from 'zustand';

import type { SecureStorage } from '@/services/types';

import { readStoredValue, writeStoredValue } from './storedValue';

const SESSION_KEY = 'session.v1';
const INSTALL_MARKER_KEY = 'isInstalled';

const sessionSchema = z.object({
  deviceId: z.string().uuid(),
  account: z
    .object({ id: z.string(), email: z.string().nullable(), accessToken: z.string() })
    .nullable(),
});

export type Session = z.infer<typeof sessionSchema>;

/** Filled by `restoreSession` before the app renders. */
export const useSessionStore = create<Session>(() => ({ deviceId: '', account: null }));

export async function saveSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  useSessionStore.setState(session, true);
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

function parseSession(json: string | null): Session | null {
  try {
    return sessionSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/** Loads the stored session, or starts an anonymous one. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  // The iOS keychain outlives an uninstall, so a session without the marker is a stale one.
  const isInstalled = await readStoredValue(INSTALL_MARKER_KEY, 1, z.boolean());
  const session = isInstalled ? parseSession(await secureStorage.getItem(SESSION_KEY)) : null;
  await saveSession(secureStorage, session ?? { deviceId: createUuid(), account: null });
  await writeStoredValue(INSTALL_MARKER_KEY, 1, true);
}

export function getSessionHeaders(): Record<string, string> {
  const { deviceId, account } = useSessionStore.getState();
  return account ? { Authorization: `Bearer ${account.accessToken}` } : { 'X-Device-Id': deviceId };
}

/** Identifies whose data a query holds. Include it in the key of every user-data query. */
export function useUserKey(): string {
  return useSessionStore((session) => session.account?.id ?? session.deviceId);
}
