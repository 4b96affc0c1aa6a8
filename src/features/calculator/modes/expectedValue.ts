import type Fraction from 'fraction.js';

import { formatNumber } from '../../../format/formatNumber';
import { parseOutcomeValue, parseProbability, parseWeight } from '../../../format/parseNumber';
import {
  calculateExpectedValue,
  calculateVariance,
  type WeightedValue,
} from '../../../probability/expectedValue';
import { sumFractions } from '../../../probability/ratio';
import { calculateSquareRoot } from '../../../probability/squareRoot';
import type { Calculation } from './calculation';
import {
  detectNotation,
  formatExactValue,
  formatNumberStep,
  formatOperand,
  listWorkingLines,
  type Notation,
} from './working';

/** A row keeps both texts, so that changing `likelihoodField` loses neither. */
export interface ExpectedValueRow {
  value: string;
  weight: string;
  probability: string;
}

export interface ExpectedValueInput {
  likelihoodField: 'weight' | 'probability';
  rows: readonly ExpectedValueRow[];
}

/** The number is a row index. */
export type ExpectedValueField = `value${number}` | `likelihood${number}` | 'total';

export interface ExpectedValueResult {
  mean: Fraction;
  meanText: string;
  standardDeviation: Fraction;
  standardDeviationText: string;
  workingLines: string[];
  /** In increasing order of value, with equal values merged. */
  distribution: { value: Fraction; probability: Fraction }[];
}

function listDistribution(
  weightedValues: readonly WeightedValue[],
  totalWeight: Fraction,
): ExpectedValueResult['distribution'] {
  return weightedValues
    .map(({ value }) => value)
    .sort((first, second) => first.compare(second))
    .filter((value, index, values) => index === 0 || !value.equals(values[index - 1]))
    .map(value => {
      const weights = weightedValues.filter(row => row.value.equals(value)).map(row => row.weight);
      return { value, probability: sumFractions(weights).div(totalWeight) };
    });
}

function listMeanLines(
  weightedValues: readonly WeightedValue[],
  totalWeight: Fraction,
  mean: Fraction,
  notation: Notation,
): string[] {
  const sumText = weightedValues
    .map(
      ({ value, weight }) => `${formatOperand(value, notation)}×${formatOperand(weight, notation)}`,
    )
    .join(' + ');
  if (totalWeight.equals(1)) {
    return ['μ = Σ x·P(x)', `= ${sumText}`];
  }
  const totalText = formatOperand(totalWeight, 'decimal');
  return [
    'μ = Σ x·w ÷ Σ w',
    `= (${sumText}) ÷ ${totalText}`,
    `= ${formatOperand(mean.mul(totalWeight), notation)} ÷ ${totalText}`,
  ];
}

function formatExactMeanStep(mean: Fraction): string | null {
  const magnitudeText = formatExactValue(mean, 'decimal');
  const sign = mean.lt(0) ? '−' : '';
  return magnitudeText === null ? null : `= ${sign}${magnitudeText}`;
}

/** Returns null if either term has no short exact form; rounded terms would not give the result. */
function formatVarianceStep(mean: Fraction, variance: Fraction, notation: Notation): string | null {
  const squaredMean = mean.mul(mean);
  const termTexts = [variance.add(squaredMean), squaredMean].map(term =>
    formatExactValue(term, notation),
  );
  return termTexts.includes(null) ? null : `= √(${termTexts.join(' − ')})`;
}

function createResult(
  weightedValues: readonly WeightedValue[],
  totalWeight: Fraction,
  notation: Notation,
): ExpectedValueResult {
  const mean = calculateExpectedValue(weightedValues);
  const variance = calculateVariance(weightedValues);
  const standardDeviation = calculateSquareRoot(variance);
  return {
    mean,
    meanText: formatNumber(mean),
    standardDeviation,
    standardDeviationText: formatNumber(standardDeviation),
    workingLines: listWorkingLines(
      ...listMeanLines(weightedValues, totalWeight, mean, notation),
      formatExactMeanStep(mean),
      formatNumberStep(mean),
      'σ = √(E(X²) − μ²)',
      formatVarianceStep(mean, variance, notation),
      formatNumberStep(standardDeviation),
    ),
    distribution: listDistribution(weightedValues, totalWeight),
  };
}

export function solveExpectedValue({
  likelihoodField,
  rows,
}: ExpectedValueInput): Calculation<ExpectedValueField, ExpectedValueResult> {
  const parseLikelihood = likelihoodField === 'weight' ? parseWeight : parseProbability;
  const messages: Partial<Record<ExpectedValueField, string>> = {};
  const weightedValues: WeightedValue[] = [];
  rows.forEach((row, rowIndex) => {
    const value = parseOutcomeValue(row.value);
    const likelihood = parseLikelihood(row[likelihoodField]);
    messages[`value${rowIndex}`] = value.message;
    messages[`likelihood${rowIndex}`] = likelihood.message;
    if (value.isValid && likelihood.isValid) {
      weightedValues.push({ value: value.value, weight: likelihood.value });
    }
  });
  if (weightedValues.length < rows.length) {
    return { messages, result: null };
  }

  const notation = detectNotation(...rows.flatMap(row => [row.value, row[likelihoodField]]));
  const totalWeight = sumFractions(weightedValues.map(({ weight }) => weight));
  if (likelihoodField === 'probability' && !totalWeight.equals(1)) {
    const total = `The probabilities must add up to 1. These add up to ${formatOperand(totalWeight, notation)}.`;
    return { messages: { total }, result: null };
  }
  return { messages: {}, result: createResult(weightedValues, totalWeight, notation) };
}
