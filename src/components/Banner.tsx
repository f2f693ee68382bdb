import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { dimensions, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { type Tone, tones } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** An inline notice that stays until its cause is gone. */
export function Banner({ message, tone = 'neutral', icon, action, style, testID }: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
      testID={testID}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <PressableScale onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: dimensions.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: dimensions.touchTarget,
    minWidth: dimensions.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
