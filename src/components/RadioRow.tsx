import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  description?: string;
  /** A short note at the right, such as a price. */
  detail?: string;
  isDisabled?: boolean;
  testID?: string;
}

export function RadioRow({
  label,
  isSelected,
  onPress,
  description,
  detail,
  isDisabled,
  testID,
}: RadioRowProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      pressedScale={0.99}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {detail && (
        <Text color="textSecondary" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
  },
  selectedRow: { backgroundColor: colors.accentSubtle },
  texts: { flex: 1 },
  detail: { maxWidth: '50%' },
}));
