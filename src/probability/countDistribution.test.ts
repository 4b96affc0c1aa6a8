import Fraction from 'fraction.js';

import {
  calculateBinomialDistribution,
  calculateHypergeometricDistribution,
} from './countDistribution';

function listFractionTexts({ numerators, denominator }) {
  return numerators.map(numerator => new Fraction(numerator, denominator).toFraction());
}

test.each([
  ['1/6', ['25/36', '5/18', '1/36']],
  ['0', ['1', '0', '0']],
  ['1', ['0', '0', '1']],
])(
  'calculates the binomial distribution of 2 trials with probability %s',
  (probability, expected) => {
    expect(listFractionTexts(calculateBinomialDistribution(2, new Fraction(probability)))).toEqual(
      expected,
    );
  },
);

test.each([
  [5, 3, ['1/10', '3/5', '3/10']],
  [2, 1, ['0', '1', '0']],
  [5, 0, ['1', '0', '0']],
])(
  'calculates the distribution of 2 draws with itemCount %d and targetCount %d',
  (itemCount, targetCount, expected) => {
    const distribution = calculateHypergeometricDistribution({
      itemCount,
      targetCount,
      drawCount: 2,
    });

    expect(listFractionTexts(distribution)).toEqual(expected);
  },
);

test('rejects a drawCount above itemCount', () => {
  expect(() =>
    calculateHypergeometricDistribution({ itemCount: 5, targetCount: 3, drawCount: 6 }),
  ).toThrow('drawCount (6) exceeds itemCount (5)');
});
