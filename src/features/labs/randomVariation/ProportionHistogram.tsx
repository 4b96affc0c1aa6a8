import { max, range, ticks } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { RepeatedSample } from '../../../experiments/repeatedSamples';
import { formatPercentage } from '../../../format/formatNumber';
import { convertToNumber, type Ratio } from '../../../probability/ratio';
import type { CountRange } from '../../../probability/usualRange';
import { ChartLabel, useChartLabelMetrics } from '../../../ui/charts/ChartLabel';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { useMeasuredWidth } from '../../../ui/layout/useMeasuredWidth';
import { useAnimatedNumber } from '../../../ui/motion/useAnimatedNumber';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/dimensions';
import type { HistogramBin, PercentageAxis } from './sampleHistogram';

const MAX_BAR_WIDTH = 14;
const MIN_BAR_SIZE = 2;
const BAR_GAP = 1;
const AXIS_INSET = 14;
const DASH_LENGTH = 4;
const Y_LABEL_LENGTH = 3;
const X_TICK_SPACING_CHARACTERS = 7;

interface HorizontalBounds {
  left: number;
  width: number;
}

interface ProportionHistogramProps {
  /** The text equivalent, with the chart's numbers. */
  description: string;
  sample: RepeatedSample;
  bins: readonly HistogramBin[];
  axis: PercentageAxis;
  theoretical: Ratio;
  plotHeight: number;
}

/** Repeats by observed proportion. Unlike a ColumnChart's, its x axis is continuous. */
export function ProportionHistogram({
  description,
  sample,
  bins,
  axis,
  theoretical,
  plotHeight,
}: ProportionHistogramProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const { characterWidth, lineHeight } = useChartLabelMetrics();
  const yAxisWidth = Y_LABEL_LENGTH * characterWidth + SPACING.sm;
  const axisLength = width - yAxisWidth - 2 * AXIS_INSET;
  const maxRepeatCount = max(bins, bin => bin.repeatCount) ?? 1;
  const pointsPerRepeat = (plotHeight - lineHeight / 2) / maxRepeatCount;

  function getX(percentage: number): number {
    const share = (percentage - axis.minPercentage) / (axis.maxPercentage - axis.minPercentage);
    return yAxisWidth + AXIS_INSET + share * axisLength;
  }

  /** A success count takes its share of the axis, up to MAX_BAR_WIDTH. */
  function getRangeBounds({ minCount, maxCount }: CountRange): HorizontalBounds {
    const percentagePerCount = 100 / sample.sampleSize;
    const countWidth =
      bins.length === 1
        ? MAX_BAR_WIDTH
        : Math.min(getX(percentagePerCount) - getX(0), MAX_BAR_WIDTH);
    const minX = getX(minCount * percentagePerCount);
    const maxX = getX(maxCount * percentagePerCount);
    return { left: minX - countWidth / 2, width: maxX - minX + countWidth };
  }

  /** Centers a label on its position, but keeps it inside the chart. */
  function getLabelBounds(percentage: number, label: string): HorizontalBounds {
    const labelWidth = (label.length + 1.5) * characterWidth;
    const maxLeft = width + SPACING.md - labelWidth;
    return {
      left: Math.max(-SPACING.md, Math.min(getX(percentage) - labelWidth / 2, maxLeft)),
      width: labelWidth,
    };
  }

  const theoreticalPercentage = 100 * convertToNumber(theoretical);
  const theoreticalLabel = `Theoretical: ${formatPercentage(theoretical)}`;
  const xTicks = ticks(
    axis.minPercentage,
    axis.maxPercentage,
    axisLength / (X_TICK_SPACING_CHARACTERS * characterWidth),
  );

  return (
    <AccessibleImage description={description} style={styles.chart} onLayout={onLayout}>
      <View style={{ height: lineHeight + DASH_LENGTH }}>
        <ChartLabel
          preset="axisStrong"
          color="primary"
          style={[styles.xLabel, getLabelBounds(theoreticalPercentage, theoreticalLabel)]}
        >
          {theoreticalLabel}
        </ChartLabel>
      </View>
      <View style={{ height: plotHeight }}>
        <View style={[styles.middleBand, getRangeBounds(sample.middleRange)]} />
        {[0, maxRepeatCount].map(repeatCount => (
          <View
            key={repeatCount}
            style={[
              styles.yTick,
              { height: lineHeight, bottom: repeatCount * pointsPerRepeat - lineHeight / 2 },
            ]}
          >
            <ChartLabel align="right" style={{ width: yAxisWidth - SPACING.xs }}>
              {repeatCount}
            </ChartLabel>
            <View style={styles.gridLine} />
          </View>
        ))}
        <View style={[styles.theoreticalLine, { left: getX(theoreticalPercentage) - 1 }]}>
          {range(0, plotHeight, 2 * DASH_LENGTH).map(top => (
            <View key={top} style={styles.dash} />
          ))}
        </View>
        {bins.map(bin => (
          <Bar
            key={bin.minCount}
            bounds={getRangeBounds(bin)}
            height={Math.max(bin.repeatCount * pointsPerRepeat, MIN_BAR_SIZE)}
          />
        ))}
      </View>
      <View style={[styles.xAxis, { height: lineHeight }]}>
        {xTicks.map(percentage => (
          <ChartLabel
            key={percentage}
            style={[styles.xLabel, getLabelBounds(percentage, `${percentage}%`)]}
          >
            {`${percentage}%`}
          </ChartLabel>
        ))}
      </View>
    </AccessibleImage>
  );
}

function Bar({ bounds, height }: { bounds: HorizontalBounds; height: number }): ReactElement {
  const styles = useStyles();
  const animatedHeight = useAnimatedNumber(height);
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  const barBounds = {
    left: bounds.left + BAR_GAP / 2,
    width: Math.max(bounds.width - BAR_GAP, MIN_BAR_SIZE),
  };
  return <Animated.View style={[styles.bar, barBounds, heightStyle]} />;
}

const useStyles = createThemedStyles(colors => ({
  chart: { marginVertical: -SPACING.xs },
  middleBand: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.observedSoft },
  yTick: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  bar: {
    position: 'absolute',
    bottom: 0,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.observed,
  },
  theoreticalLine: {
    position: 'absolute',
    top: -DASH_LENGTH,
    bottom: -DASH_LENGTH,
    justifyContent: 'space-between',
  },
  dash: { width: 2, height: DASH_LENGTH, backgroundColor: colors.primary },
  xAxis: { marginTop: SPACING.sm },
  xLabel: { position: 'absolute', textAlign: 'center' },
}));
