import { formatInteger, formatPercentage } from '../format/formatNumber';
import { createRatio } from '../probability/ratio';
import type { StreakAnalysis } from './streakAnalysis';

const PROBABILITY_SCALE = 1e12;

/**
 * Formats a probability of the longest run. Its exact value lies strictly between 0 and
 * 1, although the float can round to either.
 */
export function formatLongestRunProbability(probability: number): string {
  const numerator = Math.round(probability * PROBABILITY_SCALE);
  const boundedNumerator = Math.min(Math.max(numerator, 1), PROBABILITY_SCALE - 1);
  return formatPercentage(createRatio(boundedNumerator, PROBABILITY_SCALE));
}

/** toFixed is safe here: neither the mean (a multiple of 37^−n) nor the logarithm is a tie. */
export function formatMeanRunLength(length: number): string {
  return length.toFixed(2);
}

export function describeApproximation(approximation: number | null): string {
  return approximation === null
    ? 'Approximation does not apply'
    : `Approximation: ${formatMeanRunLength(approximation)}`;
}

/** "40% (2 of 5)" */
export function formatObservedProportion(successCount: number, trialCount: number): string {
  const percentage = formatPercentage(createRatio(successCount, trialCount));
  return `${percentage} (${formatInteger(successCount)} of ${formatInteger(trialCount)})`;
}

/** "Spins 86 to 93" or "Spin 5", numbered from 1. */
export function formatSpinRange(startIndex: number, spinCount: number): string {
  const firstText = formatInteger(startIndex + 1);
  return spinCount === 1
    ? `Spin ${firstText}`
    : `Spins ${firstText} to ${formatInteger(startIndex + spinCount)}`;
}

/** Says whether `longestRun` lies outside the central range, and how often such a run occurs. */
export function describeRunRarity(analysis: StreakAnalysis): string {
  const { longestRun } = analysis;
  const { lowerBound, upperBound } = analysis.distribution;
  const atMostText = formatLongestRunProbability(analysis.atMostProbability);
  const atLeastText = formatLongestRunProbability(analysis.atLeastProbability);
  const lengthText = formatInteger(longestRun);
  if (longestRun === 0) {
    const verdict = lowerBound === 0 ? 'No.' : 'Yes, but it happens.';
    return `${verdict} The event is absent from ${atMostText} of sequences this long.`;
  }
  if (longestRun < lowerBound) {
    return `It is unusually short. The longest run is ${lengthText} or less in ${atMostText} of sequences this long.`;
  }
  const verdict = longestRun <= upperBound ? 'No.' : 'Yes, but it happens.';
  return `${verdict} A run of ${lengthText} or more appears in ${atLeastText} of sequences this long.`;
}
