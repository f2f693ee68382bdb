import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A short note at the right, such as a count. */
  detail?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, trailing, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, !trailing && styles.wrappingHeader, style]}>
      <Text variant="section" role="heading" style={styles.text}>
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // A long title pushes a detail to the next line, and wraps beside an action.
  wrappingHeader: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
});
