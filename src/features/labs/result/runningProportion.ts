import { nice, ticks } from 'd3-array';
import { type Checkpoint, getCheckpoints } from '../../../experiments/checkpoints';
import type { ExperimentRun } from '../../../experiments/experimentRun';
import { formatInteger, formatPercentage } from '../../../format/formatNumber';
import { createRatio } from '../../../probability/ratio';
import { calculateUsualBand } from '../../../probability/usualBand';
import type { ChartBand } from '../../../ui/charts/LineChartFrame';
import type { ChartAxes, ChartPoint, ChartTick } from '../../../ui/charts/lineChartLayout';

const Y_TICK_COUNT = 4;
/** From this proportion up, a percentage is printed in steps of 0.01%. Below it, in finer ones. */
const PERCENTAGE_STEP = 1e-4;
const TICK_DENOMINATOR = 1e8;

interface RunningProportion {
  checkpoints: Checkpoint[];
  /** One per checkpoint. x is log10(trialCount). */
  points: ChartPoint[];
  usualRanges: ChartBand['ranges'];
  axes: ChartAxes;
}

export function calculateRunningProportion(run: ExperimentRun): RunningProportion {
  const { theoreticalP } = run.config;
  // The first trials swing between 0% and 100%, which would flatten the rest of a long run.
  const firstTrialCount = run.sampleSize >= 100 ? 10 : 1;
  const checkpoints = getCheckpoints(run).filter(({ trialCount }) => trialCount >= firstTrialCount);
  const points = checkpoints.map(({ trialCount, successCount }) => ({
    x: Math.log10(trialCount),
    y: successCount / trialCount,
  }));
  const trialCounts = checkpoints.map(({ trialCount }) => trialCount);
  const usualRanges = calculateUsualBand(trialCounts, theoreticalP);
  const [minX, maxX] = [points[0].x, points[points.length - 1].x];
  // Powers of ten, with their doubles and halves on an axis shorter than two decades.
  const xTickPattern = maxX - minX < 2 ? /^[125]0*$/ : /^10*$/;
  const axes: ChartAxes = {
    xDomain: [minX, maxX],
    xTicks: trialCounts
      .filter(trialCount => trialCount === run.sampleSize || xTickPattern.test(String(trialCount)))
      .map(trialCount => ({ value: Math.log10(trialCount), label: formatInteger(trialCount) })),
    yTicks: createPercentageTicks([
      theoreticalP,
      run.estimate ?? theoreticalP,
      ...points.map(({ y }) => y),
      ...usualRanges.flatMap(({ minY, maxY }) => [minY, maxY]),
    ]),
  };
  return { checkpoints, points, usualRanges, axes };
}

/** Round percentages from 0% to 100% that enclose `proportions`. */
function createPercentageTicks(proportions: readonly number[]): ChartTick[] {
  const [lowest, highest] = [Math.min(...proportions), Math.max(...proportions)];
  // Ticks must be far enough apart to print differently.
  const minSpan =
    Y_TICK_COUNT * (highest < PERCENTAGE_STEP ? 1 / TICK_DENOMINATOR : PERCENTAGE_STEP);
  const start = Math.min(lowest, 1 - minSpan);
  const [minY, maxY] =
    lowest === highest ? [0, 1] : nice(start, Math.max(highest, start + minSpan), Y_TICK_COUNT);
  return ticks(minY, maxY, Y_TICK_COUNT).map(value => ({
    value,
    label: formatPercentage(createRatio(Math.round(value * TICK_DENOMINATOR), TICK_DENOMINATOR)),
  }));
}
