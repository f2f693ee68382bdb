import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

interface ChoiceCardProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A selectable card. Its children include a `SelectionMark`, so colour is not the only sign. */
export function ChoiceCard({
  role,
  isSelected,
  onPress,
  style,
  children,
}: PropsWithChildren<ChoiceCardProps>) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      pressedScale={0.98}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      {children}
    </PressableScale>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The shadow thickens the border without moving the content.
  selectedCard: {
    borderColor: colors.accent,
    boxShadow: [{ offsetX: 0, offsetY: 0, spreadDistance: 1, color: colors.accent, inset: true }],
    backgroundColor: colors.accentSubtle,
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
