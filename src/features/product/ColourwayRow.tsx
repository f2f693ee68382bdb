import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { ProductImage } from '@/components/ProductImage';
import { Text } from '@/components/Text';
import { SelectionRow } from '@/features/sizes/SelectionRow';
import { useFormat } from '@/i18n/useFormat';
import type { Schemas } from '@/services/api/types';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import type { Selection } from './selection';
import { usePricedColourways } from './usePricedColourways';

const CHIP_WIDTH = 80;

interface ColourwayRowProps {
  selection: Selection;
  onChange: (colourway: Schemas['Colourway']) => void;
}

export function ColourwayRow({ selection, onChange }: ColourwayRowProps) {
  const { t } = useTranslation(['product', 'common']);
  const { formatMoney, formatOfferPrice } = useFormat();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const { product, sizeKey, bestListing } = selection;
  const pricedColourways = usePricedColourways(product, sizeKey);
  if (product.colourways.length < 2) return null;

  const unavailableText = t(product.offers.length > 0 ? 'common:soldOut' : 'common:noOffers');
  const getPriceText = (id: string) => {
    if (id === product.id) return bestListing ? formatOfferPrice(bestListing) : unavailableText;
    const priced = pricedColourways?.find((colourway) => colourway.id === id);
    if (!priced) return null;
    if (priced.priceCents === null) return unavailableText;
    return formatMoney(priced.priceCents, product.currency, { isApproximate: priced.isConverted });
  };

  const renderColourway = (colourway: Schemas['Colourway']) => {
    const isSelected = colourway.id === product.id;
    const priceText = getPriceText(colourway.id);
    return (
      <PressableScale
        role="radio"
        aria-checked={isSelected}
        aria-label={[colourway.colourway, priceText].filter(Boolean).join(', ')}
        onPress={() => isSelected || onChange(colourway)}
        style={styles.chip}
      >
        <View style={[styles.frame, isSelected && styles.selectedFrame]}>
          <ProductImage url={colourway.imageUrl} category={product.category} style={styles.image} />
        </View>
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'text' : 'textSecondary'}
          align="center"
          numberOfLines={1}
        >
          {priceText ?? colourway.colourway}
        </Text>
      </PressableScale>
    );
  };

  return (
    <SelectionRow
      label={t('colourways')}
      items={product.colourways}
      getKey={(colourway) => colourway.id}
      selectedKey={product.id}
      renderItem={renderColourway}
      itemStyle={{ width: CHIP_WIDTH * Math.max(fontScale, 1) }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: { gap: spacing.xxs },
  frame: { padding: 2, borderRadius: radius.image + 4, borderWidth: 2, borderColor: 'transparent' },
  selectedFrame: { borderColor: colors.text },
  image: { height: 48 },
}));
