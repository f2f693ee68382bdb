import { useShallow } from 'zustand/react/shallow';

import { useLanguage } from '@/i18n/useLanguage';
import { useBackgroundSync } from '@/services/api/useBackgroundSync';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useUserKey } from '@/stores/sessionStore';

import { selectSyncedPreferences } from './syncPreferences';
import { useFlushPreferences } from './useFlushPreferences';

/** Keeps the server's copy of the preferences current. The phone's copy applies at once. */
export function PreferencesEffects() {
  const preferences = usePreferencesStore(useShallow(selectSyncedPreferences));
  const language = useLanguage();
  const userKey = useUserKey();

  useBackgroundSync(
    ['preferencesSync', { userKey, language, preferences }],
    useFlushPreferences('full'),
  );
  return null;
}
