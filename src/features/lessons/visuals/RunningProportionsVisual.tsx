import { range } from 'd3-array';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Polyline } from 'react-native-svg';
import {
  type Checkpoint,
  CHECKPOINT_TRIAL_COUNTS,
  getCheckpoints,
} from '../../../experiments/checkpoints';
import type { RandomNumberGenerator } from '../../../experiments/experiment';
import { createBinaryExperiment } from '../../../experiments/labs/binary';
import { createSimulation } from '../../../experiments/simulation';
import {
  formatInteger,
  formatPercentage,
  formatPointDifference,
} from '../../../format/formatNumber';
import { convertToNumber, createRatio } from '../../../probability/ratio';
import { calculateUsualBand } from '../../../probability/usualBand';
import { useServices } from '../../../services/ServicesProvider';
import { LegendItem } from '../../../ui/charts/LegendItem';
import { type ChartBand, LineChartFrame } from '../../../ui/charts/LineChartFrame';
import type { ChartAxes, ReferenceLine } from '../../../ui/charts/lineChartLayout';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { DURATIONS_MS, useAnimatedNumber } from '../../../ui/motion/useAnimatedNumber';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { useColors } from '../../../ui/theme/colors';
import { ActionHeader } from './ActionHeader';
import { SliderRow } from './SliderRow';
import { usePlotLayout } from './usePlotLayout';
import { VisualFrame } from './VisualFrame';

const PERSON_COUNT = 20;
const MAX_FLIP_COUNT = 1000;
/** The slider's positions. Each is a checkpoint of the simulation. */
const FLIP_COUNTS = [10, 14, 20, 30, 50, 70, 100, 140, 200, 300, 500, 700, MAX_FLIP_COUNT];
const PLOT_HEIGHT = 210;
const SPREAD_MARK_WIDTH = 5;

const AXES: ChartAxes = {
  xDomain: [0, Math.log10(MAX_FLIP_COUNT)],
  xTicks: ['1 flip', '10', '100', '1,000'].map((label, exponent) => ({ value: exponent, label })),
  yTicks: [0, 0.25, 0.5, 0.75, 1].map(value => ({ value, label: `${value * 100}%` })),
};

/** The 50% tick names this line; a label of its own would lie under the twenty others. */
const HALF_LINE: ReferenceLine = { value: 0.5, label: '', color: 'primary', pattern: 'dashed' };

function simulatePeople(generateRandomNumber: RandomNumberGenerator): Checkpoint[][] {
  const coin = createBinaryExperiment({ probability: '1/2' });
  return range(PERSON_COUNT).map(() => {
    const simulation = createSimulation(coin, generateRandomNumber);
    simulation.advance(MAX_FLIP_COUNT);
    return getCheckpoints(simulation.getTally());
  });
}

function createUsualBand(): ChartBand {
  const flipCounts = CHECKPOINT_TRIAL_COUNTS.filter(count => count <= MAX_FLIP_COUNT);
  return { color: 'primarySoft', ranges: calculateUsualBand(flipCounts, 0.5) };
}

export function RunningProportionsVisual(): ReactElement {
  const { generateRandomNumber } = useServices();
  const [people, setPeople] = useState(() => simulatePeople(generateRandomNumber));
  const [flipCountIndex, setFlipCountIndex] = useState(0);

  const flipCount = FLIP_COUNTS[flipCountIndex];
  const headCounts = people
    .flat()
    .filter(checkpoint => checkpoint.trialCount === flipCount)
    .map(checkpoint => checkpoint.successCount);
  const minShare = createRatio(Math.min(...headCounts), flipCount);
  const maxShare = createRatio(Math.max(...headCounts), flipCount);
  const flipsText = `${formatInteger(flipCount)} flips`;
  const spreadText = `${formatPercentage(minShare)} to ${formatPercentage(maxShare)} heads`;

  return (
    <VisualFrame
      readout={<FormulaBlock lines={[spreadText]} />}
      summary={`After ${flipsText}, the lines span ${formatPointDifference(maxShare, minShare)}.`}
    >
      <ActionHeader
        icon={RefreshCw}
        label="Flip again"
        onPress={() => setPeople(simulatePeople(generateRandomNumber))}
      >
        <LegendItem label="Usual range (95%)" color="primarySoft" swatch="area" />
      </ActionHeader>
      <ProportionsPlot
        description={`${PERSON_COUNT} lines, one for each person. After ${flipsText} they range from ${spreadText}.`}
        people={people}
        flipCount={flipCount}
        minShare={convertToNumber(minShare)}
        maxShare={convertToNumber(maxShare)}
      />
      <SliderRow
        label="Flips"
        caption={flipsText}
        captionWidth={88}
        value={flipCountIndex}
        valueText={flipsText}
        minValue={0}
        maxValue={FLIP_COUNTS.length - 1}
        onChange={setFlipCountIndex}
      />
    </VisualFrame>
  );
}

interface ProportionsPlotProps {
  description: string;
  people: readonly Checkpoint[][];
  flipCount: number;
  minShare: number;
  maxShare: number;
}

/** Every line is drawn in full, and an animated clip reveals it up to `flipCount`. */
function ProportionsPlot({
  description,
  people,
  flipCount,
  minShare,
  maxShare,
}: ProportionsPlotProps): ReactElement {
  const colors = useColors();
  const { layout, height, onLayout } = usePlotLayout(AXES, PLOT_HEIGHT);
  const { width, left, getX, getY } = layout;
  const band = useMemo(createUsualBand, []);

  const durationMs = DURATIONS_MS.long;
  const endX = useAnimatedNumber(getX(Math.log10(flipCount)), { initialValue: left, durationMs });
  const topY = useAnimatedNumber(getY(maxShare), { initialValue: getY(1), durationMs });
  const bottomY = useAnimatedNumber(getY(minShare), { initialValue: getY(0), durationMs });
  const clipStyle = useAnimatedStyle(() => ({ width: endX.get() }));
  const spreadStyle = useAnimatedStyle(() => ({
    height: bottomY.get() - topY.get(),
    transform: [{ translateX: endX.get() }, { translateY: topY.get() }],
  }));

  return (
    <AccessibleImage description={description} style={{ height }} onLayout={onLayout}>
      <LineChartFrame axes={AXES} layout={layout} band={band} referenceLines={[HALF_LINE]} />
      <Animated.View style={[styles.clip, { height }, clipStyle]}>
        <Svg width={width} height={height} style={styles.lines}>
          {people.map((checkpoints, personIndex) => (
            <Polyline
              key={personIndex}
              points={checkpoints.flatMap(({ trialCount, successCount }) => [
                getX(Math.log10(trialCount)),
                getY(successCount / trialCount),
              ])}
              fill="none"
              stroke={colors.observed}
              strokeOpacity={0.45}
              strokeWidth={1.25}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.spreadMark, { backgroundColor: colors.text }, spreadStyle]} />
    </AccessibleImage>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  lines: { position: 'absolute' },
  spreadMark: {
    position: 'absolute',
    left: -SPREAD_MARK_WIDTH / 2,
    width: SPREAD_MARK_WIDTH,
    borderRadius: SPREAD_MARK_WIDTH / 2,
  },
});
