import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { announceMessage } from '../feedback/useAnnouncement';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { type ColorName, useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { ChartLabel, useChartLabelMetrics } from './ChartLabel';
import { type ChartBand, LineChartFrame } from './LineChartFrame';
import {
  type ChartAxes,
  type ChartPoint,
  type ReferenceLine,
  calculatePlotLayout,
} from './lineChartLayout';
import { LineChartPath } from './LineChartPath';

/** The screen-reader alternative to scrubbing. */
const POINT_ACTIONS = [
  { name: 'nextPoint', label: 'Next point' },
  { name: 'previousPoint', label: 'Previous point' },
];

interface LineChartProps extends ChartAxes {
  /** The text equivalent, with the chart's numbers. */
  description: string;
  /** At least one, with distinct ascending x. */
  points: readonly ChartPoint[];
  /** The readout of a scrubbed point. */
  describePoint: (pointIndex: number) => string;
  color: ColorName;
  band?: ChartBand;
  referenceLines?: readonly ReferenceLine[];
  /** Otherwise only the last point has a marker. */
  marksEveryPoint?: boolean;
  plotHeight?: number;
  xAxisTitle?: string;
}

export function LineChart({
  description,
  points,
  describePoint,
  color,
  band,
  referenceLines = [],
  marksEveryPoint = false,
  plotHeight = 140,
  xAxisTitle,
  ...axes
}: LineChartProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const displayScale = useDisplayScale();
  const { width, onLayout } = useMeasuredWidth();
  const metrics = { ...useChartLabelMetrics(), width, plotHeight: plotHeight * displayScale };
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);

  const layout = calculatePlotLayout(axes, metrics);
  const { top, bottom, lineHeight, getX, getY } = layout;
  const height = bottom + SPACING.sm + lineHeight;
  // `points` can shrink while a point is selected.
  const activeIndex = scrubIndex !== null && scrubIndex < points.length ? scrubIndex : null;
  const activePoint = points[activeIndex ?? points.length - 1];
  const activeX = getX(activePoint.x);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offsetIndex =
      nativeEvent.actionName === 'nextPoint' ? (activeIndex ?? -1) + 1 : (activeIndex ?? 0) - 1;
    const pointIndex = (offsetIndex + points.length) % points.length;
    setScrubIndex(pointIndex);
    announceMessage(describePoint(pointIndex));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      accessibilityActions={POINT_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={onLayout}
    >
      <View style={{ height }}>
        <LineChartFrame
          points={points}
          axes={axes}
          layout={layout}
          band={band}
          referenceLines={referenceLines}
        />
        <LineChartPath
          points={points}
          axes={axes}
          layout={layout}
          color={color}
          onScrub={setScrubIndex}
        />
        <View style={styles.overlay}>
          <Svg width={width} height={height} style={styles.overlay}>
            {activeIndex !== null && (
              <Line x1={activeX} x2={activeX} y1={0} y2={bottom} stroke={colors.text} />
            )}
            {(marksEveryPoint ? points : [activePoint]).map(point => (
              <Circle
                key={point.x}
                cx={getX(point.x)}
                cy={getY(point.y)}
                r={(point === activePoint ? 5.5 : 3.5) * displayScale}
                fill={colors[point === activePoint ? color : 'surface']}
                stroke={colors[point === activePoint ? 'surface' : color]}
                strokeWidth={2}
              />
            ))}
          </Svg>
          {activeIndex !== null && (
            <View style={[styles.readout, { bottom: height - top + SPACING.sm }]}>
              <ChartLabel preset="captionStrong" color="surface" align="center">
                {describePoint(activeIndex)}
              </ChartLabel>
            </View>
          )}
        </View>
      </View>
      {xAxisTitle === undefined ? null : <ChartLabel align="center">{xAxisTitle}</ChartLabel>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  readout: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingVertical: 2,
    borderRadius: RADII.sm,
    backgroundColor: colors.text,
  },
}));
