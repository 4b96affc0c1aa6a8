import fc from 'fast-check';

import { calculateBinomialDistribution } from './countDistribution';
import { createRatio } from './ratio';
import { calculateUsualRange } from './usualRange';

/** The number of leading terms whose exact sum is at most 2.5%. */
function countTailTerms(numerators, denominator) {
  let cumulative = 0n;
  return numerators.findIndex(numerator => (cumulative += numerator) * 40n > denominator);
}

test('matches the quantiles of the exact binomial distribution', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 }), fc.nat(101), (trialCount, numerator) => {
      const { numerators, denominator } = calculateBinomialDistribution(
        trialCount,
        createRatio(numerator, 101),
      );

      expect(calculateUsualRange(trialCount, numerator / 101)).toEqual({
        minCount: countTailTerms(numerators, denominator),
        maxCount: trialCount - countTailTerms(numerators.toReversed(), denominator),
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});

// The expected values are from log-gamma sums in Python.
test.each([
  ['0', 0, 0, 0],
  ['1', 1, 100_000, 100_000],
  ['1e-30', 1e-30, 0, 0],
  ['1/649740', 1 / 649740, 0, 1],
  ['1/10000', 1 / 10000, 4, 17],
  ['1/6', 1 / 6, 16_436, 16_898],
  ['1/2', 1 / 2, 49_690, 50_310],
  ['99999/100000', 99999 / 100000, 99_997, 100_000],
])('100,000 trials with p = %s', (_text, probability, minCount, maxCount) => {
  expect(calculateUsualRange(100_000, probability)).toEqual({ minCount, maxCount });
});
