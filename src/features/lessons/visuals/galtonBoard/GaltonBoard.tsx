import { range, sum } from 'd3-array';
import { type ReactElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { formatInteger } from '../../../../format/formatNumber';
import { approximateBinomialDistribution } from '../../../../probability/binomial';
import { createRatio } from '../../../../probability/ratio';
import { ChartLabel, useChartLabelMetrics } from '../../../../ui/charts/ChartLabel';
import { AccessibleImage } from '../../../../ui/diagrams/AccessibleImage';
import { useFittedFontSize } from '../../../../ui/diagrams/useFittedFontSize';
import { useMeasuredWidth } from '../../../../ui/layout/useMeasuredWidth';
import { DURATIONS_MS, useAnimatedNumber } from '../../../../ui/motion/useAnimatedNumber';
import { useColors } from '../../../../ui/theme/colors';
import { createThemedStyles } from '../../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../../ui/theme/dimensions';
import { BIN_HEIGHT, BIN_TOP, BOARD_HEIGHT, PEG_RADIUS, getPegPosition } from './boardGeometry';
import { BIN_COUNT, type DroppedBall, ROW_COUNT } from './boardState';
import { FallingBall } from './FallingBall';

const BIN_PROBABILITIES = approximateBinomialDistribution(ROW_COUNT, createRatio(1, 2));
/** The outline is scaled to at least this many balls, so that the first few do not flatten it. */
const MIN_OUTLINE_BALL_COUNT = 24;
const BIN_INSET = 1.5;

interface GaltonBoardProps {
  binCounts: readonly number[];
  fallingBalls: readonly DroppedBall[];
  onLand: (ballId: number) => void;
}

export function GaltonBoard({ binCounts, fallingBalls, onLand }: GaltonBoardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const { lineHeight } = useChartLabelMetrics();
  const binWidth = width / BIN_COUNT;
  const maxCountLength = formatInteger(Math.max(...binCounts)).length;
  const countFontSize = useFittedFontSize('axisStrong', maxCountLength, binWidth - 4 * BIN_INSET);

  const outlineBallCount = Math.max(sum(binCounts), MIN_OUTLINE_BALL_COUNT);
  const outlineCounts = BIN_PROBABILITIES.map(probability => probability * outlineBallCount);
  const heightPerBall =
    (BIN_HEIGHT - lineHeight - SPACING.sm) / Math.max(...outlineCounts, ...binCounts);
  const outlineSteps = outlineCounts.map(
    (count, binIndex) => `V${BOARD_HEIGHT - count * heightPerBall}H${(binIndex + 1) * binWidth}`,
  );

  return (
    <AccessibleImage
      description={`A board of ${ROW_COUNT} rows of pegs. Balls in bins 0 to ${ROW_COUNT}: ${binCounts.join(', ')}`}
      onLayout={onLayout}
    >
      <View style={styles.board}>
        <MemoizedPegsAndBins binWidth={binWidth} />
        {fallingBalls.map(ball => (
          <FallingBall key={ball.id} ball={ball} binWidth={binWidth} onLand={onLand} />
        ))}
        <View style={styles.bins}>
          {binCounts.map((count, binIndex) => (
            <BinContents
              key={binIndex}
              count={count}
              height={count * heightPerBall}
              fontSize={countFontSize}
            />
          ))}
        </View>
        <Svg width={width} height={BOARD_HEIGHT + 1} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 ${BOARD_HEIGHT}${outlineSteps.join('')}`}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.binLabels}>
        {range(BIN_COUNT).map(binIndex => (
          <ChartLabel key={binIndex} style={styles.binLabel}>
            {binIndex}
          </ChartLabel>
        ))}
      </View>
      <ChartLabel align="center">Bounces to the right</ChartLabel>
    </AccessibleImage>
  );
}

function PegsAndBins({ binWidth }: { binWidth: number }): ReactElement {
  const colors = useColors();
  const pegs = range(ROW_COUNT).flatMap(rowIndex =>
    range(rowIndex + 1).map(pegIndex => getPegPosition(rowIndex, pegIndex)),
  );
  return (
    <Svg width={BIN_COUNT * binWidth} height={BOARD_HEIGHT} style={StyleSheet.absoluteFill}>
      {pegs.map(({ x, y }, index) => (
        <Circle key={index} cx={x * binWidth} cy={y} r={PEG_RADIUS} fill={colors.borderStrong} />
      ))}
      {range(BIN_COUNT).map(binIndex => (
        <Rect
          key={binIndex}
          x={binIndex * binWidth + BIN_INSET}
          y={BIN_TOP}
          width={binWidth - 2 * BIN_INSET}
          height={BIN_HEIGHT}
          rx={4}
          fill={colors.surfaceMuted}
        />
      ))}
    </Svg>
  );
}

const MemoizedPegsAndBins = memo(PegsAndBins);

interface BinContentsProps {
  count: number;
  height: number;
  fontSize: number;
}

function BinContents({ count, height, fontSize }: BinContentsProps): ReactElement {
  const styles = useStyles();
  const animatedHeight = useAnimatedNumber(height, { durationMs: DURATIONS_MS.short });
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  return (
    <View style={styles.bin}>
      <ChartLabel preset="axisStrong" color="observed" align="center" style={{ fontSize }}>
        {count > 0 ? formatInteger(count) : ''}
      </ChartLabel>
      <Animated.View style={[styles.bar, heightStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  board: { height: BOARD_HEIGHT, justifyContent: 'flex-end' },
  bins: { flexDirection: 'row', height: BIN_HEIGHT },
  bin: { flex: 1, justifyContent: 'space-between', paddingTop: 2, paddingHorizontal: BIN_INSET },
  bar: { borderRadius: 4, backgroundColor: colors.observedMuted },
  binLabels: { flexDirection: 'row', marginTop: SPACING.xs },
  binLabel: { flex: 1, textAlign: 'center' },
}));
