import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const fadeIn = FadeIn.duration(motion.fadeDurationMs);

/** Fades a section in on mount. Reanimated skips the animation under reduced motion. */
export function FadeInView(props: ViewProps) {
  return <Animated.View entering={fadeIn} {...props} />;
}
