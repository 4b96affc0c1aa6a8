import { nice, ticks } from 'd3-array';
import { formatInteger, formatPercentage } from '../../../format/formatNumber';
import { createRatio } from '../../../probability/ratio';
import type { ChartColumn } from '../../../ui/charts/ColumnChart';
import type { BinomialResult } from '../modes/binomial';

const MAX_UNCROPPED_TRIAL_COUNT = 30;
/** A bar below this share of the tallest one is less than a point high. */
const MIN_RELATIVE_HEIGHT = 1 / 200;
/** A cropped axis starts and ends on a multiple of this, so that its labels are round numbers. */
const CROP_STEP = 10;
const Y_TICK_COUNT = 3;

interface BinomialChart {
  columns: ChartColumn[];
  yTicks: { value: number; label: string }[];
  caption: string;
}

function findDrawnCounts(distribution: readonly number[], peak: number): [number, number] {
  const trialCount = distribution.length - 1;
  if (trialCount <= MAX_UNCROPPED_TRIAL_COUNT) {
    return [0, trialCount];
  }
  const isVisible = distribution.map(probability => probability >= peak * MIN_RELATIVE_HEIGHT);
  const firstCount = Math.floor((isVisible.indexOf(true) - 1) / CROP_STEP) * CROP_STEP;
  const lastCount = Math.ceil((isVisible.lastIndexOf(true) + 1) / CROP_STEP) * CROP_STEP;
  return [Math.max(firstCount, 0), Math.min(lastCount, trialCount)];
}

export function createBinomialChart({ distribution, range }: BinomialResult): BinomialChart {
  const peak = Math.max(...distribution);
  const [firstCount, lastCount] = findDrawnCounts(distribution, peak);
  const columns = distribution.slice(firstCount, lastCount + 1).map((value, index): ChartColumn => {
    const successCount = firstCount + index;
    const isInRange = successCount >= range.minCount && successCount <= range.maxCount;
    return {
      label: formatInteger(successCount),
      value,
      color: isInRange ? 'primary' : 'primaryMuted',
    };
  });

  const rangeSentence = columns.some(column => column.color === 'primary')
    ? 'The highlighted bars make up the answer.'
    : 'Your range lies beyond this chart.';
  const cropSentence = `Counts outside ${formatInteger(firstCount)} to ${formatInteger(lastCount)} are too unlikely to draw.`;
  return {
    columns,
    yTicks: ticks(...nice(0, peak, Y_TICK_COUNT), Y_TICK_COUNT).map(value => ({
      value,
      label: formatPercentage(createRatio(Math.round(value * 1000), 1000)),
    })),
    caption:
      columns.length < distribution.length ? `${rangeSentence} ${cropSentence}` : rangeSentence,
  };
}
