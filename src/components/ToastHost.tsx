import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { dimensions, radius, spacing } from '@/theme/tokens';

import { FadeInView } from './FadeInView';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { hideToast, useToastStore } from './toastStore';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;
/** Clears the tab bar with its raised tab, and a screen's bottom bar. */
const BOTTOM_OFFSET = 92;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <FadeInView style={styles.toast} testID="toast">
        <Text variant="label" color="onInverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <PressableScale
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="accentOnInverse">
              {action.label}
            </Text>
          </PressableScale>
        )}
      </FadeInView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, padding: spacing.md },
  action: {
    minHeight: dimensions.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
}));
