import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface StepHeadingProps {
  picture: ReactNode;
  title: string;
}

/** The top of a sign-in step. `children` is its explanation, as text. */
export function StepHeading({ picture, title, children }: PropsWithChildren<StepHeadingProps>) {
  return (
    <View style={styles.heading}>
      {picture}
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
