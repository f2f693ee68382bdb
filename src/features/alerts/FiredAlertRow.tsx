import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import type { FiredAlert } from './alertSchemas';
import { ProductThumbnail } from './ProductThumbnail';
import { getQuietPeriod } from './quietHours';
import { useSizeName } from './useSizeName';

export function FiredAlertRow({ firedAlert }: { firedAlert: FiredAlert }) {
  const { t } = useTranslation('alerts');
  const { formatMoney, formatTime, formatTimestamp } = useFormat();
  const { clock } = useServices();
  const openProduct = useOpenProduct();
  const getSizeName = useSizeName();
  const { product, type, sizeLabels, priceCents, oldPriceCents, currency } = firedAlert;

  const formatPrice = (cents: number | null) =>
    cents !== null && currency
      ? formatMoney(cents, currency, { isApproximate: firedAlert.isConverted })
      : null;
  const oldPrice = formatPrice(oldPriceCents);
  const offerText = [sizeLabels && getSizeName(sizeLabels), firedAlert.shopName]
    .filter(Boolean)
    .join(' · ');

  return (
    <PressableScale
      pressedScale={0.99}
      onPress={() => openProduct(product, firedAlert.size)}
      style={styles.row}
      testID="fired-alert"
    >
      <ProductThumbnail product={product} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {getProductName(product)}
          </Text>
          <Text variant="subtitle" color={oldPrice ? 'success' : 'text'}>
            {formatPrice(priceCents)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {offerText}
          </Text>
          {oldPrice && (
            <Text
              variant="caption"
              color="textSecondary"
              aria-label={t('fired.oldPrice', { price: oldPrice })}
              style={styles.oldPrice}
            >
              {oldPrice}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {`${t(`types.${type}`)} · ${formatTimestamp(firedAlert.firedAt)}`}
        </Text>
        {firedAlert.isHeld && (
          <Badge
            icon="moon-outline"
            label={t('fired.held', { time: formatTime(getQuietPeriod(clock.now()).end) })}
            style={styles.badge}
          />
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  fill: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xxs },
  oldPrice: { textDecorationLine: 'line-through' },
});
