import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { FadeInView } from '@/components/FadeInView';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { useOpenSheetCount } from '@/components/sheetState';
import { Text } from '@/components/Text';
import { useProduct } from '@/features/product/useProduct';
import { createStyles } from '@/theme/createStyles';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import { useConfirmOneTapAlert } from './EmailOfferSheet';
import { ProductThumbnail } from './ProductThumbnail';
import { useAlertActions, useAlertErrorMessage } from './useAlertActions';
import { clearShopVisit, type ShopVisit, useShopVisitStore } from './useOpenShop';
import { useSizeName } from './useSizeName';

/** Clears the tab bar with its raised tab, and a screen's bottom bar. */
const BOTTOM_OFFSET = 92;

function VisitCard({ visit: { productId, sizeKey, hasFailed } }: { visit: ShopVisit }) {
  const { t } = useTranslation(['alerts', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const product = useProduct(productId).data;
  const getSizeName = useSizeName();
  const getErrorMessage = useAlertErrorMessage();
  const confirmAlert = useConfirmOneTapAlert();
  const { saveAlert } = useAlertActions();
  const creation = useMutation({
    mutationFn: () => saveAlert({ productId, size: sizeKey, type: 'price_drop', threshold: 'any' }),
    onSuccess: (alert) => {
      clearShopVisit();
      void confirmAlert(alert);
    },
  });

  const title = t(hasFailed ? 'banner.failed' : 'banner.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const size = product?.sizes.find(({ key }) => key === sizeKey);
  const description = [
    size && getSizeName(size, product?.sizes),
    product && getProductName(product),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <FadeInView
      testID="shop-return-banner"
      style={[styles.card, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View style={styles.header}>
        {product && !hasFailed && <ProductThumbnail product={product} />}
        {hasFailed && <IconTile icon="alert-circle-outline" tone="warning" size={48} />}
        <View style={styles.texts}>
          <Text variant="subtitle">{title}</Text>
          {creation.error ? (
            <Text variant="captionStrong" color="error" aria-live="polite">
              {getErrorMessage(creation.error)}
            </Text>
          ) : (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {description}
            </Text>
          )}
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={t('common:close')}
          onPress={clearShopVisit}
        />
      </View>
      <Button
        variant="inverse"
        size="small"
        icon="notifications-outline"
        label={t(product?.category === 'clothing' ? 'banner.clothingAction' : 'banner.action')}
        isLoading={creation.isPending}
        onPress={creation.mutate}
      />
    </FadeInView>
  );
}

/** Stays until it is used or closed, or until the user opens a sheet or leaves the screen. */
export function ShopReturnBanner() {
  const navigation = useNavigation();
  const visit = useShopVisitStore((state) => state.visit);
  const isSheetOpen = useOpenSheetCount((count) => count > 0);

  useEffect(() => navigation.addListener('state', clearShopVisit), [navigation]);
  useEffect(() => {
    if (isSheetOpen) clearShopVisit();
  }, [isSheetOpen]);
  useEffect(() => clearShopVisit, []);

  if (!visit) return null;
  // Dark in every theme, so that it stands out from the cards under it.
  return (
    <ThemeProvider name="dark">
      <VisitCard visit={visit} />
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
