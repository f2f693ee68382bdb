import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
  padding?: number;
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({ padding = spacing.lg, onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, { padding }, style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return (
    <PressableScale pressedScale={0.98} onPress={() => onPress()} style={cardStyle} {...props} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
