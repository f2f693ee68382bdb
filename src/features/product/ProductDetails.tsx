import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountrySheet } from '@/components/CountrySheet';
import { Text } from '@/components/Text';
import type { SizeSystem } from '@/features/sizes/formatSize';
import type { Schemas } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { BestPriceCard } from './BestPriceCard';
import { ColourwayRow } from './ColourwayRow';
import type { Listing } from './listings';
import { PriceHistorySection } from './PriceHistorySection';
import { ReleaseNotice } from './ReleaseNotice';
import type { Selection } from './selection';
import { ShopsSection } from './ShopsSection';
import { SizeSection } from './SizeSection';
import { UnavailableCard } from './UnavailableCard';

interface ProductDetailsProps {
  selection: Selection;
  isUpdating: boolean;
  onSizeChange: (sizeKey: string | null) => void;
  onSystemChange: (system: SizeSystem) => void;
  onColourwayChange: (colourway: Schemas['Colourway']) => void;
  onEditPreference: () => void;
  onBuy: (listing: Listing) => void;
}

/** The page from the best price down. */
export function ProductDetails({
  selection,
  isUpdating,
  onSizeChange,
  onSystemChange,
  onColourwayChange,
  onEditPreference,
  onBuy,
}: ProductDetailsProps) {
  const { t } = useTranslation('product');
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  const { product, bestListing } = selection;
  const openCountrySheet = () => setIsCountrySheetOpen(true);

  return (
    <>
      {bestListing ? (
        <BestPriceCard selection={selection} listing={bestListing} isUpdating={isUpdating} />
      ) : (
        <UnavailableCard
          selection={selection}
          onSizeChange={onSizeChange}
          onChangeCountry={openCountrySheet}
        />
      )}
      <ReleaseNotice product={product} />
      <ColourwayRow selection={selection} onChange={onColourwayChange} />
      {product.sizes.length > 0 && (
        <SizeSection
          selection={selection}
          onSizeChange={onSizeChange}
          onSystemChange={onSystemChange}
          onEditPreference={onEditPreference}
        />
      )}
      <View style={styles.sections}>
        {product.offers.length > 0 && (
          <ShopsSection selection={selection} onBuy={onBuy} onChangeCountry={openCountrySheet} />
        )}
        <PriceHistorySection selection={selection} />
        <Text variant="caption" color="textSecondary">
          {t('disclosure')}
        </Text>
      </View>
      <CountrySheet isOpen={isCountrySheetOpen} onClose={() => setIsCountrySheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.gutter } });
