import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

import { BottomBar } from './BottomBar';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  /** Stays fixed above the content. */
  header?: ReactNode;
  /** Stays fixed in a bar above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Wraps the children in a scroll view with gutters. Leave it off for a list. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  onRefresh,
  contentStyle,
  testID,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <View style={{ paddingTop: insets.top }}>{header}</View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: footer ? spacing.xl : bottomPadding },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      {footer && <BottomBar>{footer}</BottomBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
}));
