import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { HorizontalScroll } from '@/components/HorizontalScroll';
import { formatSizePreference } from '@/features/sizes/formatSize';
import { useSizePreference } from '@/features/sizes/useSizePreference';

import type { SearchFilters } from './useProductSearch';

const CATEGORIES = [undefined, 'sneakers', 'clothing'] as const;

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation(['search', 'common']);
  const preference = useSizePreference();
  const sizeLabel = formatSizePreference(preference, filters.category);

  return (
    <HorizontalScroll>
      {CATEGORIES.map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={t(`common:category.${category ?? 'all'}`)}
          isSelected={category === filters.category}
          onPress={() => onChange({ ...filters, category })}
        />
      ))}
      {(sizeLabel !== null || filters.mySizeOnly) && (
        <Chip
          role="checkbox"
          label={sizeLabel ?? t('inStock')}
          accessibilityLabel={sizeLabel ? t('inStockInSize', { size: sizeLabel }) : undefined}
          isSelected={filters.mySizeOnly}
          onPress={() => onChange({ ...filters, mySizeOnly: !filters.mySizeOnly })}
        />
      )}
    </HorizontalScroll>
  );
}
