import { max, range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { ChartLabel, useChartLabelMetrics } from '../charts/ChartLabel';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { DURATIONS_MS, useAnimatedNumber } from '../motion/useAnimatedNumber';
import { useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { AccessibleImage } from './AccessibleImage';
import { createBeamScale, getBarWidth, getLabelBounds, omitOverlappingLabels } from './beamLayout';

const PIVOT_SIZE = 28;
const MAX_TILT_DEGREES = 5;
const MIN_VISIBLE_BAR_HEIGHT = 2;

interface BalanceBeamProps {
  description: string;
  /** `label` is the value as text. It is omitted where it would overlap another. */
  bars: readonly { value: number; weight: number; label: string }[];
  mean: { value: number; label: string };
  /** Drawn as a band on both sides of the mean. */
  standardDeviation?: { value: number; label: string };
  /** Fixes the scale at this integer weight, and draws each unit of weight as a block. */
  maxBlockCount?: number;
  plotHeight?: number;
}

export function BalanceBeam({
  description,
  bars,
  mean,
  standardDeviation,
  maxBlockCount,
  plotHeight = 110,
}: BalanceBeamProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const { characterWidth, lineHeight } = useChartLabelMetrics();
  const height = plotHeight * useDisplayScale();

  const spread = standardDeviation?.value ?? 0;
  const [spreadStart, spreadEnd] = [mean.value - spread, mean.value + spread];
  const values = bars.map(bar => bar.value);
  const getX = createBeamScale([...values, spreadStart, spreadEnd], bars.length, width);
  const barWidth = getBarWidth(values.map(getX));
  const unitHeight = height / (maxBlockCount ?? (max(bars, bar => bar.weight) || 1));
  const valueLabels = omitOverlappingLabels(
    bars.map(({ value, label }) => ({
      label,
      ...getLabelBounds(getX(value), label.length * characterWidth + SPACING.sm, width),
    })),
  );

  // The pivot lags behind the center of mass, and the beam tilts by the distance between them.
  const meanX = getX(mean.value);
  const massX = useAnimatedNumber(meanX, { initialValue: meanX, durationMs: DURATIONS_MS.short });
  const pivotX = useAnimatedNumber(meanX, { initialValue: meanX, durationMs: DURATIONS_MS.long });
  const meanLabelWidth = Math.min(width, mean.label.length * characterWidth + SPACING.xl);
  const tiltStyle = useAnimatedStyle(() => {
    const pivotOffset = pivotX.get() - width / 2;
    const degrees = clamp(massX.get() - pivotX.get(), -MAX_TILT_DEGREES, MAX_TILT_DEGREES);
    return {
      transform: [
        { translateX: pivotOffset },
        { rotate: `${degrees}deg` },
        { translateX: -pivotOffset },
      ],
    };
  });
  const pivotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pivotX.get() - PIVOT_SIZE / 2 }],
  }));
  const meanLabelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pivotX.get() - meanLabelWidth / 2, 0, width - meanLabelWidth) },
    ],
  }));

  return (
    <AccessibleImage description={description} onLayout={onLayout}>
      <Animated.View style={[styles.load, tiltStyle]}>
        <View style={{ height }}>
          {bars.map(({ value, weight }, index) => (
            <BeamBar
              key={index}
              left={getX(value) - barWidth / 2}
              width={barWidth}
              height={weight > 0 ? Math.max(weight * unitHeight, MIN_VISIBLE_BAR_HEIGHT) : 0}
              dividerOffsets={range(maxBlockCount ?? 0).map(count => count * unitHeight)}
            />
          ))}
        </View>
        <View style={[styles.beam, { height: lineHeight + 6 }]}>
          {valueLabels.map(({ label, ...bounds }) => (
            <ChartLabel
              key={bounds.left}
              preset="axisStrong"
              color="surface"
              style={[styles.valueLabel, bounds]}
            >
              {label}
            </ChartLabel>
          ))}
        </View>
      </Animated.View>
      <View>
        {spread > 0 && (
          <View
            style={[styles.spread, { left: getX(spreadStart), right: width - getX(spreadEnd) }]}
          />
        )}
        <Animated.View style={[styles.pivot, pivotStyle]}>
          <Svg width={PIVOT_SIZE} height={PIVOT_SIZE} viewBox="0 0 28 28">
            <Path
              d="M14 2L26 24H2Z"
              fill={colors.primary}
              stroke={colors.primary}
              strokeWidth={4}
              strokeLinejoin="round"
            />
          </Svg>
        </Animated.View>
      </View>
      <Animated.View style={[{ width: meanLabelWidth }, meanLabelStyle]}>
        <ChartLabel preset="captionStrong" color="primary" align="center">
          {mean.label}
        </ChartLabel>
      </Animated.View>
      {standardDeviation && (
        <View style={styles.legend}>
          <View style={styles.legendSwatch} />
          <ChartLabel style={styles.legendLabel}>{standardDeviation.label}</ChartLabel>
        </View>
      )}
    </AccessibleImage>
  );
}

interface BeamBarProps {
  left: number;
  width: number;
  height: number;
  dividerOffsets: readonly number[];
}

function BeamBar({ left, width, height, dividerOffsets }: BeamBarProps): ReactElement {
  const styles = useStyles();
  const animatedHeight = useAnimatedNumber(height, { durationMs: DURATIONS_MS.short });
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  return (
    <Animated.View style={[styles.bar, { left, width }, heightStyle]}>
      {dividerOffsets.map(bottom => (
        <View key={bottom} style={[styles.divider, { bottom }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  load: { transformOrigin: 'bottom' },
  bar: {
    position: 'absolute',
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.onBrandMuted,
  },
  divider: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.surface },
  beam: { justifyContent: 'center', borderRadius: 6, backgroundColor: colors.text },
  valueLabel: { position: 'absolute', textAlign: 'center' },
  pivot: { width: PIVOT_SIZE },
  spread: {
    position: 'absolute',
    top: 10,
    height: 10,
    borderRadius: RADII.full,
    backgroundColor: colors.primaryMuted,
  },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.sm,
  },
  legendSwatch: {
    width: 20,
    height: 10,
    borderRadius: RADII.full,
    backgroundColor: colors.primaryMuted,
  },
  legendLabel: { flexShrink: 1 },
}));
