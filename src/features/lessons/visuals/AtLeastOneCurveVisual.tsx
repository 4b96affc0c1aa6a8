import { range } from 'd3-array';
import Fraction from 'fraction.js';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { formatCount } from '../../../experiments/wording';
import { formatPercentage, formatPointDifference } from '../../../format/formatNumber';
import {
  approximateAtLeastOneProbability,
  calculateAtLeastOneProbability,
} from '../../../probability/binomial';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { type ChartBand, LineChartFrame } from '../../../ui/charts/LineChartFrame';
import type { ChartAxes } from '../../../ui/charts/lineChartLayout';
import { type StatTile, StatTiles } from '../../../ui/charts/StatTiles';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { DURATIONS_MS, useAnimatedNumber } from '../../../ui/motion/useAnimatedNumber';
import { type ColorName, useColors } from '../../../ui/theme/colors';
import { SliderRow } from './SliderRow';
import { usePlotLayout } from './usePlotLayout';
import { VisualFrame } from './VisualFrame';

const FACE_COUNT = 6;
const SIX_PROBABILITY = new Fraction(1, FACE_COUNT);
const MAX_ROLL_COUNT = 20;
const MAX_Y = 1.5;
const PLOT_HEIGHT = 190;
const MARKER_SIZE = 16;

const AXES: ChartAxes = {
  xDomain: [0, MAX_ROLL_COUNT],
  xTicks: [0, 6, 12, 18].map(value => ({ value, label: value === 18 ? '18 rolls' : `${value}` })),
  yTicks: [0, 0.5, 1, MAX_Y].map(value => ({ value, label: `${value * 100}%` })),
};

const IMPOSSIBLE_BAND: ChartBand = {
  color: 'dangerSoft',
  ranges: AXES.xDomain.map(x => ({ x, minY: 1, maxY: MAX_Y })),
};

/** `x` and `y` give each label's top left corner, in the units of the axes. */
const PLOT_LABELS = [
  { text: 'Straight line', color: 'estimate', x: 9.7, y: 1.46 },
  { text: 'Impossible', color: 'danger', x: 12.5, y: 1.18 },
  { text: 'True chance', color: 'primary', x: 12.5, y: 0.84 },
] as const;

function describeError(rollCount: number): string {
  const linearEstimate = SIX_PROBABILITY.mul(rollCount);
  const probability = calculateAtLeastOneProbability(rollCount, SIX_PROBABILITY);
  if (rollCount === 1) {
    return 'For one roll, the line and the curve agree.';
  }
  return linearEstimate.gt(1)
    ? `No chance can be ${formatPercentage(linearEstimate)}. The line is wrong.`
    : `The straight line is ${formatPointDifference(linearEstimate, probability)} too high.`;
}

export function AtLeastOneCurveVisual(): ReactElement {
  const [rollCount, setRollCount] = useState(3);
  const rollsText = formatCount(rollCount, { singular: 'roll', plural: 'rolls' });
  const curveText = formatPercentage(calculateAtLeastOneProbability(rollCount, SIX_PROBABILITY));
  const lineText = formatPercentage(SIX_PROBABILITY.mul(rollCount));
  const tiles: StatTile[] = [
    { label: 'Straight line', value: lineText, caption: `${rollCount} × 1/6`, tone: 'estimate' },
    { label: 'True chance', value: curveText, caption: `1 − (5/6)^${rollCount}`, tone: 'primary' },
  ];

  return (
    <VisualFrame readout={<StatTiles tiles={tiles} />} summary={describeError(rollCount)}>
      <CurvePlot
        description={`The chance of at least one six, by number of rolls. At ${rollsText} the curve is at ${curveText} and the straight line at ${lineText}.`}
        rollCount={rollCount}
      />
      <SliderRow
        label="Rolls"
        caption={rollsText}
        captionWidth={68}
        value={rollCount}
        valueText={rollsText}
        minValue={1}
        maxValue={MAX_ROLL_COUNT}
        onChange={setRollCount}
      />
    </VisualFrame>
  );
}

interface CurvePlotProps {
  description: string;
  rollCount: number;
}

function CurvePlot({ description, rollCount }: CurvePlotProps): ReactElement {
  const colors = useColors();
  const { layout, height, onLayout } = usePlotLayout(AXES, PLOT_HEIGHT);
  const { width, getX, getY } = layout;
  const curvePoints = range(MAX_ROLL_COUNT + 1).map(count => ({
    x: getX(count),
    y: getY(approximateAtLeastOneProbability(count, SIX_PROBABILITY)),
  }));
  const lineEndRollCount = MAX_Y * FACE_COUNT;

  return (
    <AccessibleImage description={description} style={{ height }} onLayout={onLayout}>
      <LineChartFrame axes={AXES} layout={layout} band={IMPOSSIBLE_BAND} referenceLines={[]} />
      <Svg width={width} height={height} style={styles.positioned}>
        <Line
          x1={getX(0)}
          y1={getY(0)}
          x2={getX(lineEndRollCount)}
          y2={getY(MAX_Y)}
          stroke={colors.estimate}
          strokeWidth={2}
          strokeDasharray={[5, 4]}
        />
        <Polyline
          points={curvePoints.flatMap(({ x, y }) => [x, y])}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {curvePoints.slice(1, rollCount).map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.primary} />
        ))}
      </Svg>
      {PLOT_LABELS.map(({ text, color, x, y }) => (
        <ChartLabel
          key={text}
          preset="axisStrong"
          color={color}
          style={[styles.positioned, { left: getX(x), top: getY(y) }]}
        >
          {text}
        </ChartLabel>
      ))}
      {rollCount <= lineEndRollCount && (
        <Marker x={getX(rollCount)} y={getY(rollCount / FACE_COUNT)} color="estimate" />
      )}
      <Marker {...curvePoints[rollCount]} color="primary" />
    </AccessibleImage>
  );
}

function Marker({ x, y, color }: { x: number; y: number; color: ColorName }): ReactElement {
  const colors = useColors();
  const animatedX = useAnimatedNumber(x, { initialValue: x, durationMs: DURATIONS_MS.short });
  const animatedY = useAnimatedNumber(y, { initialValue: y, durationMs: DURATIONS_MS.short });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedX.get() }, { translateY: animatedY.get() }],
  }));
  const colorStyle = { backgroundColor: colors[color], borderColor: colors.surface };
  return <Animated.View style={[styles.marker, colorStyle, positionStyle]} />;
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
});
