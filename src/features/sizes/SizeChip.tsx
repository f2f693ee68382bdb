import { View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { dimensions, radius, spacing } from '@/theme/tokens';

export interface SizeOption {
  /** Null is "any size". */
  key: string | null;
  label: string;
  /** Shown after the label, such as the EU size of a label that repeats. */
  qualifier?: string;
  /** The second line, such as a price. */
  detail?: string;
  accessibilityLabel?: string;
  /** A sold-out size can still be picked, to set an alert on it. */
  isSoldOut?: boolean;
  /** Marks the user's own size. */
  isPreferred?: boolean;
}

interface SizeChipProps {
  option: SizeOption;
  isSelected: boolean;
  onPress: () => void;
}

export function SizeChip({ option, isSelected, onPress }: SizeChipProps) {
  const styles = useStyles();
  const mutedColor = isSelected ? 'onInverse' : 'textSecondary';
  const labelColor = isSelected || option.isSoldOut ? mutedColor : 'text';

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={option.accessibilityLabel ?? option.label}
      onPress={onPress}
      style={[styles.chip, option.isSoldOut && styles.soldOut, isSelected && styles.selected]}
    >
      <Text variant="bodyStrong" color={labelColor} align="center">
        {option.label}
        {option.qualifier && (
          <Text variant="caption" color={mutedColor}>{` ${option.qualifier}`}</Text>
        )}
      </Text>
      {option.detail && (
        <Text variant="caption" color={mutedColor} align="center">
          {option.detail}
        </Text>
      )}
      {option.isPreferred && <View style={[styles.marker, isSelected && styles.selectedMarker]} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexGrow: 1,
    minHeight: dimensions.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  soldOut: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: 'transparent' },
  selected: { borderStyle: 'solid', borderColor: colors.inverse, backgroundColor: colors.inverse },
  marker: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  selectedMarker: { backgroundColor: colors.accentOnInverse },
}));
