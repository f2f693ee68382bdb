import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { HorizontalScroll } from '@/components/HorizontalScroll';
import { spacing } from '@/theme/tokens';

import type { DealFilters } from './useDeals';

const CATEGORIES = [null, 'sneakers', 'clothing'] as const;

interface DealFilterChipsProps {
  filters: DealFilters;
  onChange: (changes: Partial<DealFilters>) => void;
}

export function DealFilterChips({ filters, onChange }: DealFilterChipsProps) {
  const { t } = useTranslation(['deals', 'common']);
  return (
    <HorizontalScroll>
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
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', gap: spacing.sm },
});
