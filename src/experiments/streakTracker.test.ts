import fc from 'fast-check';

import { createStreakTracker } from './streakTracker';

/** Each chunk is a string of pockets, in which 1 is a success and 0 is a failure. */
function trackChunks(...chunks) {
  const tracker = createStreakTracker([false, true]);
  chunks.forEach(chunk => tracker.recordSpins(Array.from(chunk, Number)));
  return tracker.getTally();
}

test.each([
  ['no success', '00000', 0, 0],
  ['only successes', '11111', 5, 0],
  ['a run at the end', '10111', 3, 2],
  ['a longer run of failures', '000011', 2, 4],
  ['two equal runs', '011011', 2, 1],
])(
  'locates the longest run in a sequence with %s',
  (_description, sequence, longestRun, longestRunStartIndex) => {
    expect(trackChunks(sequence)).toMatchObject({ longestRun, longestRunStartIndex });
  },
);

test('counts the spins after 1, 2 and 3 successes in a row', () => {
  expect(trackChunks('11110101').nextSpinCounts).toEqual([
    { trialCount: 5, successCount: 3 },
    { trialCount: 3, successCount: 2 },
    { trialCount: 2, successCount: 1 },
  ]);
});

test('gives the same tally wherever the chunks split the sequence', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[01]*$/)), chunks => {
      expect(trackChunks(...chunks)).toEqual(trackChunks(chunks.join('')));
    }),
    { seed: 1 },
  );
});
