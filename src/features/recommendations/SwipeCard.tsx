import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useOpenProduct } from '@/navigation/useOpenProduct';
import { motion } from '@/theme/tokens';

import { OfferCard } from './OfferCard';
import type { FeedCard } from './stackStore';
import { SWIPE_DISTANCE, SwipeStamp } from './SwipeStamp';

const EXIT_DIRECTIONS = { none: 0, pass: -1, like: 1, opened: 1 } as const;
const EXIT_WIDTH_FACTOR = 1.4;
const EXIT_DURATION_MS = 260;
const PAN_ACTIVATION_DISTANCE = 12;
const POINTS_PER_DEGREE = 24;
/** A release counts as the position that its velocity would reach in this time. */
const PROJECTION_SECONDS = 0.12;

interface SwipeCardProps {
  card: FeedCard;
  /** The other cards are the next one, beneath it, and the last answered one, off screen. */
  isTop: boolean;
  onSwipe: (reaction: 'like' | 'pass') => void;
}

/** Dragging only changes shared values on the UI thread. React renders once, for the answer. */
export function SwipeCard({ card, isTop, onSwipe }: SwipeCardProps) {
  const openProduct = useOpenProduct();
  const exitDistance = useWindowDimensions().width * EXIT_WIDTH_FACTOR;
  const restingX = EXIT_DIRECTIONS[card.reaction] * exitDistance;
  const translationX = useSharedValue(restingX);
  const isPressed = useSharedValue(false);
  const openCardProduct = () => openProduct(card.product);

  useEffect(() => {
    translationX.set(withTiming(restingX, { duration: EXIT_DURATION_MS }));
  }, [restingX, translationX]);

  const pan = Gesture.Pan()
    .enabled(isTop)
    .withTestId(`swipe-${card.id}`)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate((event) => {
      'worklet';
      translationX.set(event.translationX);
    })
    .onEnd((event, isSuccessful) => {
      'worklet';
      const projectedX = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const isReversed = projectedX * event.translationX < 0;
      if (!isSuccessful || isReversed || Math.abs(projectedX) < SWIPE_DISTANCE) {
        translationX.set(withSpring(0));
        return;
      }
      translationX.set(
        withTiming(Math.sign(projectedX) * exitDistance, { duration: EXIT_DURATION_MS }),
      );
      scheduleOnRN(onSwipe, projectedX > 0 ? 'like' : 'pass');
    });
  const tap = Gesture.Tap()
    .enabled(isTop)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onBegin(() => {
      'worklet';
      isPressed.set(true);
    })
    .onStart(() => {
      'worklet';
      scheduleOnRN(openCardProduct);
    })
    .onFinalize(() => {
      'worklet';
      isPressed.set(false);
    });

  const isBeneath = !isTop && restingX === 0;
  const scaleStyle = useAnimatedStyle(() => {
    const scale = isBeneath ? motion.pressScale : isPressed.get() ? 0.99 : 1;
    return { transform: [{ scale: withTiming(scale, { duration: motion.fadeDurationMs }) }] };
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translationX.get() },
      { rotate: `${translationX.get() / POINTS_PER_DEGREE}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <Animated.View
        aria-hidden={!isTop}
        style={[isTop ? styles.fill : styles.inactive, dragStyle]}
      >
        <Animated.View style={[styles.fill, scaleStyle]}>
          <View
            accessible
            role="button"
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={openCardProduct}
            style={styles.fill}
            testID={isTop ? 'top-card' : undefined}
          >
            <OfferCard card={card} />
          </View>
          {card.reaction !== 'opened' && <SwipeStamp reaction="like" translationX={translationX} />}
          <SwipeStamp reaction="pass" translationX={translationX} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  inactive: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
