import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { formatSize } from '@/features/sizes/formatSize';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme/tokens';

import { findBestListing, findNeighboringSizes, isSizeListed } from './listings';
import type { Selection } from './selection';

interface UnavailableCardProps {
  selection: Selection;
  onSizeChange: (sizeKey: string) => void;
  onChangeCountry: () => void;
}

/** Replaces the best price when nothing can be bought, and offers the closest alternative. */
export function UnavailableCard({
  selection,
  onSizeChange,
  onChangeCountry,
}: UnavailableCardProps) {
  const { t } = useTranslation('product');
  const { formatCountry, formatOfferPrice } = useFormat();
  const { product, sizeKey, sizeLabel, system } = selection;
  const neighbors = sizeKey === null ? [] : findNeighboringSizes(product, sizeKey);

  const getReason = () => {
    if (product.offers.length === 0) return 'country';
    if (neighbors.length === 0) return 'product';
    return isSizeListed(product, sizeKey) ? 'size' : 'unlistedSize';
  };
  const reason = getReason();

  return (
    <Card testID="unavailable" style={styles.card}>
      <View style={styles.summary}>
        <IconTile
          icon={reason === 'country' ? 'earth-outline' : 'file-tray-outline'}
          tone="warning"
          size={44}
        />
        <View aria-live="polite" style={styles.texts}>
          <Text variant="subtitle">
            {t(`unavailable.${reason}.title`, {
              size: sizeLabel ?? '',
              country: formatCountry(product.country),
            })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`unavailable.${reason}.message`)}
          </Text>
        </View>
      </View>
      {reason === 'country' && (
        <Button
          variant="secondary"
          size="small"
          label={t('shops.changeCountry')}
          onPress={onChangeCountry}
        />
      )}
      {neighbors.length > 0 && (
        <View style={styles.neighbors}>
          {neighbors.map((size) => {
            const listing = findBestListing(product, size.key);
            return (
              <Button
                key={size.key}
                variant="secondary"
                size="small"
                label={`${formatSize(size, system, product.sizes)} · ${listing && formatOfferPrice(listing)}`}
                onPress={() => onSizeChange(size.key)}
                style={styles.neighbor}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  neighbors: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  neighbor: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
