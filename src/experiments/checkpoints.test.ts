import { ascending } from 'd3-array';

import { createTestRun } from '../../test/createTestRun';
import { countCheckpoints, getCheckpoints } from './checkpoints';

function listTrialCounts(sampleSize) {
  return getCheckpoints(createTestRun({ sampleSize })).map(({ trialCount }) => trialCount);
}

describe.each([10, 11, 15, 99, 100, 101, 90_000, 90_001, 100_000])('sampleSize %i', sampleSize => {
  const trialCounts = listTrialCounts(sampleSize);

  test('has distinct, ascending checkpoints', () => {
    expect(trialCounts).toEqual([...new Set(trialCounts)].sort(ascending));
  });

  test('has its last checkpoint at sampleSize', () => {
    expect(trialCounts.at(-1)).toBe(sampleSize);
  });

  test('has countCheckpoints(sampleSize) checkpoints', () => {
    expect(trialCounts).toHaveLength(countCheckpoints(sampleSize));
  });
});

test('the largest run has at most 200 checkpoints', () => {
  expect(countCheckpoints(100_000)).toBeLessThanOrEqual(200);
});

test('the schedule is that of the released storage format', () => {
  expect(listTrialCounts(125).join(' ')).toBe(
    '1 2 3 4 5 6 7 8 9 10 11 12 13 14 16 18 20 22 25 28 30 33 36 40 45 50 55 60 65 70 75 80 90 100 110 120 125',
  );
});
