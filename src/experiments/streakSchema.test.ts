import * as v from 'valibot';
import { decodePockets, encodePockets, streakSchema } from './streakSchema';

const VALID_STREAK = {
  longestRunStartIndex: 2,
  spins: { startIndex: 0, encodedPockets: '0213A2468a' },
  nextSpinCounts: [
    { trialCount: 3, successCount: 2 },
    { trialCount: 2, successCount: 1 },
    { trialCount: 1, successCount: 0 },
  ],
};

test('decodes every encoded pocket to itself', () => {
  const pockets = Array.from({ length: 37 }, (_, pocket) => pocket);

  expect(decodePockets(encodePockets(pockets))).toEqual(pockets);
});

test('decodes the released storage alphabet', () => {
  expect(decodePockets('09azA')).toEqual([0, 9, 10, 35, 36]);
});

test('accepts a valid streak', () => {
  expect(v.parse(streakSchema, VALID_STREAK)).toEqual(VALID_STREAK);
});

test.each([
  ['a character outside the alphabet', { spins: { startIndex: 0, encodedPockets: '01B' } }],
  ['empty encodedPockets', { spins: { startIndex: 0, encodedPockets: '' } }],
  ['a negative longestRunStartIndex', { longestRunStartIndex: -1 }],
  ['two nextSpinCounts', { nextSpinCounts: VALID_STREAK.nextSpinCounts.slice(1) }],
  [
    'a successCount above its trialCount',
    { nextSpinCounts: Array(3).fill({ trialCount: 1, successCount: 2 }) },
  ],
])('rejects %s', (_description, overrides) => {
  expect(v.is(streakSchema, { ...VALID_STREAK, ...overrides })).toBe(false);
});
