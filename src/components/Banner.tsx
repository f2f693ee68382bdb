import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { dimensions, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { type Tone, tones } from './tones';

/** With less room for its icon and message, the action moves to a line of its own. */
const MIN_NOTICE_WIDTH = 160;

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
  const { fontScale } = useWindowDimensions();
  const { background, foreground } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
      testID={testID}
    >
      <View style={[styles.notice, { flexBasis: MIN_NOTICE_WIDTH * fontScale }]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text variant="label" color={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
  notice: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: dimensions.touchTarget,
    minWidth: dimensions.touchTarget,
    marginLeft: 'auto',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
