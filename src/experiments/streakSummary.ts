import { formatInteger, formatPercentage } from '../format/formatNumber';
import { analyzeRun } from './analyzeRun';
import { analyzeStreak } from './streakAnalysis';
import type { StreakRun } from './streakRun';
import { formatMeanRunLength, formatObservedProportion } from './streakWording';

/** The plain text that goes to the share sheet. */
export function formatStreakSummary(run: StreakRun): string {
  const { experiment, theoretical } = analyzeRun(run);
  const { distribution } = analyzeStreak(run);
  const nextSpinLines = run.streak.nextSpinCounts.flatMap(({ successCount, trialCount }, index) =>
    trialCount === 0
      ? []
      : [
          `Observed after ${index + 1} in a row: ${formatObservedProportion(successCount, trialCount)}`,
        ],
  );
  return [
    'Probability Lab: Streak Lab',
    `Event: ${experiment.eventLabel}`,
    `Spins: ${formatInteger(run.sampleSize)}`,
    `Longest run: ${formatInteger(run.longestRun)}`,
    `Expected longest run: ${formatMeanRunLength(distribution.mean)}`,
    `Theoretical: ${formatPercentage(theoretical)} (${theoretical.toFraction()})`,
    `Observed: ${formatObservedProportion(run.successes, run.sampleSize)}`,
    ...nextSpinLines,
    'Every spin is independent. Clusters are a normal part of randomness.',
  ].join('\n');
}
