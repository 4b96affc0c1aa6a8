import fc from 'fast-check';
import Fraction from 'fraction.js';

import { createRatio } from '../probability/ratio';
import {
  formatDecimal,
  formatFraction,
  formatInteger,
  formatNumber,
  formatPercentage,
  formatPointDifference,
  formatScientific,
} from './formatNumber';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

// Weights of very different sizes put many cases next to 0 and next to 1.
const weight = fc
  .tuple(fc.bigInt(1n, 99_999n), fc.bigInt(0n, 12n))
  .map(([digits, exponent]) => digits * 10n ** exponent);
const uncertainProbability = fc
  .tuple(weight, weight)
  .map(([success, failure]) => createRatio(success, success + failure));

test.each([
  ['0.50001', '0.5000', '50.00%'],
  ['0.9999', '0.9999', '99.99%'],
  ['0.99994', '0.9999', '99.99%'],
  ['0.99995', '>0.9999', '>99.99%'],
  ['0.0001', '0.0001', '0.01%'],
  ['0.00009999', '0.000100', '0.0100%'],
  ['0.00005', '0.00005', '0.005%'],
  ['0.00001235', '0.0000124', '0.00124%'],
  ['0.00000001', '0.00000001', '0.000001%'],
  ['0.0000000123456', '0.0000000123', '0.00000123%'],
  ['0.0000000099999', '<0.00000001', '<0.000001%'],
])('formats probability %s as %s and %s', (text, decimalText, percentText) => {
  const probability = new Fraction(text);

  expect([formatDecimal(probability), formatPercentage(probability)]).toEqual([
    decimalText,
    percentText,
  ]);
});

test.each([
  [6, 36, '1/6'],
  [0, 36, '0'],
  [36, 36, '1'],
  [1, 999_999_999_999, '1/999999999999'],
  [1, 1_000_000_000_000, null],
  [2, 1_000_000_000_000, '1/500000000000'],
])('formats the ratio %d/%d as the fraction %s', (numerator, denominator, expected) => {
  expect(formatFraction(createRatio(numerator, denominator))).toBe(expected);
});

test('formats an unreduced ratio whose terms overflow a float', () => {
  const factor = 7n ** 10_000n;

  expect(formatPercentage(createRatio(factor, 8n * factor))).toBe('12.5%');
});

test.each([
  ['0.36', '0.3', '6 points'],
  ['0.3', '0.3051', '0.51 points'],
  ['0.5', '0.49', '1 point'],
  ['1/6', '1/6', '0 points'],
  ['1/6', '0.16667', '0.000333 points'],
])('formats the difference of %s and %s as %s', (first, second, expected) => {
  expect(formatPointDifference(new Fraction(first), new Fraction(second))).toBe(expected);
});

test.each([
  [0, '0'],
  [999, '999'],
  [100_000, '100,000'],
  [-123_456, '−123,456'],
])('formats the integer %d as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

test.each([
  ['7/2', 4, '3.5'],
  ['-1/3', 4, '−0.3333'],
  ['-0.00125', 4, '−0.0013'],
  ['100000/6', 2, '16,666.67'],
  ['5/2', 0, '3'],
  ['0.00154', 2, '0.00154'],
  ['-0.000000001', 4, '>−0.00000001'],
])('formats the number %s to %d places as %s', (text, placeCount, expected) => {
  expect(formatNumber(new Fraction(text), placeCount)).toBe(expected);
});

test.each([
  ['100891344545564193334812497256', '1.0089 × 10^29'],
  ['999996', '1.0000 × 10^6'],
  ['250000', '2.5 × 10^5'],
])('formats %s in scientific notation as %s', (digits, expected) => {
  expect(formatScientific(BigInt(digits))).toBe(expected);
});

test('formats every probability as a well-formed percentage', () => {
  fc.assert(
    fc.property(uncertainProbability, probability =>
      /^[<>]?\d{1,2}(\.\d+)?%$/.test(formatPercentage(probability)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('never formats an uncertain probability as 0 or 1', () => {
  fc.assert(
    fc.property(uncertainProbability, probability => {
      const shownValue = Number(formatDecimal(probability).replace(/[<>]/, ''));
      return shownValue > 0 && shownValue < 1;
    }),
    PROPERTY_OPTIONS,
  );
});

test('rounds a decimal and its percentage to the same digits', () => {
  const readValue = text => new Fraction(text.replace(/[<>%]/g, ''));

  fc.assert(
    fc.property(uncertainProbability, probability =>
      readValue(formatDecimal(probability))
        .mul(100)
        .equals(readValue(formatPercentage(probability))),
    ),
    PROPERTY_OPTIONS,
  );
});
