import type { ReactElement, ReactNode } from 'react';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from './useAnimatedNumber';

const DROP_HEIGHT = 40;

interface TumbleProps {
  children: ReactNode;
  startDegrees: number;
  endDegrees?: number;
  durationMs: number;
}

/** Drops its child on mount, rotating and bouncing until it comes to rest. */
export function Tumble({
  children,
  startDegrees,
  endDegrees = 0,
  durationMs,
}: TumbleProps): ReactElement {
  const progress = useAnimatedNumber(1, { durationMs });
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: (Easing.bounce(progress.get()) - 1) * DROP_HEIGHT },
      { rotate: `${interpolate(progress.get(), [0, 1], [startDegrees, endDegrees])}deg` },
      { scale: interpolate(progress.get(), [0, 1], [0.5, 1]) },
    ],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
