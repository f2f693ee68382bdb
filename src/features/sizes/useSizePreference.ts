import { useShallow } from 'zustand/react/shallow';

import { type Preferences, usePreferencesStore } from '@/stores/preferencesStore';

export type SizePreference = Pick<
  Preferences,
  'sizeSystem' | 'size' | 'sizeGender' | 'clothingSize'
>;

export function useSizePreference(): SizePreference {
  return usePreferencesStore(
    useShallow(({ sizeSystem, size, sizeGender, clothingSize }) => ({
      sizeSystem,
      size,
      sizeGender,
      clothingSize,
    })),
  );
}

/** Stored beside a response, to tell later whether it was resolved for the current preference. */
export function getSizePreferenceKey(preference: SizePreference): string {
  return [
    preference.sizeSystem,
    preference.size,
    preference.sizeGender,
    preference.clothingSize,
  ].join('|');
}
