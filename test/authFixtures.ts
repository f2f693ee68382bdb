import type { Schemas } from '@/services/api/types';
import type { Account } from '@/stores/sessionStore';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    email: 'alex@example.com',
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    nextDeviceId: '99999999-9999-4999-8999-999999999999',
    ...overrides,
  };
}

export function buildIssuedSession(): Schemas['IssuedSession'] {
  const { id, email, accessToken, refreshToken } = buildAccount();
  return { account: { id, email }, accessToken, refreshToken, expiresInSeconds: 3600 };
}
