import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme/tokens';

import { formatFraction, formatSizePreference } from './formatSize';
import { GenderToggle } from './GenderToggle';
import { CLOTHING_SIZES, SHOE_SIZES } from './preferenceOptions';
import { SizePicker } from './SizePicker';
import { SizeSystemToggle } from './SizeSystemToggle';
import { type SizePreference, useSizePreference } from './useSizePreference';

type Scale = Pick<SizePreference, 'sizeSystem' | 'sizeGender'>;

/** Edits the stored size preference. Every choice is saved at once. */
export function SizePreferenceForm() {
  const isClothingFirst = usePreferencesStore(({ category }) => category === 'clothing');
  return (
    <View style={styles.form}>
      {isClothingFirst && <ClothingSizeField />}
      <ShoeSizeField />
      {!isClothingFirst && <ClothingSizeField />}
    </View>
  );
}

function useOptions(values: string[], storedValue: string | null, prefix: string) {
  const { t } = useTranslation('sizes');
  const isListed = storedValue === null || values.includes(storedValue);
  return [
    { key: null, label: t('any'), accessibilityLabel: t('anySize') },
    ...(isListed ? values : [...values, storedValue]).map((value) => ({
      key: value,
      label: formatFraction(value),
      accessibilityLabel: `${prefix}${formatFraction(value)}`,
    })),
  ];
}

function ShoeSizeField() {
  const { t } = useTranslation('sizes');
  const preference = useSizePreference();
  // A number means another shoe in another scale, so the stored size stays until one is picked.
  const [browsedScale, setBrowsedScale] = useState<Scale | null>(null);
  const { sizeSystem, sizeGender } = browsedScale ?? preference;
  const isStoredScale =
    sizeSystem === preference.sizeSystem && sizeGender === preference.sizeGender;
  const options = useOptions(
    SHOE_SIZES[sizeGender][sizeSystem],
    isStoredScale ? preference.size : null,
    `${sizeSystem} `,
  );
  const storedSize = formatSizePreference(preference);

  const saveSize = (scale: Scale, size: string | null) => {
    updatePreferences({ ...scale, size });
    setBrowsedScale(null);
  };
  const changeScale = (changes: Partial<Scale>) => {
    const scale = { sizeSystem, sizeGender, ...changes };
    const { size } = preference;
    const isSizeStillValid =
      size === null ||
      (scale.sizeSystem === preference.sizeSystem &&
        SHOE_SIZES[scale.sizeGender][scale.sizeSystem].includes(size));
    if (isSizeStillValid) saveSize(scale, size);
    else setBrowsedScale(scale);
  };

  return (
    <View style={styles.field}>
      <SectionHeader
        title={t('form.shoes')}
        trailing={
          <SizeSystemToggle
            value={sizeSystem}
            onChange={(value) => changeScale({ sizeSystem: value })}
          />
        }
      />
      <GenderToggle value={sizeGender} onChange={(value) => changeScale({ sizeGender: value })} />
      <SizePicker
        label={t('form.shoeSize')}
        options={options}
        value={isStoredScale ? preference.size : undefined}
        onChange={(size) => saveSize({ sizeSystem, sizeGender }, size)}
      />
      <Text variant="caption" color="textSecondary" aria-live="polite">
        {storedSize
          ? t(isStoredScale ? 'form.converted' : 'form.unchanged', {
              size: t(`genderedSize.${preference.sizeGender}`, { size: storedSize }),
            })
          : t('form.hint')}
      </Text>
    </View>
  );
}

function ClothingSizeField() {
  const { t } = useTranslation('sizes');
  const { clothingSize } = useSizePreference();
  const options = useOptions(CLOTHING_SIZES, clothingSize, '');
  return (
    <View style={styles.field}>
      <SectionHeader title={t('form.clothing')} />
      <SizePicker
        label={t('form.clothingSize')}
        options={options}
        value={clothingSize}
        onChange={(value) => updatePreferences({ clothingSize: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
  field: { gap: spacing.md },
});
