import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/theme/tokens';

interface Action {
  label: string;
  onPress: () => void;
}

interface ActionPairProps {
  secondary: Action;
  primary: Action;
  primaryVariant?: 'primary' | 'inverse';
}

/** Two buttons side by side, or one above the other when their labels do not fit. */
export function ActionPair({ secondary, primary, primaryVariant = 'primary' }: ActionPairProps) {
  return (
    <View style={styles.pair}>
      <Button {...secondary} variant="secondary" size="small" style={styles.button} />
      <Button {...primary} variant={primaryVariant} size="small" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
