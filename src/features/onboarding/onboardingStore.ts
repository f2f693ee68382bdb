import { z } from 'zod/v3';

import { createPersistedStore } from '@/stores/createPersistedStore';

export const STEPS = ['category', 'interest', 'brands', 'size', 'country'] as const;

export type Step = (typeof STEPS)[number];

const draftSchema = z.object({
  step: z.enum(STEPS),
  /** Kept out of the preferences until onboarding finishes: fewer than three are not valid there. */
  brands: z.array(z.string()),
  /** Null until the user changes the country that the locale suggests. */
  country: z.string().length(2).nullable(),
});

/** Lets onboarding resume after an app kill. The other answers go straight to the preferences. */
export const useOnboardingStore = createPersistedStore<z.infer<typeof draftSchema>>({
  name: 'onboarding',
  version: 1,
  schema: draftSchema,
  initialState: { step: 'category', brands: [], country: null },
});
