import { range } from 'd3-array';

import { analyzeStreak } from './streakAnalysis';
import { describeRunRarity, formatLongestRunProbability, formatSpinRange } from './streakWording';

test.each([
  [0, '<0.000001%'],
  [1e-300, '<0.000001%'],
  [0.123456, '12.35%'],
  [1, '>99.99%'],
  [1 + Number.EPSILON, '>99.99%'],
])('formats the float %d as %s', (probability, expected) => {
  expect(formatLongestRunProbability(probability)).toBe(expected);
});

test.each([
  [85, 8, 'Spins 86 to 93'],
  [99_800, 200, 'Spins 99,801 to 100,000'],
  [4, 1, 'Spin 5'],
])('formats startIndex %i and spinCount %i as "%s"', (startIndex, spinCount, expected) => {
  expect(formatSpinRange(startIndex, spinCount)).toBe(expected);
});

// The percentages were computed separately, with exact fractions over the run-length Markov chain.
test.each([
  [18, 200, 8, 'No. A run of 8 or more appears in 27.15%'],
  [18, 1000, 12, 'No. A run of 12 or more appears in 8.56%'],
  [18, 1000, 13, 'Yes, but it happens. A run of 13 or more appears in 4.25%'],
  [18, 1000, 6, 'It is unusually short. The longest run is 6 or less in 3.41%'],
  [1, 10, 0, 'No. The event is absent from 76.03%'],
  [18, 10, 0, 'Yes, but it happens. The event is absent from 0.13%'],
  [36, 10, 10, 'No. A run of 10 or more appears in 76.03%'],
])(
  'with %i pockets and %i spins, describes a longest run of %i',
  (pocketCount, sampleSize, longestRun, expected) => {
    const params = { event: 'custom', pockets: range(pocketCount) };

    const analysis = analyzeStreak({ config: { params }, sampleSize, longestRun });

    expect(describeRunRarity(analysis)).toBe(`${expected} of sequences this long.`);
  },
);
