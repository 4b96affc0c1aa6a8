import fc from 'fast-check';
import Fraction from 'fraction.js';

import { getReferenceCases } from '../../test/referenceValues';
import {
  approximateBinomialDistribution,
  calculateBinomialProbability,
  findTrialCountAboveHalf,
} from './binomial';
import { calculateBinomialDistribution } from './countDistribution';
import { convertToNumber, createRatio } from './ratio';

test.each(getReferenceCases('binomial').filter(({ expected }) => expected.fraction))(
  '$id: $description',
  ({ input, expected }) => {
    const { n, d } = calculateBinomialProbability(
      input.trialCount,
      new Fraction(input.probability),
      input,
    );

    expect(new Fraction(n, d).toFraction()).toBe(expected.fraction);
  },
);

test('calculateBinomialProbability equals the sum of the terms in its range', () => {
  const sortedCounts = fc
    .tuple(fc.nat(30), fc.nat(30), fc.nat(30))
    .map(counts => counts.sort((a, b) => a - b));

  fc.assert(
    fc.property(sortedCounts, fc.nat(12), ([minCount, maxCount, trialCount], twelfths) => {
      const probability = createRatio(twelfths, 12);
      const { numerators, denominator } = calculateBinomialDistribution(trialCount, probability);
      const expected = numerators.slice(minCount, maxCount + 1).reduce((sum, term) => sum + term);
      const { n, d } = calculateBinomialProbability(trialCount, probability, {
        minCount,
        maxCount,
      });
      return n === expected && d === denominator;
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['0', 0],
  ['0', 1],
  ['1', 1000],
  ['0.41', 400],
  ['0.999', 998],
])(
  'approximateBinomialDistribution is accurate for probability %s at %d of 1,000',
  (text, count) => {
    const probability = new Fraction(text);
    const exact = calculateBinomialProbability(1000, probability, {
      minCount: count,
      maxCount: count,
    });

    expect(approximateBinomialDistribution(1000, probability)[count]).toBeCloseTo(
      convertToNumber(exact),
      10,
    );
  },
);

test.each([
  ['1/6', 4],
  ['1/36', 25],
  ['1/2', 2],
  ['0.9', 1],
  ['1', 1],
  ['0.000693', 1000],
  ['0.0006929', null],
  ['0', null],
])('findTrialCountAboveHalf for probability %s is %s', (probability, expected) => {
  expect(findTrialCountAboveHalf(new Fraction(probability), 1000)).toBe(expected);
});
