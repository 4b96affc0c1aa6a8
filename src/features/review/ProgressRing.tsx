import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { DURATIONS_MS, useAnimatedNumber } from '../../ui/motion/useAnimatedNumber';
import { useColors } from '../../ui/theme/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { r: 20, strokeWidth: 7, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
}

/** Decorative: the text beside it gives the numbers. */
export function ProgressRing({ progress, size }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const animatedProgress = useAnimatedNumber(progress, { durationMs: DURATIONS_MS.long });
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
  }));

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-24 -24 48 48">
      <Circle {...RING} stroke={colors.surfaceMuted} />
      {progress > 0 && (
        <AnimatedCircle
          {...RING}
          animatedProps={animatedProps}
          stroke={colors.observed}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform="rotate(-90)"
        />
      )}
    </Svg>
  );
}
