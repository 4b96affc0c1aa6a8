import { max } from 'd3-array';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { useAnimatedNumber } from '../motion/useAnimatedNumber';
import { type ColorName, useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { ChartLabel, useChartLabelMetrics } from './ChartLabel';

const LABEL_INTERVALS = [1, 2, 5, 10, 20, 25, 50];
const MAX_BAR_WIDTH = 56;
/** In a narrower slot the gap is under a pixel wide, which draws a moiré pattern. */
const MIN_SLOT_WIDTH_WITH_GAP = 5;
const MIN_VISIBLE_BAR_HEIGHT = 1.5;

export interface ChartColumn {
  label: string;
  value: number;
  color: ColorName;
  /** Printed above the bar when every column has room for its own. */
  valueLabel?: string;
  /** Draws a mark across the bar, such as the expected count. */
  markValue?: number;
  /** Emphasizes the axis label. */
  labelColor?: ColorName;
}

interface ColumnChartProps {
  /** The text equivalent, with the chart's numbers. */
  description: string;
  columns: readonly ChartColumn[];
  plotHeight?: number;
  /** Grid lines. The scale extends to the largest tick, value or mark. */
  yTicks?: readonly { value: number; label: string }[];
  xAxisTitle?: string;
}

export function ColumnChart({
  description,
  columns,
  plotHeight = 120,
  yTicks = [],
  xAxisTitle,
}: ColumnChartProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const { characterWidth, lineHeight } = useChartLabelMetrics();
  const displayScale = useDisplayScale();

  function getWidestLabelWidth(labels: readonly (string | undefined)[]): number {
    return (max(labels, label => label?.length) ?? 0) * characterWidth;
  }

  const height = plotHeight * displayScale;
  const values = [
    ...columns.flatMap(column => [column.value, column.markValue ?? 0]),
    ...yTicks.map(tick => tick.value),
  ];
  const pointsPerUnit = height / (max(values) || 1);
  const yAxisWidth =
    yTicks.length > 0
      ? getWidestLabelWidth(yTicks.map(tick => tick.label)) + SPACING.md * displayScale
      : 0;
  const slotWidth = (width - yAxisWidth) / columns.length;
  const barWidth =
    slotWidth < MIN_SLOT_WIDTH_WITH_GAP
      ? slotWidth
      : Math.min(slotWidth * 0.8, MAX_BAR_WIDTH * displayScale);

  const labelWidth = getWidestLabelWidth(columns.map(column => column.label)) + SPACING.xs;
  const labelInterval =
    LABEL_INTERVALS.find(interval => interval * slotWidth >= labelWidth) ?? columns.length;
  // Thinning counts from the emphasized label, so that it is never the one dropped.
  const anchorIndex = Math.max(
    0,
    columns.findIndex(column => column.labelColor),
  );
  const valueLabelWidth = getWidestLabelWidth(columns.map(column => column.valueLabel));
  const showsValueLabels = valueLabelWidth > 0 && valueLabelWidth <= slotWidth;
  const topMargin = showsValueLabels ? lineHeight + SPACING.xs : lineHeight / 2;

  /** Centers a box of the given width on a column. */
  function getCenteredBounds(index: number, boxWidth: number): { left: number; width: number } {
    return { left: yAxisWidth + (index + 0.5) * slotWidth - boxWidth / 2, width: boxWidth };
  }

  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout}>
      <View style={{ height, marginTop: topMargin }}>
        <View style={[styles.gridLine, styles.baseline, { left: yAxisWidth }]} />
        {yTicks.map(tick => (
          <View
            key={tick.value}
            style={[
              styles.tick,
              { height: lineHeight, bottom: tick.value * pointsPerUnit - lineHeight / 2 },
            ]}
          >
            <ChartLabel align="right" style={{ width: yAxisWidth - SPACING.xs }}>
              {tick.label}
            </ChartLabel>
            <View style={[styles.gridLine, { left: yAxisWidth, top: lineHeight / 2 }]} />
          </View>
        ))}
        {columns.map(({ value, color, markValue, valueLabel }, index) => (
          <Fragment key={index}>
            <Bar
              {...getCenteredBounds(index, barWidth)}
              color={color}
              height={value > 0 ? Math.max(value * pointsPerUnit, MIN_VISIBLE_BAR_HEIGHT) : 0}
            />
            {markValue !== undefined && (
              <View
                style={[
                  styles.mark,
                  getCenteredBounds(index, Math.min(slotWidth * 0.92, barWidth + SPACING.sm)),
                  { bottom: markValue * pointsPerUnit - 1.5 },
                ]}
              />
            )}
            {showsValueLabels && (
              <ChartLabel
                preset="axisStrong"
                color="text"
                style={[
                  styles.label,
                  getCenteredBounds(index, valueLabelWidth * 2),
                  { bottom: Math.max(value, markValue ?? 0) * pointsPerUnit + 3 },
                ]}
              >
                {valueLabel}
              </ChartLabel>
            )}
          </Fragment>
        ))}
      </View>
      <View style={[styles.xAxis, { height: lineHeight }]}>
        {columns.map(({ label, labelColor }, index) =>
          (index - anchorIndex) % labelInterval === 0 ? (
            <ChartLabel
              key={index}
              preset={labelColor ? 'axisStrong' : 'axis'}
              color={labelColor ?? 'textMuted'}
              style={[styles.label, getCenteredBounds(index, labelWidth + SPACING.md)]}
            >
              {label}
            </ChartLabel>
          ) : null,
        )}
      </View>
      {xAxisTitle === undefined ? null : (
        <ChartLabel align="center" style={styles.xAxis}>
          {xAxisTitle}
        </ChartLabel>
      )}
    </View>
  );
}

interface BarProps {
  left: number;
  width: number;
  height: number;
  color: ColorName;
}

function Bar({ left, width, height, color }: BarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const animatedHeight = useAnimatedNumber(height);
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  return <Animated.View style={[styles.bar, { left, width, backgroundColor }, heightStyle]} />;
}

const useStyles = createThemedStyles(colors => ({
  tick: { position: 'absolute', left: 0, right: 0 },
  gridLine: { position: 'absolute', right: 0, height: 1, backgroundColor: colors.border },
  baseline: { bottom: -1 },
  bar: { position: 'absolute', bottom: 0, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  mark: { position: 'absolute', height: 3, borderRadius: 2, backgroundColor: colors.primary },
  label: { position: 'absolute', textAlign: 'center' },
  xAxis: { marginTop: SPACING.xs },
}));
