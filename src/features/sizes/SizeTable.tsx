import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { formatSizeValue, SIZE_SYSTEMS, type SizeLabels } from './formatSize';
import type { SizeChart } from './useSizeCharts';

interface Column {
  title: string;
  getText: (size: SizeLabels) => string;
}

export function SizeTable({
  chart,
  highlightedKeys,
}: {
  chart: SizeChart;
  highlightedKeys: string[];
}) {
  const { t } = useTranslation('sizes');
  const styles = useStyles();

  const columns: Column[] = SIZE_SYSTEMS.map((system) => ({
    title: system,
    getText: (size) => (chart.isClothing ? size[`size${system}`] : formatSizeValue(size, system)),
  }));
  if (chart.isClothing) columns.unshift({ title: t('size'), getText: (size) => size.key });
  if (chart.rows.some((size) => size.cm))
    columns.push({ title: t('charts.cm'), getText: (size) => size.cm ?? '–' });

  return (
    <Card padding={6}>
      <View aria-hidden style={styles.row}>
        {columns.map(({ title }) => (
          <Text
            key={title}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {title}
          </Text>
        ))}
      </View>
      {chart.rows.map((size, rowIndex) => {
        const isHighlighted = highlightedKeys.includes(size.key);
        const cellLabels = columns.map(({ title, getText }) => `${title} ${getText(size)}`);
        return (
          <View
            key={size.key}
            accessible
            aria-label={[...cellLabels, ...(isHighlighted ? [t('yourSize')] : [])].join(', ')}
            style={[
              styles.row,
              rowIndex % 2 === 0 && styles.stripedRow,
              isHighlighted && styles.highlightedRow,
            ]}
          >
            {columns.map(({ title, getText }, columnIndex) => (
              <Text
                key={title}
                variant={isHighlighted || columnIndex === 0 ? 'bodyStrong' : 'body'}
                color={isHighlighted ? 'accent' : 'text'}
                align="center"
                style={styles.cell}
              >
                {getText(size)}
              </Text>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  stripedRow: { backgroundColor: colors.background },
  highlightedRow: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  cell: { flex: 1 },
}));
