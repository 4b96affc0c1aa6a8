import fc from 'fast-check';
import Fraction from 'fraction.js';

import { calculateSquareRoot } from './squareRoot';

test.each([
  ['0', '0'],
  ['1', '1'],
  ['6.25', '2.5'],
  ['1000000000000', '1000000'],
])('returns the exact root of %s', (value, expected) => {
  expect(calculateSquareRoot(new Fraction(value)).toString()).toBe(expected);
});

test('stays below a rounding tie that a float root would reach', () => {
  const tie = new Fraction('1.00005');
  const value = tie.mul(tie).sub(1n, 10n ** 30n);

  expect(calculateSquareRoot(value).lt(tie)).toBe(true);
});

test('is within 10^-12 of the root', () => {
  const tolerance = new Fraction(1n, 10n ** 12n);

  fc.assert(
    fc.property(fc.bigInt(1n, 10n ** 20n), fc.bigInt(1n, 10n ** 10n), (n, d) => {
      const root = calculateSquareRoot({ n, d });
      return root.sub(tolerance).pow(2).lt(n, d) && root.add(tolerance).pow(2).gt(n, d);
    }),
    { seed: 1 },
  );
});
