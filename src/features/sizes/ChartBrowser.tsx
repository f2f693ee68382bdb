import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { BrandRow } from './BrandRow';
import { findChart, getBrandSlug } from './chartSelection';
import { explainSize } from './explainSize';
import { formatSizePreference } from './formatSize';
import { GENDERS, GenderToggle } from './GenderToggle';
import { SizeConverter } from './SizeConverter';
import { SizeTable } from './SizeTable';
import { useBrandName } from './useBrandName';
import type { SizeChart } from './useSizeCharts';
import { getSizePreferenceKey, useSizePreference } from './useSizePreference';

export interface ChartChoice {
  brandSlug: string;
  gender: Schemas['Gender'];
}

interface ChartBrowserProps {
  mode: 'table' | 'converter';
  charts: readonly SizeChart[];
  /** The preference that the charts' `preferredKeys` were resolved for. */
  sizePreferenceKey: string;
  choice: ChartChoice;
  onChoiceChange: (choice: ChartChoice) => void;
  onEditPreference: () => void;
}

function getNoteKey(chart: SizeChart) {
  if (chart.isClothing) return 'charts.clothingNote';
  return chart.isGeneric ? 'charts.genericNote' : 'charts.lengthNote';
}

/** The brand and gender selectors, with the selected chart as a table or as the converter's source. */
export function ChartBrowser({
  mode,
  charts: allCharts,
  sizePreferenceKey,
  choice,
  onChoiceChange,
  onEditPreference,
}: ChartBrowserProps) {
  const { t } = useTranslation('sizes');
  const preference = useSizePreference();
  const getBrandName = useBrandName();
  const charts = allCharts.filter(
    ({ rows, isClothing }) => rows.length > 0 && (mode === 'table' || !isClothing),
  );
  const chart = findChart(charts, choice.brandSlug, choice.gender);
  if (!chart) {
    return (
      <EmptyState
        icon="resize-outline"
        title={t('charts.emptyTitle')}
        message={t('charts.emptyMessage')}
      />
    );
  }

  const brandSlug = getBrandSlug(chart.id);
  const isResolved = sizePreferenceKey === getSizePreferenceKey(preference);
  const preferredKeys = isResolved ? chart.preferredKeys : [];
  const hasPreference =
    formatSizePreference(preference, chart.isClothing ? 'clothing' : 'sneakers') !== null;

  return (
    <>
      <View style={styles.selectors}>
        {mode === 'converter' && <SectionHeader title={t('converter.sourceBrand')} />}
        <BrandRow
          label={t('charts.brand')}
          charts={charts}
          selectedChart={chart}
          onChange={(slug) => onChoiceChange({ ...choice, brandSlug: slug })}
        />
        <GenderToggle
          genders={GENDERS.filter((gender) =>
            charts.some(({ id }) => id === `${brandSlug}:${gender}`),
          )}
          value={chart.gender}
          onChange={(gender) => onChoiceChange({ brandSlug, gender })}
        />
      </View>
      {mode === 'converter' ? (
        <SizeConverter shoeCharts={charts} sourceChart={chart} preferredKey={preferredKeys[0]} />
      ) : (
        <>
          {isResolved && (
            <Banner
              tone={preferredKeys.length > 0 ? 'accent' : 'neutral'}
              message={explainSize(t, preference, {
                ...chart,
                brand: getBrandName(chart),
                matches: chart.rows.filter(({ key }) => preferredKeys.includes(key)),
              })}
              action={{
                label: t(hasPreference ? 'changeSize' : 'setSize'),
                onPress: onEditPreference,
              }}
            />
          )}
          <SizeTable chart={chart} highlightedKeys={preferredKeys} />
          <Text variant="caption" color="textSecondary">
            {t(getNoteKey(chart))}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ selectors: { gap: spacing.sm } });
