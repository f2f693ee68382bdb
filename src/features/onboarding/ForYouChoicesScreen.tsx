import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toastStore';
import { DeliveryRows } from '@/features/account/DeliveryRows';
import { type ForYouChoices, hasForYouChoices } from '@/features/preferences/forYouChoices';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { BrandCountHint, BrandPicker } from './BrandPicker';
import { CategoryOptions, InterestOptions } from './IllustratedOptions';
import { useOnboardingStore } from './onboardingStore';
import { useBrandNames } from './useBrandNames';

/** The stored choices. A user who skipped onboarding continues from what they had picked. */
function readInitialChoices(): ForYouChoices {
  const { category, interest, brands } = usePreferencesStore.getState();
  return {
    category: category ?? 'sneakers',
    interest: interest ?? 'deals',
    brands: brands.length > 0 ? brands : useOnboardingStore.getState().brands,
  };
}

function areChoicesEqual(left: ForYouChoices, right: ForYouChoices): boolean {
  const serialize = ({ category, interest, brands }: ForYouChoices) =>
    JSON.stringify([category, interest, [...brands].sort()]);
  return serialize(left) === serialize(right);
}

export function ForYouChoicesScreen() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const [initialChoices] = useState(readInitialChoices);
  const [choices, setChoices] = useState(initialChoices);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const brandNames = useBrandNames(choices.category);
  const changeChoices = (changes: Partial<ForYouChoices>) => setChoices({ ...choices, ...changes });

  usePreventRemove(!areChoicesEqual(choices, initialChoices), ({ data: { action } }) => {
    const isSaved = areChoicesEqual(choices, usePreferencesStore.getState());
    if (isSaved) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const save = () => {
    updatePreferences(choices);
    showToast({ message: t('choices.saved') });
    navigation.goBack();
  };
  const discard = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };
  const footer = (
    <>
      <BrandCountHint count={choices.brands.length} />
      <Button label={t('choices.save')} isDisabled={!hasForYouChoices(choices)} onPress={save} />
    </>
  );

  return (
    <Screen isScrollable header={<StackHeader title={t('choices.title')} />} footer={footer}>
      <SectionHeader title={t('category.label')} />
      <CategoryOptions
        layout="compactRow"
        value={choices.category}
        onChange={(category) => changeChoices({ category })}
      />
      <SectionHeader title={t('brands.label')} />
      <BrandPicker
        brands={brandNames}
        value={choices.brands}
        onChange={(brands) => changeChoices({ brands })}
      />
      <SectionHeader title={t('interest.label')} />
      <InterestOptions
        layout="compactRow"
        value={choices.interest}
        onChange={(interest) => changeChoices({ interest })}
      />
      <SectionHeader title={t('choices.delivery')} />
      <RowGroup footnote={t('choices.deliveryNote')}>
        <DeliveryRows />
      </RowGroup>
      <Sheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title={t('choices.discardTitle')}
        subtitle={t('choices.discardMessage')}
      >
        <Button
          label={t('choices.keepEditing')}
          variant="secondary"
          onPress={() => setBlockedAction(null)}
        />
        <Button label={t('choices.discard')} variant="danger" onPress={discard} />
      </Sheet>
    </Screen>
  );
}
