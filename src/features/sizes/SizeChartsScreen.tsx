import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import type { StackScreenProps } from '@/navigation/routes';
import { radius, spacing } from '@/theme/tokens';

import { ChartBrowser, type ChartChoice } from './ChartBrowser';
import { getBrandSlug } from './chartSelection';
import { GENDERS } from './GenderToggle';
import { MeasuringGuide } from './MeasuringGuide';
import { SizePreferenceSheet } from './SizePreferenceSheet';
import { useSizeCharts } from './useSizeCharts';
import { useSizePreference } from './useSizePreference';

const SECTIONS = ['table', 'converter', 'measuring'] as const;
const DEFAULT_BRAND_SLUG = 'nike';

function ChartSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={44} radius={radius.chip} />
      <Skeleton height={44} radius={radius.chip} />
      <Skeleton height={440} radius={radius.card} />
    </SkeletonGroup>
  );
}

export function SizeChartsScreen({ route }: StackScreenProps<'SizeCharts'>) {
  const { t } = useTranslation('sizes');
  const query = useSizeCharts();
  const { sizeGender } = useSizePreference();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('table');
  const [pickedChoice, setPickedChoice] = useState<ChartChoice | null>(null);
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);

  const chartId = route.params?.chartId ?? DEFAULT_BRAND_SLUG;
  const choice = pickedChoice ?? {
    brandSlug: getBrandSlug(chartId),
    gender: GENDERS.find((gender) => chartId.endsWith(`:${gender}`)) ?? sizeGender,
  };

  return (
    <Screen
      isScrollable
      header={<StackHeader title={t('charts.title')} />}
      onRefresh={query.refetch}
    >
      <SegmentedControl
        label={t('charts.section')}
        options={SECTIONS.map((value) => ({ value, label: t(`charts.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'measuring' ? (
        <MeasuringGuide />
      ) : (
        <QueryState query={query} skeleton={<ChartSkeleton />}>
          {(data) => (
            <ChartBrowser
              mode={section}
              {...data}
              choice={choice}
              onChoiceChange={setPickedChoice}
              onEditPreference={() => setIsSizeSheetOpen(true)}
            />
          )}
        </QueryState>
      )}
      <SizePreferenceSheet isOpen={isSizeSheetOpen} onClose={() => setIsSizeSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
