import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { MIN_BRAND_COUNT } from '@/features/preferences/forYouChoices';
import { isCountryCode } from '@/i18n/countries';
import { useServices } from '@/services/ServicesContext';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { STEPS, useOnboardingStore } from './onboardingStore';

/** Returns false when there is no step at that offset. */
function moveStep(offset: 1 | -1): boolean {
  const step = STEPS[STEPS.indexOf(useOnboardingStore.getState().step) + offset];
  if (step) useOnboardingStore.setState({ step });
  return step !== undefined;
}

/** The state and transitions of onboarding. None of them needs the network. */
export function useOnboarding() {
  const { haptics, system } = useServices();
  const draft = useOnboardingStore((state) => state);
  const category = usePreferencesStore((preferences) => preferences.category);
  const interest = usePreferencesStore((preferences) => preferences.interest);
  const defaultCountry = usePreferencesStore((preferences) => preferences.country);
  const { regionCode } = system.getLocale();
  const { step, brands } = draft;
  const country = draft.country ?? (isCountryCode(regionCode) ? regionCode : defaultCountry);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => moveStep(-1));
      return () => subscription.remove();
    }, []),
  );

  const completedSteps = {
    category: category !== null,
    interest: interest !== null,
    brands: brands.length >= MIN_BRAND_COUNT,
    size: true,
    country: true,
  };

  return {
    step,
    category,
    interest,
    brands,
    country,
    canContinue: completedSteps[step],
    goBack: () => moveStep(-1),
    goNext() {
      if (moveStep(1)) return;
      haptics.playSuccess();
      updatePreferences({ brands, country, onboardingStatus: 'completed' });
    },
    skip: () => updatePreferences({ country, onboardingStatus: 'skipped' }),
  };
}
