import { z } from 'zod/v3';
import { useShallow } from 'zustand/react/shallow';

import { LANGUAGES } from '@/i18n/languages';

import { createPersistedStore } from './createPersistedStore';

const preferencesSchema = z.object({
  category: z.enum(['sneakers', 'clothing']).nullable(),
  interest: z.enum(['deals', 'releases', 'restocks']).nullable(),
  brands: z.array(z.string()),
  sizeSystem: z.enum(['EU', 'US', 'UK']),
  size: z.string().nullable(),
  sizeGender: z.enum(['men', 'women', 'kids']),
  clothingSize: z.string().nullable(),
  country: z.string().length(2),
  quietHours: z.boolean(),
  dailyOffersNotif: z.boolean(),
  channel: z.enum(['push', 'email']),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark', 'amoled']),
  onboardingStatus: z.enum(['pending', 'completed', 'skipped']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferencesStore = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialState: {
    category: null,
    interest: null,
    brands: [],
    sizeSystem: 'EU',
    size: null,
    sizeGender: 'men',
    clothingSize: null,
    country: 'ES',
    quietHours: true,
    dailyOffersNotif: false,
    channel: 'push',
    language: 'system',
    theme: 'system',
    onboardingStatus: 'pending',
  },
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

/** The query parameters of every request that returns prices. Include them in its query key. */
export function usePriceParameters() {
  return usePreferencesStore(
    useShallow((preferences) => ({
      country: preferences.country,
      sizeSystem: preferences.sizeSystem,
      size: preferences.size ?? undefined,
      sizeGender: preferences.sizeGender,
      clothingSize: preferences.clothingSize ?? undefined,
    })),
  );
}

export type PriceParameters = ReturnType<typeof usePriceParameters>;
