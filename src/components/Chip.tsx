import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { dimensions, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const appearances = {
  unselected: { background: 'input', foreground: 'text' },
  radio: { background: 'inverse', foreground: 'onInverse' },
  checkbox: { background: 'accentSubtle', foreground: 'accent' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` is one of several (ink when selected); `checkbox` is a filter (tinted, with a tick). */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  testID,
}: ChipProps) {
  const { colors } = useTheme();
  const selectedAppearance = role === 'checkbox' ? appearances.checkbox : appearances.radio;
  const { background, foreground } = isSelected ? selectedAppearance : appearances.unselected;
  const leadingIcon = role === 'checkbox' && isSelected ? 'checkmark' : icon;

  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      testID={testID}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: dimensions.touchTarget,
    minWidth: dimensions.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
