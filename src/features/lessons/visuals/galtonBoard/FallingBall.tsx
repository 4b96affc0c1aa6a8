import { type ReactElement, memo, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../../../ui/motion/useAnimatedNumber';
import { createThemedStyles } from '../../../../ui/theme/createThemedStyles';
import { BALL_RADIUS, SEGMENT_COUNT, getBallPosition } from './boardGeometry';
import type { DroppedBall } from './boardState';

interface FallingBallProps {
  ball: DroppedBall;
  binWidth: number;
  /** Must keep its identity between renders, or the fall restarts. */
  onLand: (ballId: number) => void;
}

/** Follows its path on the UI thread. Under reduced motion it lands at once. */
function AnimatedBall({ ball, binWidth, onLand }: FallingBallProps): ReactElement {
  const styles = useStyles();
  const { id, path, releaseDelayMs } = ball;
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: SEGMENT_COUNT * DURATIONS_MS.short, easing: Easing.linear };
    const fall = withTiming(SEGMENT_COUNT, timing, isFinished => {
      if (isFinished) {
        scheduleOnRN(onLand, id);
      }
    });
    progress.set(withDelay(releaseDelayMs, fall));
  }, [id, onLand, progress, releaseDelayMs]);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getBallPosition(path, progress.get());
    return {
      opacity: progress.get() > 0 ? 1 : 0,
      transform: [{ translateX: x * binWidth }, { translateY: y }],
    };
  });

  return <Animated.View style={[styles.ball, positionStyle]} />;
}

export const FallingBall = memo(AnimatedBall);

const useStyles = createThemedStyles(colors => ({
  ball: {
    position: 'absolute',
    left: -BALL_RADIUS,
    top: -BALL_RADIUS,
    width: 2 * BALL_RADIUS,
    height: 2 * BALL_RADIUS,
    borderRadius: BALL_RADIUS,
    backgroundColor: colors.observed,
  },
}));
