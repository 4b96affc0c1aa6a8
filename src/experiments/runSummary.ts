import {
  formatFraction,
  formatInteger,
  formatPercentage,
  formatPointDifference,
} from '../format/formatNumber';
import { analyzeRun } from './analyzeRun';
import type { ExperimentRun } from './experimentRun';
import { LAB_NAMES } from './labSetup';

/** The plain text that goes to the share sheet. */
export function formatRunSummary(run: ExperimentRun): string {
  const { experiment, estimate, theoretical, observed } = analyzeRun(run);
  const { labType } = run.config;
  const fractionText = theoretical.d === 1n ? null : formatFraction(theoretical);
  const lines = [
    `Probability Lab: ${LAB_NAMES[labType]}`,
    `Setup: ${experiment.setupDescription}`,
    `Event: ${experiment.eventLabel}`,
    `Trials: ${formatInteger(run.sampleSize)}`,
    estimate && `Estimate: ${formatPercentage(estimate)}`,
    `Theoretical: ${formatPercentage(theoretical)}${fractionText ? ` (${fractionText})` : ''}`,
    `Observed: ${formatPercentage(observed)} (${formatInteger(run.successes)} of ${formatInteger(run.sampleSize)})`,
    estimate && `Estimate error: ${formatPointDifference(estimate, theoretical)}`,
    labType === 'roulette' && 'Every spin is independent. Past spins say nothing about the next.',
  ];
  return lines.filter(Boolean).join('\n');
}
