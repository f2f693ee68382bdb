import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step. */
  action?: ButtonProps;
  /** For a section of a screen rather than a whole one. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact = false,
  style,
  testID,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View style={[styles.state, !isCompact && styles.fullState, style]} testID={testID}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 52 : 76} />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'subtitle' : 'section'} role="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button size={isCompact ? 'small' : 'large'} style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.lg, padding: spacing.gutter },
  fullState: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxl },
  texts: { maxWidth: 320, gap: 6 },
  action: { minWidth: 160, paddingHorizontal: spacing.xl },
});
