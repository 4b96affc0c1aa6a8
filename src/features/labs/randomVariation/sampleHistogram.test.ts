import { ascending, sum } from 'd3-array';
import fc from 'fast-check';
import { binSuccessCounts, calculateSharedAxis } from './sampleHistogram';

const FULL_AXIS = { minPercentage: 0, maxPercentage: 100 };

describe('calculateSharedAxis', () => {
  test.each([
    ['an ordinary event', 0.5, [2, 9], [36, 64], 20, 90],
    ['an impossible event', 0, [0], [0], 0, 10],
    ['a certain event', 1, [10], [100], 90, 100],
    ['a rare event that only larger samples catch', 0.002, [0], [0, 2], 0, 10],
  ])(
    'covers %s',
    (_description, probability, countsOf10, countsOf100, minPercentage, maxPercentage) => {
      const samples = [
        { sampleSize: 10, successCounts: countsOf10 },
        { sampleSize: 100, successCounts: countsOf100 },
      ];

      expect(calculateSharedAxis(samples, probability)).toEqual({ minPercentage, maxPercentage });
    },
  );
});

describe('binSuccessCounts', () => {
  test('gives each success count of a small sample its own bin', () => {
    expect(binSuccessCounts({ sampleSize: 10, successCounts: [2, 2, 5] }, FULL_AXIS, 0.3)).toEqual([
      { minCount: 2, maxCount: 2, repeatCount: 2 },
      { minCount: 5, maxCount: 5, repeatCount: 1 },
    ]);
  });

  test('centers a bin on the expected count', () => {
    const sample = { sampleSize: 1_000, successCounts: [289, 290, 309, 310] };

    expect(binSuccessCounts(sample, FULL_AXIS, 0.3)).toEqual([
      { minCount: 289, maxCount: 289, repeatCount: 1 },
      { minCount: 290, maxCount: 309, repeatCount: 2 },
      { minCount: 310, maxCount: 310, repeatCount: 1 },
    ]);
  });

  test('clips the outer bins to the observed counts', () => {
    expect(
      binSuccessCounts({ sampleSize: 1_000, successCounts: [3, 997] }, FULL_AXIS, 0.3),
    ).toMatchObject([{ minCount: 3 }, { maxCount: 997 }]);
  });

  test('counts in each bin exactly the repeats within its range', () => {
    const countsArbitrary = fc.array(fc.integer({ min: 0, max: 1_000 }), { minLength: 1 });
    fc.assert(
      fc.property(countsArbitrary, fc.integer({ min: 0, max: 997 }), (counts, numerator) => {
        const sample = { sampleSize: 1_000, successCounts: [...counts].sort(ascending) };
        const probability = numerator / 997;
        const bins = binSuccessCounts(
          sample,
          calculateSharedAxis([sample], probability),
          probability,
        );
        return (
          sum(bins, bin => bin.repeatCount) === counts.length &&
          bins.every(
            bin =>
              bin.repeatCount ===
              counts.filter(count => count >= bin.minCount && count <= bin.maxCount).length,
          )
        );
      }),
      { seed: 1 },
    );
  });
});
