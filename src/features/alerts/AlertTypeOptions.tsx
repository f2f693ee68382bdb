import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { RadioRow } from '@/components/RadioRow';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useFormat } from '@/i18n/useFormat';
import type { Schemas } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { alertIcons } from './alertIcons';
import type { Threshold } from './alertSchemas';
import type { NotifyFormState } from './useNotifyForm';

const THRESHOLDS = ['any', 'pct5', 'pct10', 'pct20', 'low90'] as const satisfies Threshold[];

interface AlertTypeOptionsProps {
  product: Schemas['ProductSummary'];
  form: NotifyFormState;
  options: Schemas['AlertOptions'];
}

function ThresholdList({ form, options: { bestOffer, thresholds } }: AlertTypeOptionsProps) {
  const { t } = useTranslation('alerts');
  const { formatOfferPrice } = useFormat();

  function describePrice(threshold: Threshold): string | undefined {
    const priceCents = thresholds.find((item) => item.threshold === threshold)?.maxPriceCents;
    if (!bestOffer || priceCents === undefined) return undefined;
    return threshold === 'any'
      ? t('price.below', { price: formatOfferPrice(bestOffer) })
      : t('price.orLess', { price: formatOfferPrice({ ...bestOffer, priceCents }) });
  }

  return (
    <View role="radiogroup" aria-label={t('sheet.threshold')}>
      {THRESHOLDS.map((threshold) => (
        <RadioRow
          key={threshold}
          label={t(`thresholds.${threshold}`)}
          detail={describePrice(threshold)}
          isSelected={threshold === form.threshold}
          onPress={() => form.setValue('threshold', threshold)}
        />
      ))}
    </View>
  );
}

/** The thresholds of a price alert, or what an alert of another type will do. */
export function AlertTypeOptions(props: AlertTypeOptionsProps) {
  const { t } = useTranslation('alerts');
  const { formatDate } = useFormat();
  const { product, form } = props;
  if (form.type === 'price_drop') return <ThresholdList {...props} />;

  const stock = form.isSoldOut ? 'soldOut' : 'inStock';
  const texts =
    form.type === 'release' && product.releaseDate
      ? {
          title: t('sheet.release.title', { date: formatDate(product.releaseDate, 'longWeekday') }),
          message: t('sheet.release.message'),
        }
      : { title: t(`sheet.${stock}.title`), message: t(`sheet.${stock}.message`) };
  // Beside the thresholds it takes their height, so that a change of type does not move the sheet.
  const style = form.types.includes('price_drop') && styles.fullHeight;
  return <EmptyState isCompact icon={alertIcons[form.type]} {...texts} style={style} />;
}

export function OptionsSkeleton() {
  return (
    <SkeletonGroup>
      {THRESHOLDS.map((threshold) => (
        <View key={threshold} style={styles.skeletonRow}>
          <Skeleton width={22} height={22} radius={11} />
          <Skeleton width="32%" />
          <Skeleton width="28%" style={styles.skeletonPrice} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const ROW_HEIGHT = 48;

const styles = StyleSheet.create({
  fullHeight: { minHeight: ROW_HEIGHT * THRESHOLDS.length, justifyContent: 'center' },
  skeletonRow: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
  },
  skeletonPrice: { marginLeft: 'auto' },
});
