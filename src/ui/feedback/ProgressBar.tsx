import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DURATIONS_MS, useAnimatedNumber } from '../motion/useAnimatedNumber';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII } from '../theme/dimensions';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = useAnimatedNumber(progress * 100, { durationMs: DURATIONS_MS.short });
  const fillStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 10,
    borderRadius: RADII.full,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: RADII.full, backgroundColor: colors.primary },
}));
