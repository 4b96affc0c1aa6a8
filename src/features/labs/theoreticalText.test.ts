import Fraction from 'fraction.js';
import { describeTheoreticalValue, formatExpectedCount } from './theoreticalText';

test.each([
  ['0', 'Impossible'],
  ['1', 'Certain'],
  ['3/10', '3/10 = 0.3'],
  ['1/6', 'Exactly 1/6'],
  ['1/200000000', 'Exactly 1/200000000'],
  ['1/32', 'Exactly 1/32'],
  ['99999/100000', 'Almost certain'],
  ['1000000000000/3000000000001', 'About 0.3333'],
  ['1/3000000000001', 'Almost impossible'],
])('describeTheoreticalValue(%s) is "%s"', (fractionText, expectedText) => {
  expect(describeTheoreticalValue(new Fraction(fractionText))).toBe(expectedText);
});

test.each([
  ['3/10', 10_000, '3,000'],
  ['1/6', 100_000, '16,666.67'],
  ['1/649740', 1_000, '0.00154'],
])('formatExpectedCount(%s, %i) is "%s"', (fractionText, trialCount, expectedText) => {
  expect(formatExpectedCount(new Fraction(fractionText), trialCount)).toBe(expectedText);
});
