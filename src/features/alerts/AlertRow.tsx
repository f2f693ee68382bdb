import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { PressableScale } from '@/components/PressableScale';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import { alertIcons } from './alertIcons';
import type { Alert } from './alertSchemas';
import { useAlertActions } from './useAlertActions';
import { useSizeName } from './useSizeName';

function useAlertDescription(alert: Alert): string {
  const { t } = useTranslation('alerts');
  const { formatDate, formatMoney } = useFormat();
  const sizeName = useSizeName()(alert.sizeLabels);
  const { maxPriceCents, currency, isConverted, product } = alert;

  function describeCondition(): string {
    if (alert.type === 'restock') return t('row.restock');
    if (alert.threshold === 'low90') return t('row.low90');
    if (maxPriceCents === null) return t('row.noBaseline');
    const formatPrice = (cents: number) =>
      formatMoney(cents, currency, { isApproximate: isConverted });
    return alert.threshold === 'any' || alert.baseline?.isRearmed
      ? t('price.below', { price: formatPrice(maxPriceCents + 1) })
      : t('price.orLess', { price: formatPrice(maxPriceCents) });
  }

  function describeRelease(): string {
    if (!product.releaseDate) return t('row.noReleaseDate');
    const date = formatDate(product.releaseDate, 'weekday');
    return t(alert.state === 'triggered' ? 'row.released' : 'row.release', { date });
  }

  const text =
    alert.type === 'release' ? describeRelease() : `${sizeName} · ${describeCondition()}`;
  return alert.channel === 'email' ? `${text} · ${t('row.byEmail')}` : text;
}

export function AlertRow({ alert, onEdit }: { alert: Alert; onEdit: () => void }) {
  const { t } = useTranslation('alerts');
  const description = useAlertDescription(alert);
  const { setAlertEnabled, showFailure } = useAlertActions();
  const toggle = useMutation({
    mutationFn: (isEnabled: boolean) => setAlertEnabled(alert, isEnabled),
    // Quick taps reach the server in their order.
    scope: { id: alert.id },
    onError: (error, isEnabled): void => showFailure(error, () => toggle.mutate(isEnabled)),
  });
  const isEnabled = toggle.isPending ? toggle.variables : alert.state !== 'paused';
  const name = getProductName(alert.product);

  return (
    <View style={styles.row} testID="alert">
      <PressableScale
        pressedScale={0.99}
        aria-label={t('row.edit', { name, description })}
        onPress={onEdit}
        style={styles.summary}
      >
        <IconTile icon={alertIcons[alert.type]} tone={isEnabled ? 'accent' : 'neutral'} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={isEnabled ? 'text' : 'textSecondary'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </PressableScale>
      <Toggle label={`${name}, ${description}`} value={isEnabled} onChange={toggle.mutate} />
    </View>
  );
}

export function AlertRowSkeleton() {
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Skeleton width={36} height={36} radius={12} />
        <View style={[styles.texts, styles.skeletonTexts]}>
          <Skeleton width="70%" />
          <Skeleton width="50%" height={10} />
        </View>
      </View>
      <Skeleton width={46} height={28} radius={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  skeletonTexts: { gap: spacing.sm },
});
