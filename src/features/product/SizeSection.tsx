import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { explainSize } from '@/features/sizes/explainSize';
import { formatSizePreference, type SizeSystem } from '@/features/sizes/formatSize';
import { ProductSizePicker } from '@/features/sizes/ProductSizePicker';
import { SizeSystemToggle } from '@/features/sizes/SizeSystemToggle';
import { useSizePreference } from '@/features/sizes/useSizePreference';
import { createStyles } from '@/theme/createStyles';
import { dimensions, radius, spacing } from '@/theme/tokens';

import type { Selection } from './selection';

interface SizeSectionProps {
  selection: Selection;
  onSizeChange: (sizeKey: string | null) => void;
  onSystemChange: (system: SizeSystem) => void;
  onEditPreference: () => void;
}

export function SizeSection({
  selection,
  onSizeChange,
  onSystemChange,
  onEditPreference,
}: SizeSectionProps) {
  const { t } = useTranslation('sizes');
  const styles = useStyles();
  const navigation = useNavigation();
  const preference = useSizePreference();
  const { product, sizeKey, system } = selection;
  const { gender, preferredSizeKeys, sizeChartId } = product;
  const isClothing = product.category === 'clothing';
  const chartId = isClothing ? `${sizeChartId}:${gender}` : sizeChartId;
  const ownSize = formatSizePreference(preference, product.category);
  const isResolved = preferredSizeKeys !== null;
  // An offline copy that was saved for another preference has no size resolved for this one.
  const explanation =
    ownSize !== null && !isResolved
      ? t('explanation.ownSize', { size: ownSize })
      : explainSize(t, preference, {
          brand: product.brand,
          gender,
          isClothing,
          isGeneric: sizeChartId.startsWith('generic:'),
          matches: product.sizes.filter((size) => preferredSizeKeys?.includes(size.key)),
        });
  const title =
    isClothing || gender === 'men' ? t('size') : `${t('size')} · ${t(`gender.${gender}`)}`;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        trailing={
          product.sizes.some((size) => size.label === null) && (
            <SizeSystemToggle value={system} onChange={onSystemChange} />
          )
        }
      />
      <ProductSizePicker
        layout="row"
        product={product}
        system={system}
        value={sizeKey}
        onChange={onSizeChange}
      />
      <View style={styles.footer}>
        <PressableScale pressedScale={0.99} onPress={onEditPreference} style={styles.explanation}>
          {Boolean(preferredSizeKeys?.length) && <View style={styles.marker} />}
          <Text variant="caption" color="textSecondary" style={styles.explanationText}>
            {`${explanation} `}
            <Text variant="captionStrong" style={styles.editLabel}>
              {t(ownSize === null ? 'setSize' : 'changeSize')}
            </Text>
          </Text>
        </PressableScale>
        <PressableScale
          onPress={() => navigation.navigate('SizeCharts', { chartId })}
          style={styles.chartLink}
        >
          <Text variant="captionStrong" color="accent" align="right">
            {t('charts.title')}
          </Text>
        </PressableScale>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm, marginBottom: -spacing.md },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: dimensions.touchTarget,
    marginTop: -spacing.xs,
  },
  explanation: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  explanationText: { flex: 1 },
  editLabel: { textDecorationLine: 'underline' },
  marker: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  chartLink: { maxWidth: '32%', justifyContent: 'center' },
}));
