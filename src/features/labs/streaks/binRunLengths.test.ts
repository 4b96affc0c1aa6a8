import { cross, sum } from 'd3-array';
import { calculateLongestRunDistribution } from '../../../probability/longestRun';
import { binRunLengths } from './binRunLengths';

test('gives each length of a narrow distribution its own bin', () => {
  expect(binRunLengths([0, 0.25, 0.75], 1)).toEqual([
    { minLength: 1, maxLength: 1, probability: 0.25, hasObservedRun: true },
    { minLength: 2, maxLength: 2, probability: 0.75, hasObservedRun: false },
  ]);
});

describe.each(cross([1, 18, 36], [10, 100, 100_000]))(
  '%i pockets and %i spins',
  (pocketCount, spinCount) => {
    const { probabilities, mean } = calculateLongestRunDistribution(pocketCount / 37, spinCount);
    const binLists = [0, Math.round(mean), spinCount].map(observedRun =>
      binRunLengths(probabilities, observedRun),
    );

    test('one bin holds the observed run, however extreme', () => {
      expect(binLists.map(bins => bins.filter(bin => bin.hasObservedRun).length)).toEqual([
        1, 1, 1,
      ]);
    });

    test('the bins hold over 99% of the probability', () => {
      expect(Math.min(...binLists.map(bins => sum(bins, bin => bin.probability)))).toBeGreaterThan(
        0.99,
      );
    });

    test('there are at most 22 bins', () => {
      expect(Math.max(...binLists.map(bins => bins.length))).toBeLessThanOrEqual(22);
    });
  },
);
