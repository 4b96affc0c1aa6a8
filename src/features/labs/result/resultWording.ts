import type Fraction from 'fraction.js';
import type { RunAnalysis } from '../../../experiments/analyzeRun';
import type { Checkpoint } from '../../../experiments/checkpoints';
import type { ExperimentRun } from '../../../experiments/experimentRun';
import {
  formatInteger,
  formatPercentage,
  formatPointDifference,
} from '../../../format/formatNumber';
import { calculateComplement, createRatio } from '../../../probability/ratio';
import { calculateUsualRange } from '../../../probability/usualRange';
import { describeCertainty, formatExpectedCount } from '../theoreticalText';

export function describeEstimate(estimate: Fraction, theoretical: Fraction): string {
  if (estimate.equals(theoretical)) {
    return 'Your estimate was exactly right.';
  }
  return `Your estimate was ${estimate.gt(theoretical) ? 'high' : 'low'}.`;
}

export function describeObserved({ observed, theoretical }: RunAnalysis): string {
  return observed.equals(theoretical)
    ? 'The trials matched theory exactly.'
    : `The trials landed ${formatPointDifference(observed, theoretical)} from theory.`;
}

/** Explains an observed value of 0% or 100%; null for any other. */
export function describeExtremeResult(
  { observed, theoretical }: RunAnalysis,
  sampleSize: number,
): string | null {
  const trialsText = `${formatInteger(sampleSize)} trials`;
  if (observed.equals(theoretical)) {
    return describeCertainty(theoretical);
  }
  if (observed.equals(0)) {
    return `It never happened, but it is not impossible. Successes expected in ${trialsText}: ${formatExpectedCount(theoretical, sampleSize)}.`;
  }
  if (observed.equals(1)) {
    return `It happened every time, but it is not certain. Failures expected in ${trialsText}: ${formatExpectedCount(calculateComplement(theoretical), sampleSize)}.`;
  }
  return null;
}

export function describeUsualRange(
  { sampleSize, successes, config }: ExperimentRun,
  theoretical: Fraction,
): string {
  if (theoretical.equals(0) || theoretical.equals(1)) {
    return `Every run ends on ${formatPercentage(theoretical)}, whatever its size.`;
  }
  const { minCount, maxCount } = calculateUsualRange(sampleSize, config.theoreticalP);
  const [minText, maxText] = [minCount, maxCount].map(count =>
    formatPercentage(createRatio(count, sampleSize)),
  );
  const rangeText = minCount === maxCount ? `on ${minText}` : `between ${minText} and ${maxText}`;
  const verdict =
    successes >= minCount && successes <= maxCount
      ? 'So did this one.'
      : 'This one did not, which happens to at most 1 run in 20.';
  return `Runs of ${formatInteger(sampleSize)} trials usually end ${rangeText}. ${verdict}`;
}

export function describeCheckpoint({ trialCount, successCount }: Checkpoint): string {
  const percentage = formatPercentage(createRatio(successCount, trialCount));
  return `${percentage}: ${formatInteger(successCount)} of ${formatInteger(trialCount)} ${trialCount === 1 ? 'trial' : 'trials'}`;
}
