import { rollups } from 'd3-array';
import type { RepeatedSample } from '../../../experiments/repeatedSamples';
import type { CountRange } from '../../../probability/usualRange';

const AXIS_STEP_PERCENTAGE = 10;
const MAX_BIN_COUNT = 50;

export interface PercentageAxis {
  minPercentage: number;
  maxPercentage: number;
}

export interface HistogramBin extends CountRange {
  repeatCount: number;
}

/** The smallest axis in whole steps that holds `probability` and every observed proportion. */
export function calculateSharedAxis(
  samples: readonly RepeatedSample[],
  probability: number,
): PercentageAxis {
  const percentages = samples.flatMap(({ successCounts, sampleSize }) =>
    successCounts.map(successCount => (100 * successCount) / sampleSize),
  );
  const lowStep = Math.floor(Math.min(100 * probability, ...percentages) / AXIS_STEP_PERCENTAGE);
  const highStep = Math.ceil(Math.max(100 * probability, ...percentages) / AXIS_STEP_PERCENTAGE);
  // An impossible or a certain event still gets an axis of one step.
  const minPercentage = Math.min(lowStep * AXIS_STEP_PERCENTAGE, 100 - AXIS_STEP_PERCENTAGE);
  const maxPercentage = Math.max(
    highStep * AXIS_STEP_PERCENTAGE,
    minPercentage + AXIS_STEP_PERCENTAGE,
  );
  return { minPercentage, maxPercentage };
}

/**
 * Returns the non-empty bins in ascending order. Each spans a whole number of success counts, so
 * that none collects more counts than its neighbors, and one is centered on the expected count.
 * The outer bins end at the lowest and highest observed counts.
 */
export function binSuccessCounts(
  { successCounts, sampleSize }: RepeatedSample,
  axis: PercentageAxis,
  probability: number,
): HistogramBin[] {
  const axisCountSpan = (sampleSize * (axis.maxPercentage - axis.minPercentage)) / 100;
  const binWidth = Math.ceil(axisCountSpan / MAX_BIN_COUNT);
  const originCount = Math.round(sampleSize * probability) - Math.floor(binWidth / 2);

  return rollups(
    successCounts,
    repeats => repeats.length,
    successCount => originCount + Math.floor((successCount - originCount) / binWidth) * binWidth,
  ).map(([startCount, repeatCount]) => ({
    minCount: Math.max(startCount, successCounts[0]),
    maxCount: Math.min(startCount + binWidth - 1, successCounts[successCounts.length - 1]),
    repeatCount,
  }));
}
