import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { explainSize } from '@/features/sizes/explainSize';
import { formatSizePreference, type SizeSystem } from '@/features/sizes/formatSize';
import { ProductSizePicker } from '@/features/sizes/ProductSizePicker';
import { SizeSystemToggle } from '@/features/sizes/SizeSystemToggle';
import { useSizePreference } from '@/features/sizes/useSizePreference';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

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
  const hasPreference = formatSizePreference(preference, product.category) !== null;
  // An offline copy that was saved for another preference has no size resolved for this one.
  const isExplained = !hasPreference || preferredSizeKeys !== null;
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
      <View>
        {isExplained && (
          <View style={styles.explanation}>
            {hasPreference && <View style={styles.marker} />}
            <Text variant="caption" color="textSecondary" style={styles.explanationText}>
              {explainSize(t, preference, {
                brand: product.brand,
                gender,
                isClothing,
                isGeneric: sizeChartId.startsWith('generic:'),
                matches: product.sizes.filter((size) => preferredSizeKeys?.includes(size.key)),
              })}
            </Text>
          </View>
        )}
        <View style={styles.links}>
          <Button
            variant="text"
            size="small"
            label={t(hasPreference ? 'changeSize' : 'setSize')}
            onPress={onEditPreference}
            style={styles.link}
          />
          <Button
            variant="text"
            size="small"
            label={t('charts.title')}
            onPress={() =>
              navigation.navigate('SizeCharts', {
                chartId: isClothing ? `${sizeChartId}:${gender}` : sizeChartId,
              })
            }
            style={styles.link}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm, marginBottom: -spacing.md },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xs },
  explanationText: { flex: 1 },
  marker: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    marginTop: -spacing.xs,
  },
  link: { paddingHorizontal: 0 },
}));
