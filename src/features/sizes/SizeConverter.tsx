import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { BrandRow } from './BrandRow';
import { buildSizeOption } from './buildSizeOption';
import { findChart, getBrandSlug } from './chartSelection';
import { ConversionResult } from './ConversionResult';
import { SizePicker } from './SizePicker';
import { SizeSystemToggle } from './SizeSystemToggle';
import type { SizeChart } from './useSizeCharts';
import { useSizePreference } from './useSizePreference';

interface SizeConverterProps {
  shoeCharts: readonly SizeChart[];
  sourceChart: SizeChart;
  preferredKey: string | undefined;
}

/** Answers "I wear 42 in Nike: what is that in Puma?" for the chart that the screen has selected. */
export function SizeConverter({ shoeCharts, sourceChart, preferredKey }: SizeConverterProps) {
  const { t } = useTranslation('sizes');
  const [system, setSystem] = useState(useSizePreference().sizeSystem);
  const [pickedKey, setPickedKey] = useState<string | null>(null);
  const [targetSlug, setTargetSlug] = useState('');

  const { rows, gender } = sourceChart;
  const sizeKey = rows.find(({ key }) => key === pickedKey)?.key ?? preferredKey;
  const targetCharts = shoeCharts.filter(
    (chart) => chart.gender === gender && getBrandSlug(chart.id) !== getBrandSlug(sourceChart.id),
  );
  const targetChart = findChart(targetCharts, targetSlug, gender) ?? sourceChart;

  return (
    <>
      <View style={styles.field}>
        <SectionHeader
          title={t('converter.sourceSize')}
          trailing={<SizeSystemToggle value={system} onChange={setSystem} />}
        />
        <SizePicker
          layout="row"
          label={t('converter.sourceSize')}
          options={rows.map((size) => buildSizeOption(size, system, rows))}
          value={sizeKey}
          onChange={setPickedKey}
        />
      </View>
      <View style={styles.field}>
        <SectionHeader title={t('converter.targetBrand')} />
        <BrandRow
          label={t('converter.targetBrand')}
          charts={targetCharts}
          selectedChart={targetChart}
          onChange={setTargetSlug}
        />
      </View>
      <Card aria-live="polite" testID="conversion">
        {sizeKey === undefined ? (
          <Text color="textSecondary" align="center">
            {t('converter.prompt')}
          </Text>
        ) : (
          <ConversionResult
            sourceChart={sourceChart}
            targetChart={targetChart}
            sizeKey={sizeKey}
            system={system}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
