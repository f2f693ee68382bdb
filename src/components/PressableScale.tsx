import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  /** Full-width rows look better with a value close to 1. */
  pressedScale?: number;
}

/** The base of every tappable element. With reduced motion it only dims. */
export function PressableScale({
  style,
  pressedScale = motion.pressScale,
  disabled,
  role = 'button',
  ...props
}: PressableScaleProps) {
  const progress = useSharedValue(0);
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - progress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - progress.get() * (1 - targetScale) }],
  }));
  const animateTo = (value: number) =>
    progress.set(withTiming(value, { duration: motion.pressDurationMs }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
