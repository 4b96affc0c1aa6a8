import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

export const DURATIONS_MS = { short: 180, medium: 320, long: 600 };

interface AnimationOptions {
  initialValue?: number;
  durationMs?: number;
}

/** Eases toward `targetValue` on the UI thread. withTiming skips to the end under reduced motion. */
export function useAnimatedNumber(
  targetValue: number,
  { initialValue = 0, durationMs = DURATIONS_MS.medium }: AnimationOptions = {},
): SharedValue<number> {
  const animatedNumber = useSharedValue(initialValue);
  useEffect(() => {
    animatedNumber.set(
      withTiming(targetValue, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedNumber, durationMs, targetValue]);
  return animatedNumber;
}
