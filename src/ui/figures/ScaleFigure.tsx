import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { ChartLabel, useChartLabelMetrics } from '../charts/ChartLabel';
import { getSectorPath } from '../illustrations/shapeGeometry';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { useColors } from '../theme/colors';
import { SPACING } from '../theme/dimensions';

const MARK_RADIUS = 15;
const AXIS_HEIGHT = 2 * (MARK_RADIUS + SPACING.xs);
const MAX_LABEL_LENGTH = 11;

export interface ScaleMark {
  label: string;
  value: number;
}

/** The probability scale from 0 to 1. Each mark is a disc filled to its value. */
export function ScaleFigure({ marks }: { marks: readonly ScaleMark[] }): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const { characterWidth, lineHeight } = useChartLabelMetrics();
  const labelWidth = MAX_LABEL_LENGTH * characterWidth;
  const labelHeight = 2 * lineHeight;
  const inset = labelWidth / 2 - SPACING.sm;

  function getX(value: number): number {
    return inset + value * (width - 2 * inset);
  }

  return (
    <View style={{ height: AXIS_HEIGHT + 2 * labelHeight }} onLayout={onLayout}>
      <Svg width={width} height={AXIS_HEIGHT} style={{ marginTop: labelHeight }}>
        <G transform={`translate(0 ${AXIS_HEIGHT / 2})`}>
          <Line x1={getX(0)} x2={getX(1)} stroke={colors.primaryMuted} strokeWidth={4} />
          {marks.map(({ value }) => (
            <G key={value} transform={`translate(${getX(value)} 0)`}>
              <Circle
                r={MARK_RADIUS}
                fill={colors.surface}
                stroke={colors.primary}
                strokeWidth={2}
              />
              <Path d={getSectorPath(0, value, MARK_RADIUS)} fill={colors.primary} />
            </G>
          ))}
        </G>
      </Svg>
      {marks.map(({ label, value }, index) => (
        <View
          key={value}
          style={[
            index % 2 === 0 ? styles.lowerLabel : styles.upperLabel,
            { left: getX(value) - labelWidth / 2, width: labelWidth },
          ]}
        >
          <ChartLabel preset="axisStrong" color="primary" align="center">
            {value}
          </ChartLabel>
          <ChartLabel color="text" align="center">
            {label}
          </ChartLabel>
        </View>
      ))}
    </View>
  );
}

// Labels alternate sides, so that neighbors do not overlap on a narrow screen.
const styles = StyleSheet.create({
  lowerLabel: { position: 'absolute', bottom: 0 },
  upperLabel: { position: 'absolute', top: 0, flexDirection: 'column-reverse' },
});
