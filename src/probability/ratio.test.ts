import fc from 'fast-check';
import Fraction from 'fraction.js';

import { convertToNumber, createRatio, reduceRatio } from './ratio';

test('reduceRatio returns the lowest terms exactly when they are within maxDenominator', () => {
  fc.assert(
    fc.property(
      fc.bigInt(0n, 300n),
      fc.bigInt(1n, 300n),
      fc.bigInt(1n, 300n),
      (n, d, maxDenominator) => {
        const reduced = new Fraction(n, d);
        const actual = reduceRatio({ n, d }, maxDenominator);
        return reduced.d > maxDenominator
          ? actual === null
          : actual.n === reduced.n && actual.d === reduced.d;
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('convertToNumber converts a ratio whose terms overflow a float', () => {
  expect(convertToNumber(createRatio(3n ** 1000n, 4n * 3n ** 1000n))).toBe(0.25);
});
