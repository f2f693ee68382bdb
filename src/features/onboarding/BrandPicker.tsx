import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { MIN_BRAND_COUNT } from '@/features/preferences/forYouChoices';
import { radius, spacing } from '@/theme/tokens';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { ChoiceCard, SelectionMark } from './ChoiceCard';
import { includesBrand } from './useBrandNames';

const INITIAL_BRAND_COUNT = 20;
/** Above it, a name no longer fits half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

interface BrandPickerProps {
  brands: string[];
  value: string[];
  onChange: (brands: string[]) => void;
}

export function BrandPicker({ brands, value, onChange }: BrandPickerProps) {
  const { t } = useTranslation('onboarding');
  const { fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  // A followed brand that `brands` lacks stays listed after it is deselected, so it can be restored.
  const [initialValue] = useState(value);

  const unlistedBrands = [...new Set([...initialValue, ...value])].filter(
    (brand) => !includesBrand(brands, brand),
  );
  const searchText = normalizeSearchText(query);
  const matches = [...brands, ...unlistedBrands].filter((brand) =>
    normalizeSearchText(brand).includes(searchText),
  );
  const visibleBrands = matches.filter(
    (brand, index) =>
      isExpanded ||
      index < INITIAL_BRAND_COUNT ||
      includesBrand([...initialValue, ...value], brand),
  );
  const toggleBrand = (brand: string) =>
    onChange(
      includesBrand(value, brand)
        ? value.filter((other) => !includesBrand([brand], other))
        : [...value, brand],
    );

  return (
    <View style={styles.picker}>
      <SearchField placeholder={t('brands.search')} value={query} onChangeText={setQuery} />
      <View style={styles.grid}>
        {visibleBrands.map((brand) => (
          <View
            key={brand}
            style={[styles.cell, { width: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%' }]}
          >
            <ChoiceCard
              role="checkbox"
              isSelected={includesBrand(value, brand)}
              onPress={() => toggleBrand(brand)}
              style={styles.tile}
            >
              <Text variant="subtitle" style={styles.name}>
                {brand}
              </Text>
              <SelectionMark isSelected={includesBrand(value, brand)} />
            </ChoiceCard>
          </View>
        ))}
      </View>
      {visibleBrands.length < matches.length && (
        <Button
          label={t('brands.showAll', { total: matches.length })}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {matches.length === 0 && (
        <EmptyState
          isCompact
          icon="search-outline"
          title={t('brands.noMatch')}
          message={t('brands.noMatchHint')}
        />
      )}
    </View>
  );
}

/** Says how many brands are still needed, which explains a disabled Next or Save. */
export function BrandCountHint({ count }: { count: number }) {
  const { t } = useTranslation('onboarding');
  const missingCount = MIN_BRAND_COUNT - count;
  return (
    <Text variant="label" color="textSecondary" align="center" aria-live="polite">
      {missingCount > 0
        ? t('brands.missing', { count: missingCount })
        : t('brands.selected', { total: count })}
    </Text>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  name: { flex: 1 },
});
