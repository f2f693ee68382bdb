import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { dimensions, radius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const variants = {
  card: { background: 'card', foreground: 'text' },
  filled: { background: 'input', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  scrim: { background: 'scrim', foreground: 'switchThumb' },
  plain: { background: null, foreground: 'textSecondary' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: number;
  iconColor?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  size = dimensions.touchTarget,
  iconColor,
  isDisabled,
  style,
  testID,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = variants[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        variant === 'card' && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.47)} color={iconColor ?? foreground} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
