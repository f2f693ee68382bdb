import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { PressableScale } from '@/components/PressableScale';
import { ProductImage } from '@/components/ProductImage';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatSize } from '@/features/sizes/formatSize';
import { useBrandCaption } from '@/i18n/useBrandCaption';
import { useFormat } from '@/i18n/useFormat';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';
import { useIsNarrow } from '@/utils/useIsNarrow';

import { PriceChangeBadge } from './PriceChangeBadge';
import type { SavedItem } from './savedItemSchema';

const IMAGE_SIZE = { width: 68, height: 56 };
const REMOVE_ACTION_WIDTH = 68;

interface SavedItemRowProps {
  item: SavedItem;
  /** Shows the remove button, which a swipe otherwise reveals. */
  isEditing: boolean;
  onRemove: () => void;
}

function useSavedPriceText({ savedPriceCents, savedShopPrice, savedAt, currency }: SavedItem) {
  const { t } = useTranslation('saved');
  const { formatDate, formatMoney } = useFormat();
  const isApproximate = savedShopPrice?.currency !== currency;
  return savedPriceCents === null
    ? t('savedOn', { date: formatDate(savedAt) })
    : t('savedAt', { price: formatMoney(savedPriceCents, currency, { isApproximate }) });
}

function CurrentPrice({ item: { bestOffer, priceChangeCents, currency } }: { item: SavedItem }) {
  const { t } = useTranslation();
  const { formatOfferPrice } = useFormat();
  if (!bestOffer) return <Badge label={t('soldOut')} />;
  return (
    <>
      <Text variant="subtitle">{formatOfferPrice(bestOffer)}</Text>
      {priceChangeCents !== null && (
        <PriceChangeBadge changeCents={priceChangeCents} currency={currency} />
      )}
    </>
  );
}

export function SavedItemRow({ item, isEditing, onRemove }: SavedItemRowProps) {
  const { t } = useTranslation('saved');
  const styles = useStyles();
  const openProduct = useOpenProduct();
  const savedPriceText = useSavedPriceText(item);
  const sizeSystem = usePreferencesStore((preferences) => preferences.sizeSystem);
  const isNarrow = useIsNarrow();
  const { product, size } = item;
  const brand = useBrandCaption()(product);
  const name = getProductName(product);
  const removeButton = (
    <IconButton
      icon="trash-outline"
      variant="plain"
      iconColor="error"
      label={t('removeItem', { name })}
      onPress={onRemove}
    />
  );

  return (
    <Swipeable
      // A new key closes a swiped row when editing starts.
      key={String(isEditing)}
      enabled={!isEditing}
      overshootRight={false}
      childrenContainerStyle={styles.foreground}
      renderRightActions={() => (
        <View aria-hidden style={styles.swipeAction}>
          {removeButton}
        </View>
      )}
    >
      <PressableScale
        pressedScale={0.99}
        onPress={() => openProduct(product, size?.key)}
        style={styles.row}
        testID="saved-item"
      >
        <ProductImage url={product.imageUrl} category={product.category} style={IMAGE_SIZE} />
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {size ? `${brand} · ${formatSize(size, sizeSystem)}` : brand}
          </Text>
          <Text variant="bodyStrong" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {savedPriceText}
          </Text>
          {isNarrow && !isEditing && (
            <View style={styles.priceLine}>
              <CurrentPrice item={item} />
            </View>
          )}
        </View>
        {!isNarrow && !isEditing && (
          <View style={styles.priceColumn}>
            <CurrentPrice item={item} />
          </View>
        )}
      </PressableScale>
      {isEditing && <View style={styles.editAction}>{removeButton}</View>}
    </Swipeable>
  );
}

export function SavedItemRowSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton {...IMAGE_SIZE} radius={radius.image} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width="80%" />
        <Skeleton width="55%" height={10} />
      </View>
      <Skeleton width={56} height={18} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  foreground: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  skeletonTexts: { gap: spacing.sm },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  priceColumn: { alignItems: 'flex-end', gap: spacing.xxs },
  editAction: { marginRight: spacing.sm },
  swipeAction: {
    width: REMOVE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorSubtle,
  },
}));
