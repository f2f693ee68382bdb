import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme/tokens';

import type { Listing } from './listings';
import type { Selection } from './selection';
import { ShopRow } from './ShopRow';

const COLLAPSED_ROW_COUNT = 5;

interface ShopsSectionProps {
  selection: Selection;
  onBuy: (listing: Listing) => void;
  onChangeCountry: () => void;
}

export function ShopsSection({ selection, onBuy, onChangeCountry }: ShopsSectionProps) {
  const { t } = useTranslation(['product', 'common']);
  const { formatCountry, formatRelativeTime } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { product, listings, sizeLabel } = selection;
  const [firstListing] = listings;
  const country = formatCountry(product.country);
  // One hidden row would take as much room as the button that shows it.
  const isCollapsible = listings.length > COLLAPSED_ROW_COUNT + 1;
  const visibleListings =
    isCollapsible && !isExpanded ? listings.slice(0, COLLAPSED_ROW_COUNT) : listings;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={firstListing ? t('common:shopCount', { count: listings.length }) : t('shops.title')}
        trailing={
          <Chip
            icon="location-outline"
            trailingIcon="chevron-down"
            label={country}
            accessibilityLabel={t('shops.country', { country })}
            onPress={onChangeCountry}
          />
        }
      />
      {firstListing ? (
        <RowGroup footnote={t('shops.order', { time: formatRelativeTime(firstListing.updatedAt) })}>
          {visibleListings.map((listing) => (
            <ShopRow key={listing.id} listing={listing} selection={selection} onBuy={onBuy} />
          ))}
          {isCollapsible && (
            <Button
              variant="text"
              size="small"
              label={
                isExpanded ? t('shops.showFewer') : t('shops.showAll', { total: listings.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </RowGroup>
      ) : (
        <Text color="textSecondary">{t('shops.none', { size: sizeLabel ?? '', country })}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
