import type Fraction from 'fraction.js';

import { sumFractions } from './ratio';

/** Weights are non-negative with a positive sum. Probabilities are weights that sum to 1. */
export interface WeightedValue {
  value: Fraction;
  weight: Fraction;
}

export function calculateExpectedValue(weightedValues: readonly WeightedValue[]): Fraction {
  const weightedSum = sumFractions(weightedValues.map(({ value, weight }) => value.mul(weight)));
  return weightedSum.div(sumFractions(weightedValues.map(({ weight }) => weight)));
}

export function calculateVariance(weightedValues: readonly WeightedValue[]): Fraction {
  const mean = calculateExpectedValue(weightedValues);
  const squares = weightedValues.map(({ value, weight }) => ({ value: value.mul(value), weight }));
  return calculateExpectedValue(squares).sub(mean.mul(mean));
}
