import Fraction from 'fraction.js';
import { formatProportionRange, getVariationHeadline } from './variationWording';

test.each([
  ['0', 'No variation at any size'],
  ['1/649740', 'Rare events need big samples'],
  ['1/100', 'Bigger samples vary less'],
  ['99/100', 'Bigger samples vary less'],
  ['999/1000', 'Rare misses need big samples'],
  ['1', 'No variation at any size'],
])('titles a probability of %s "%s"', (probability, expected) => {
  expect(getVariationHeadline(new Fraction(probability)).title).toBe(expected);
});

test.each([
  [272, 330, '27.2% to 33%'],
  [0, 0, '0%'],
])('formats %i to %i successes in 1,000 as "%s"', (minCount, maxCount, expected) => {
  expect(formatProportionRange({ minCount, maxCount }, 1_000)).toBe(expected);
});
