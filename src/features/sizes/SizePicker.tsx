import { useWindowDimensions, StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

import { SelectionRow } from './SelectionRow';
import { SizeChip, type SizeOption } from './SizeChip';

const MIN_CELL_WIDTH = 56;
const MIN_DETAILED_CELL_WIDTH = 84;

export interface SizePickerProps {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SizeOption[];
  /** Undefined selects nothing. */
  value: string | null | undefined;
  onChange: (key: string | null) => void;
  /** `row` scrolls sideways to the screen's edges. `grid` wraps, which suits forms and sheets. */
  layout?: 'row' | 'grid';
}

/** The app's one size picker. */
export function SizePicker({ label, options, value, onChange, layout = 'grid' }: SizePickerProps) {
  const { haptics } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const hasDetails = options.some((option) => option.detail);

  const renderChip = (option: SizeOption) => (
    <SizeChip
      option={option}
      isSelected={option.key === value}
      onPress={() => {
        haptics.playSelection();
        onChange(option.key);
      }}
    />
  );

  if (layout === 'row') {
    return (
      <SelectionRow
        label={label}
        items={options}
        getKey={(option) => option.key ?? ''}
        selectedKey={value === null ? '' : value}
        renderItem={renderChip}
        itemStyle={{ minWidth: (hasDetails ? 74 : MIN_CELL_WIDTH) * fontScale }}
      />
    );
  }

  const minCellWidth = (hasDetails ? MIN_DETAILED_CELL_WIDTH : MIN_CELL_WIDTH) * fontScale;
  const availableWidth = width - 2 * spacing.gutter + spacing.sm;
  const columnCount = Math.max(Math.floor(availableWidth / minCellWidth), 2);
  // Rounded down, so that a full row never adds up to more than 100%.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={option.key ?? ''} style={[styles.cell, { width: cellWidth }]}>
          {renderChip(option)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
