import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { dimensions, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const variants = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'input', foreground: 'text' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  danger: { background: 'errorSubtle', foreground: 'error' },
  text: { background: null, foreground: 'accent' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = variants[variant];
  const iconSize = size === 'large' ? 20 : 16;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.base,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text
        variant={size === 'large' ? 'subtitle' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: dimensions.button, borderRadius: radius.button },
  small: { minHeight: dimensions.touchTarget, borderRadius: radius.chip },
  label: { flexShrink: 1 },
});
