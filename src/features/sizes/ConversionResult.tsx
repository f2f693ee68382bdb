import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { QueryState } from '@/components/QueryState';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useApi } from '@/services/api/useApi';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import {
  formatSize,
  formatSizeValue,
  SIZE_SYSTEMS,
  type SizeLabels,
  type SizeSystem,
} from './formatSize';
import { useBrandName } from './useBrandName';
import type { SizeChart } from './useSizeCharts';

interface ConversionResultProps {
  sourceChart: SizeChart;
  targetChart: SizeChart;
  sizeKey: string;
  system: SizeSystem;
}

export function ConversionResult({
  sourceChart,
  targetChart,
  sizeKey,
  system,
}: ConversionResultProps) {
  const { t } = useTranslation('sizes');
  const styles = useStyles();
  const api = useApi();
  const getBrandName = useBrandName();
  const parameters = {
    sourceChartId: sourceChart.id,
    targetChartId: targetChart.id,
    sizeKey,
    system,
  };
  const query = useQuery({
    queryKey: ['sizeConversion', parameters],
    queryFn: ({ signal }) => api.get('/size-charts/conversion', { query: parameters, signal }),
  });

  const skeleton = (
    <SkeletonGroup style={styles.result}>
      <Skeleton width="50%" height={22} />
      <Skeleton height={68} radius={radius.chip} />
      <Skeleton width="80%" height={16} />
    </SkeletonGroup>
  );
  return (
    <QueryState query={query} skeleton={skeleton} isCompact>
      {({ source, matches, lengthMatches }) => {
        const brand = getBrandName(targetChart);
        const [lengthMatch] = lengthMatches;
        const isSameLength = matches.some((match) => match.cm === source.cm);
        return (
          <View style={styles.result}>
            <Text variant="subtitle">
              {t('converter.result', { size: formatSize(source, system), brand })}
            </Text>
            {matches.map((match) => (
              <SizeTiles key={match.key} size={match} />
            ))}
            {matches.length === 0 && <Text color="warning">{t('converter.noMatch')}</Text>}
            <Text variant="caption" color="textSecondary">
              {t('converter.source', {
                brand: getBrandName(sourceChart),
                sizes: SIZE_SYSTEMS.map((sourceSystem) => formatSize(source, sourceSystem)).join(
                  ' / ',
                ),
              })}
            </Text>
            {lengthMatch && source.cm && !isSameLength && (
              <Banner
                icon="resize-outline"
                message={t('converter.length', {
                  cm: source.cm,
                  size: formatSize(lengthMatch, system),
                  brand,
                })}
              />
            )}
          </View>
        );
      }}
    </QueryState>
  );
}

function SizeTiles({ size }: { size: SizeLabels }) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {SIZE_SYSTEMS.map((system) => (
        <View key={system} accessible aria-label={formatSize(size, system)} style={styles.tile}>
          <Text variant="captionStrong" color="accent">
            {system}
          </Text>
          <Text variant="heading">{formatSizeValue(size, system)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  result: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: colors.accentSubtle,
  },
}));
