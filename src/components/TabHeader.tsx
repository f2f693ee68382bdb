import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dimensions, spacing } from '@/theme/tokens';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, subtitle, trailing }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, minHeight: dimensions.touchTarget, justifyContent: 'center' },
});
