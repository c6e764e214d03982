import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 200;

/** Fades in on mount while sliding `offsetY` into position. Reanimated skips this under reduced motion. */
export function FadeIn({ offsetY = 0, style, ...props }: ViewProps & { offsetY?: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [progress],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
