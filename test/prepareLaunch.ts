import { updatePreferences } from '@/stores/preferencesStore';
import { type Account, restoreSession, saveSession, useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from './authFixtures';
import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import type { PreviewConfig } from '../dev/previewConfig';

const TEST_NOW = '2027-01-11T11:00:00Z';

export interface LaunchOptions extends PreviewConfig {
  /** Starts signed in. */
  account?: Partial<Account> | null;
  /** The services of an earlier launch, to test a restart. Stored data is then left as it is. */
  services?: FakeServices;
}

/** Creates the fakes and the stored state of a user who has finished onboarding. */
export async function prepareLaunch({ services, account = null, ...config }: LaunchOptions) {
  if (services) return services;
  const fakes = createFakeServices({ apiUrl: 'http://127.0.0.1:1', now: TEST_NOW, ...config });
  updatePreferences({ onboardingStatus: 'completed', ...config.preferences });
  await restoreSession(fakes.secureStorage);
  const deviceId = config.deviceId ?? useSessionStore.getState().deviceId;
  await saveSession(fakes.secureStorage, { deviceId, account: account && buildAccount(account) });
  return fakes;
}
