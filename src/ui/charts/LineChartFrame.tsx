import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { type ColorName, useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { ChartLabel } from './ChartLabel';
import {
  type ChartAxes,
  type ChartPoint,
  type PlotLayout,
  type ReferenceLine,
  positionReferenceLabels,
  selectVisibleXTicks,
} from './lineChartLayout';

const DASH_LENGTHS = { dashed: [5, 5], dotted: [0.1, 4.5] };

interface BandRange {
  x: number;
  minY: number;
  maxY: number;
}

export interface ChartBand {
  color: ColorName;
  ranges: readonly BandRange[];
}

interface LineChartFrameProps {
  /** The line that reference labels keep clear of. */
  points?: readonly ChartPoint[];
  axes: ChartAxes;
  layout: PlotLayout;
  band?: ChartBand;
  referenceLines: readonly ReferenceLine[];
}

/** Everything behind the line. The y axis of react-native-wagmi-charts is 13 px off, so it is not used. */
export function LineChartFrame({
  points = [],
  axes,
  layout,
  band,
  referenceLines,
}: LineChartFrameProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const displayScale = useDisplayScale();
  const { width, left, right, bottom, lineHeight, characterWidth, getX, getY } = layout;
  const createBandPath = area<BandRange>(
    range => getX(range.x),
    range => getY(range.minY),
    range => getY(range.maxY),
  );

  function getLineEnds(value: number): Record<'x1' | 'x2' | 'y1' | 'y2', number> {
    return { x1: left, x2: right, y1: getY(value), y2: getY(value) };
  }

  return (
    <>
      <Svg width={width} height={bottom + lineHeight} style={styles.positioned}>
        {band && <Path d={createBandPath(band.ranges) ?? ''} fill={colors[band.color]} />}
        {axes.yTicks.map(({ value }) => (
          <Line key={value} {...getLineEnds(value)} stroke={colors.border} />
        ))}
        {referenceLines.map(({ label, value, color, pattern }) => (
          <Line
            key={label}
            {...getLineEnds(value)}
            stroke={colors[color]}
            strokeWidth={2 * displayScale}
            strokeLinecap="round"
            strokeDasharray={DASH_LENGTHS[pattern].map(length => length * displayScale)}
          />
        ))}
      </Svg>
      {axes.yTicks.map(({ value, label }) => (
        <ChartLabel
          key={value}
          style={[
            styles.positioned,
            { right: width - left + SPACING.xs * 1.5, top: getY(value) - lineHeight / 2 },
          ]}
        >
          {label}
        </ChartLabel>
      ))}
      {selectVisibleXTicks(axes.xTicks, layout).map(({ value, label }) => {
        const labelWidth = (label.length + 1.5) * characterWidth;
        return (
          <ChartLabel
            key={value}
            align="center"
            style={[
              styles.positioned,
              { left: getX(value) - labelWidth / 2, top: bottom + SPACING.sm, width: labelWidth },
            ]}
          >
            {label}
          </ChartLabel>
        );
      })}
      {positionReferenceLabels(referenceLines, points, layout).map(({ line, bounds }) => (
        <View key={line.label} style={[styles.referenceLabelBounds, bounds]}>
          <ChartLabel preset="axisStrong" color={line.color} style={styles.referenceLabel}>
            {line.label}
          </ChartLabel>
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  positioned: { position: 'absolute' },
  referenceLabelBounds: { position: 'absolute', alignItems: 'flex-end' },
  referenceLabel: { paddingHorizontal: 3, borderRadius: 4, backgroundColor: colors.surface },
}));
