import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import { create } from 'zustand';

import type { SecureStorage } from '@/services/types';

import { readStoredValue, writeStoredValue } from './storedValue';

const SESSION_KEY = 'session.v1';
const INSTALL_MARKER_KEY = 'isInstalled';

const accountSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** The device id after this session. Chosen in advance, so a lost response loses no list. */
  nextDeviceId: z.string().uuid(),
});

const sessionSchema = z.object({
  deviceId: z.string().uuid(),
  account: accountSchema.nullable(),
  /** Has tokens and waits for the merge. Until then the user is anonymous. */
  pendingAccount: accountSchema.optional(),
  /** The server ended the previous session, and the user did not ask for it. */
  wasRevoked: z.boolean().optional(),
});

export type Account = z.infer<typeof accountSchema>;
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

/**
 * Loads the stored session, or starts an anonymous one. When secure storage is unreadable it
 * rejects, and leaves a temporary device id that does not replace the stored session.
 */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  useSessionStore.setState({ deviceId: createUuid(), account: null }, true);
  // The iOS keychain outlives an uninstall, so a session without the marker is a stale one.
  const isInstalled = await readStoredValue(INSTALL_MARKER_KEY, 1, z.boolean());
  const session = isInstalled ? parseSession(await secureStorage.getItem(SESSION_KEY)) : null;
  if (session) useSessionStore.setState(session, true);
  else await startAnonymousSession(secureStorage);
}

export async function startAnonymousSession(secureStorage: SecureStorage): Promise<void> {
  await saveSession(secureStorage, { deviceId: createUuid(), account: null });
  await writeStoredValue(INSTALL_MARKER_KEY, 1, true);
}

export function buildSessionHeaders({ deviceId, account }: Session): Record<string, string> {
  return {
    'X-Device-Id': deviceId,
    ...(account && { Authorization: `Bearer ${account.accessToken}` }),
  };
}

export function getSessionHeaders(): Record<string, string> {
  return buildSessionHeaders(useSessionStore.getState());
}

export function selectUserKey({ account, deviceId }: Session): string {
  return account?.id ?? deviceId;
}

/** Identifies whose data a query holds. Include it in the key of every user-data query. */
export function useUserKey(): string {
  return useSessionStore(selectUserKey);
}
