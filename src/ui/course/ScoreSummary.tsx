import { arc } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { DURATIONS_MS, useAnimatedNumber } from '../motion/useAnimatedNumber';
import { AppText } from '../text/AppText';
import { useColors } from '../theme/colors';
import { SPACING } from '../theme/dimensions';
import { useFontScale } from '../theme/fontScale';

const RING_SIZE = 148;
const MAX_RING_SIZE = 256;

const getSegmentPath = arc().cornerRadius(5).padAngle(0.08);

interface ScoreSummaryProps {
  title: string;
  message: string;
  score: number;
  total: number;
}

/** The end of a lesson or a challenge: a ring with one segment per question. */
export function ScoreSummary({ title, message, score, total }: ScoreSummaryProps): ReactElement {
  const colors = useColors();
  const size = Math.min(RING_SIZE * useFontScale(), MAX_RING_SIZE);
  const progress = useAnimatedNumber(1, { durationMs: DURATIONS_MS.long });
  const ringStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { rotate: `${(progress.get() - 1) * 180}deg` },
      { scale: 0.6 + 0.4 * progress.get() },
    ],
  }));
  const scoreText = `${score} of ${total} correct`;
  const segmentAngle = (2 * Math.PI) / total;
  useAnnouncement(`${title}. ${scoreText}`);

  return (
    <View style={styles.summary}>
      <View
        accessible
        role="img"
        aria-label={scoreText}
        style={[styles.ring, { width: size, height: size }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
          <Svg width={size} height={size} viewBox="-50 -50 100 100">
            {Array.from({ length: total }, (_, index) => (
              <Path
                key={index}
                d={
                  getSegmentPath({
                    startAngle: index * segmentAngle,
                    endAngle: (index + 1) * segmentAngle,
                    innerRadius: 41,
                    outerRadius: 50,
                  }) ?? ''
                }
                fill={index < score ? colors.observed : colors.border}
              />
            ))}
          </Svg>
        </Animated.View>
        <AppText preset="hero">{`${score}/${total}`}</AppText>
        <AppText preset="label" color="textMuted">
          correct
        </AppText>
      </View>
      <AppText role="heading" preset="display" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  ring: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.md },
});
