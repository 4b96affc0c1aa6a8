import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { ChartLabel, useChartLabelMetrics } from '../charts/ChartLabel';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { useAnimatedNumber } from '../motion/useAnimatedNumber';
import { OBJECT_COLORS, useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { AccessibleImage } from './AccessibleImage';

const MAX_SIDE = 220;
const GRID_DIVISION_COUNT = 10;

interface UnitSquareProps {
  description: string;
  /** The event that takes a share of the width. */
  column: { probability: number; label: string };
  /** The event that takes a share of the height. */
  row: { probability: number; label: string };
  overlapLabel: string;
}

/** Two independent events as strips of a square, whose overlap has the area of their product. */
export function UnitSquare({
  description,
  column,
  row,
  overlapLabel,
}: UnitSquareProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const { characterWidth, lineHeight } = useChartLabelMetrics();
  const labelHeight = lineHeight + SPACING.sm;
  const side = Math.min(width - labelHeight, MAX_SIDE * useDisplayScale());
  const overlapLabelWidth = overlapLabel.length * characterWidth + SPACING.lg;
  const gridPath = range(1, GRID_DIVISION_COUNT)
    .map(index => (index * side) / GRID_DIVISION_COUNT)
    .map(offset => `M${offset} 0V${side}M0 ${offset}H${side}`)
    .join('');

  const columnWidth = useAnimatedNumber(column.probability * side);
  const rowHeight = useAnimatedNumber(row.probability * side);
  const columnStyle = useAnimatedStyle(() => ({ width: columnWidth.get() }));
  const rowStyle = useAnimatedStyle(() => ({ height: rowHeight.get() }));
  const overlapStyle = useAnimatedStyle(() => ({
    width: columnWidth.get(),
    height: rowHeight.get(),
  }));
  const overlapLabelStyle = useAnimatedStyle(() => {
    const isTooNarrow = columnWidth.get() < overlapLabelWidth + SPACING.sm;
    const isTooShort = rowHeight.get() < labelHeight + SPACING.sm;
    // A label that would hide the overlap moves beside it.
    const x = isTooNarrow
      ? columnWidth.get() + SPACING.xs
      : (columnWidth.get() - overlapLabelWidth) / 2;
    const y = isTooShort ? rowHeight.get() + SPACING.xs : (rowHeight.get() - labelHeight) / 2;
    return {
      transform: [{ translateX: clamp(x, 0, side - overlapLabelWidth) }, { translateY: y }],
    };
  });

  return (
    <AccessibleImage description={description} style={styles.diagram} onLayout={onLayout}>
      <View style={[styles.centered, { width: labelHeight, height: side }]}>
        <View style={[styles.rotated, { width: side }]}>
          <ChartLabel preset="label" color="text" align="right" numberOfLines={1}>
            {row.label}
          </ChartLabel>
        </View>
      </View>
      <View style={[styles.labeledSquare, { width: side }]}>
        <ChartLabel preset="label" color="text">
          {column.label}
        </ChartLabel>
        <View style={[styles.square, { height: side }]}>
          <Animated.View style={[styles.column, columnStyle]} />
          <Animated.View style={[styles.row, rowStyle]} />
          <Animated.View style={[styles.overlap, overlapStyle]} />
          <Svg width={side} height={side} style={StyleSheet.absoluteFill}>
            <Path d={gridPath} stroke={colors.surface} strokeOpacity={0.75} />
          </Svg>
          <Animated.View
            style={[
              styles.centered,
              styles.overlapLabel,
              { width: overlapLabelWidth, height: labelHeight },
              overlapLabelStyle,
            ]}
          >
            <ChartLabel preset="captionStrong" color="primary">
              {overlapLabel}
            </ChartLabel>
          </Animated.View>
        </View>
      </View>
    </AccessibleImage>
  );
}

const useStyles = createThemedStyles(colors => ({
  diagram: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '-90deg' }] },
  labeledSquare: { gap: SPACING.xs },
  square: { overflow: 'hidden', borderRadius: 8, backgroundColor: colors.surfaceMuted },
  column: {
    position: 'absolute',
    height: '100%',
    opacity: 0.45,
    backgroundColor: OBJECT_COLORS.blue,
  },
  row: { position: 'absolute', width: '100%', opacity: 0.6, backgroundColor: OBJECT_COLORS.pink },
  overlap: { position: 'absolute', backgroundColor: colors.primary },
  overlapLabel: { position: 'absolute', borderRadius: RADII.full, backgroundColor: colors.surface },
}));
