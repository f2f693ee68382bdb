import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { failureIcons } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { PressableScale } from '@/components/PressableScale';
import { ProductImage } from '@/components/ProductImage';
import { ProductTileSkeleton } from '@/components/ProductTile';
import { SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ProductQuery } from '@/features/product/useProduct';
import { useBrandCaption } from '@/i18n/useBrandCaption';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import { getFailureKind } from '@/services/api/ApiError';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

const MIN_SLOT_HEIGHT = 216;

interface ProductSlotProps {
  /** Undefined for an empty slot. */
  query: ProductQuery | undefined;
  onChoose: () => void;
  onRemove: () => void;
}

function EmptySlot({ onChoose }: Pick<ProductSlotProps, 'onChoose'>) {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={t('slot.add')}
      onPress={onChoose}
      style={[styles.slot, styles.message, styles.emptySlot]}
    >
      <IconTile icon="add" size={52} />
      <Text variant="bodyStrong" align="center">
        {t('slot.add')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('slot.addHint')}
      </Text>
    </PressableScale>
  );
}

function FailedSlot({ query, onChoose }: { query: ProductQuery; onChoose: () => void }) {
  const { t } = useTranslation(['compare', 'common']);
  const styles = useStyles();
  const kind = getFailureKind(query.error);
  return (
    <Card padding={spacing.sm} style={styles.slot}>
      <View style={styles.message}>
        <IconTile icon={query.isNotFound ? 'help-outline' : failureIcons[kind]} tone="warning" />
        <Text variant="bodyStrong" align="center">
          {query.isNotFound ? t('slot.notFound') : t(`common:failure.${kind}.title`)}
        </Text>
      </View>
      {!query.isNotFound && (
        <Button size="small" variant="inverse" label={t('common:retry')} onPress={query.refetch} />
      )}
      <Button size="small" variant="secondary" label={t('slot.replace')} onPress={onChoose} />
    </Card>
  );
}

/** The head of one column: its product, or the reason why there is none. */
export function ProductSlot({ query, onChoose, onRemove }: ProductSlotProps) {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const openProduct = useOpenProduct();
  const getBrandCaption = useBrandCaption();

  if (!query) return <EmptySlot onChoose={onChoose} />;
  const product = query.data;
  if (!product && query.error) return <FailedSlot query={query} onChoose={onChoose} />;
  if (!product) {
    return (
      <SkeletonGroup style={styles.slot}>
        <ProductTileSkeleton style={styles.slot} />
      </SkeletonGroup>
    );
  }

  const name = getProductName(product);
  return (
    <Card padding={spacing.sm} style={styles.slot}>
      <PressableScale onPress={() => openProduct(product)} style={styles.product}>
        <ProductImage url={product.imageUrl} category={product.category} style={styles.image} />
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {getBrandCaption(product)}
          </Text>
          <Text variant="bodyStrong" numberOfLines={3}>
            {name}
          </Text>
        </View>
      </PressableScale>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="secondary"
          label={t('slot.replace')}
          accessibilityLabel={t('slot.replaceProduct', { name })}
          onPress={onChoose}
          style={styles.replaceButton}
        />
        <IconButton
          icon="close"
          variant="plain"
          label={t('slot.removeProduct', { name })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { flexGrow: 1, minHeight: MIN_SLOT_HEIGHT, gap: spacing.sm },
  emptySlot: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  product: { flexGrow: 1, gap: spacing.sm },
  image: { aspectRatio: 1.3 },
  texts: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  replaceButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
