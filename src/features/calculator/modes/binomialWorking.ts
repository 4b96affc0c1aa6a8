import { range } from 'd3-array';
import type Fraction from 'fraction.js';

import { calculateBinomialDistribution } from '../../../probability/countDistribution';
import type { Ratio } from '../../../probability/ratio';
import type { CountRange } from '../../../probability/usualRange';
import {
  formatBracketedOperand,
  formatOperand,
  formatProbabilityStep,
  listWorkingLines,
  type Notation,
} from './working';

const MAX_LISTED_TERM_COUNT = 3;
const MAX_LISTED_DENOMINATOR = 999_999n;

export interface BinomialProblem {
  trialCount: number;
  probability: Fraction;
  event: CountRange & { label: string; symbol: string };
  notation: Notation;
}

function formatSum(terms: readonly string[]): string {
  const isAbbreviated = terms.length > MAX_LISTED_TERM_COUNT;
  return (isAbbreviated ? [terms[0], '…', terms[terms.length - 1]] : terms).join(' + ');
}

function formatTerm(
  { trialCount, probability, notation }: BinomialProblem,
  successCount: string,
  failureCount: string,
): string {
  const successText = formatBracketedOperand(probability, notation);
  const failureText = formatBracketedOperand(probability.neg().add(1), notation);
  return `C(${trialCount},${successCount}) × ${successText}^${successCount} × ${failureText}^${failureCount}`;
}

function formatNumeratorSum({ trialCount, probability, event }: BinomialProblem): string {
  const { numerators, denominator } = calculateBinomialDistribution(trialCount, probability);
  return `(${formatSum(numerators.slice(event.minCount, event.maxCount + 1).map(String))})/${denominator}`;
}

/** `eventProbability` is unreduced, so its denominator is that of every term. */
export function writeBinomialWorking(problem: BinomialProblem, eventProbability: Ratio): string[] {
  const { trialCount, event, notation } = problem;
  const formulaLines = ['P(k)', '= C(n,k) × p^k × (1−p)^(n−k)'];
  const lastStep = formatProbabilityStep(eventProbability, notation);
  if (event.minCount === event.maxCount) {
    const term = formatTerm(problem, `${event.minCount}`, `${trialCount - event.minCount}`);
    return [...formulaLines, `= ${term}`, lastStep];
  }
  // The denominator is 1 for p = 0 and p = 1, where it does not limit the number of terms.
  const listsNumerators =
    notation === 'fraction' &&
    eventProbability.d > 1n &&
    eventProbability.d <= MAX_LISTED_DENOMINATOR;
  const termNames = range(event.minCount, event.maxCount + 1).map(count => `P(${count})`);
  return listWorkingLines(
    ...formulaLines,
    `= ${formatTerm(problem, 'k', `(${trialCount}−k)`)}`,
    `P(${event.symbol})`,
    `= ${formatSum(termNames)}`,
    listsNumerators ? `= ${formatNumeratorSum(problem)}` : null,
    lastStep,
  );
}

export function writeMomentWorking({
  trialCount,
  probability,
  notation,
}: BinomialProblem): string[] {
  const product = `${trialCount} × ${formatOperand(probability, notation)}`;
  const failureText = formatOperand(probability.neg().add(1), notation);
  return ['μ = n × p', `= ${product}`, 'σ = √(n × p × (1−p))', `= √(${product} × ${failureText})`];
}
