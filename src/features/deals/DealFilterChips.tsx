import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';

import type { DealFilters } from './useDeals';

const CATEGORIES = [null, 'sneakers', 'clothing'] as const;

interface DealFilterChipsProps {
  filters: DealFilters;
  onChange: (changes: Partial<DealFilters>) => void;
}

export function DealFilterChips({ filters, onChange }: DealFilterChipsProps) {
  const { t } = useTranslation(['deals', 'common']);
  return (
    <View style={styles.chips}>
      <View role="radiogroup" aria-label={t('filters.category')} style={styles.categories}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={t(`common:category.${category ?? 'all'}`)}
            isSelected={filters.category === category}
            onPress={() => onChange({ category })}
          />
        ))}
      </View>
      <Chip
        role="checkbox"
        label={t('filters.mySize')}
        accessibilityLabel={t('filters.mySizeOnly')}
        isSelected={filters.isMySizeOnly}
        onPress={() => onChange({ isMySizeOnly: !filters.isMySizeOnly })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  categories: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
});
