import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { NotifySheet } from '@/features/alerts/NotifySheet';
import { useFormat } from '@/i18n/useFormat';
import { dimensions, radius, spacing } from '@/theme/tokens';
import { useIsNarrow } from '@/utils/useIsNarrow';

import type { Listing } from './listings';
import type { Selection } from './selection';
import { useIsWide } from './useIsWide';

interface ProductActionsProps {
  selection: Selection;
  onBuy: (listing: Listing) => void;
}

/** Buy is the main action. With nothing to buy, Notify me takes its place. */
export function ProductActions({ selection, onBuy }: ProductActionsProps) {
  const { t } = useTranslation('product');
  const { formatOfferPrice } = useFormat();
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  const [isNotifySheetOpen, setIsNotifySheetOpen] = useState(false);
  const { product, sizeKey, bestListing } = selection;
  const openNotifySheet = () => setIsNotifySheetOpen(true);

  return (
    <BottomBar style={styles.bar}>
      {bestListing && isNarrow ? (
        <IconButton
          icon="notifications-outline"
          variant="filled"
          size={dimensions.button}
          label={t('notify')}
          onPress={openNotifySheet}
          style={styles.iconButton}
        />
      ) : (
        <Button
          icon="notifications-outline"
          variant={bestListing ? 'secondary' : 'primary'}
          label={t('notify')}
          onPress={openNotifySheet}
          style={!bestListing && styles.mainAction}
        />
      )}
      {bestListing && (
        <Button
          trailingIcon={isWide ? 'open-outline' : undefined}
          label={t('buyFor', { price: formatOfferPrice(bestListing) })}
          onPress={() => onBuy(bestListing)}
          style={styles.mainAction}
        />
      )}
      <NotifySheet
        product={product}
        sizeKey={sizeKey}
        isOpen={isNotifySheetOpen}
        onClose={() => setIsNotifySheetOpen(false)}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  iconButton: { borderRadius: radius.button },
  mainAction: { flex: 1, paddingHorizontal: spacing.sm },
});
