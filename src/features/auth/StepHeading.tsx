import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface StepHeadingProps {
  icon: IconName;
  title: string;
}

/** The top of a sign-in step. `children` is its explanation, as text. */
export function StepHeading({ icon, title, children }: PropsWithChildren<StepHeadingProps>) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} size={56} />
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
});
