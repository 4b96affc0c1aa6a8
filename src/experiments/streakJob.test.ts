import { range } from 'd3-array';
import * as v from 'valibot';

import { createSeededRandom } from '../../test/createSeededRandom';
import { createTestRun } from '../../test/createTestRun';
import { createPocketGenerator, createTestStreak } from '../../test/createTestStreak';
import { experimentRunSchema } from './experimentRun';
import { getPocketColor, POCKETS } from './labs/rouletteWheel';
import { createStreakJob } from './streakJob';
import { decodePockets } from './streakSchema';

const LARGEST_EVENT = { event: 'custom', pockets: range(1, 37) };

test('gives the roulette run of the same random numbers', () => {
  const setup = { labType: 'roulette', params: { event: 'red' } };

  expect(createTestStreak().run).toMatchObject({
    ...createTestRun({ setup, estimate: null, sampleSize: 1_000 }),
    id: expect.any(String),
  });
});

test('gives the same run in several chunks as in one', () => {
  const expected = createTestStreak().run;
  const job = createStreakJob(
    { params: { event: 'red' }, sampleSize: 1_000 },
    {
      generateRandomNumber: createSeededRandom(),
      getCurrentTime: () => new Date(expected.createdAt),
    },
  );

  [1, 499, 500].forEach(trialCount => job.advance(trialCount));

  expect(job.getResult().run).toEqual({ ...expected, id: expect.any(String) });
});

test('records the spins that it counts', () => {
  const { run, allSpins } = createTestStreak();
  const spins = decodePockets(allSpins.encodedPockets);

  expect(POCKETS.map(pocket => spins.filter(spin => spin === pocket).length)).toEqual(run.counts);
});

test('reports the longest run of the recorded spins', () => {
  const { run, allSpins } = createTestStreak();
  const initials = decodePockets(allSpins.encodedPockets).map(pocket => getPocketColor(pocket)[0]);
  const redRuns = initials.join('').match(/r+/g);

  expect(run.longestRun).toBe(Math.max(...redRuns.map(redRun => redRun.length)));
});

test.each([
  ['inside one page', 450, 460, { startIndex: 400, spinCount: 200 }],
  ['across a page boundary', 595, 605, { startIndex: 400, spinCount: 400 }],
  ['longer than a page', 190, 610, { startIndex: 0, spinCount: 800 }],
  ['of length 0', 0, 0, { startIndex: 0, spinCount: 200 }],
])('stores the pages of a run %s', (_description, startIndex, endIndex, expected) => {
  const generateRandomNumber = createPocketGenerator(index =>
    index >= startIndex && index < endIndex ? 1 : 2,
  );

  const { spins } = createTestStreak({ generateRandomNumber }).run.streak;

  expect({ startIndex: spins.startIndex, spinCount: spins.encodedPockets.length }).toEqual(
    expected,
  );
});

test('gives a run that the storage schema keeps whole', () => {
  const { run } = createTestStreak();

  expect(v.parse(experimentRunSchema, JSON.parse(JSON.stringify(run)))).toEqual(run);
});

test('stores the largest event at the largest sampleSize in about 2 KB', () => {
  const { run } = createTestStreak({ params: LARGEST_EVENT, sampleSize: 100_000 });

  expect(JSON.stringify(run).length).toBeLessThan(2_200);
});

test.each([
  ['an event with no pockets', { params: { event: 'custom', pockets: [] } }],
  ['a sampleSize of 9', { sampleSize: 9 }],
])('rejects %s', (_description, request) => {
  expect(() => createTestStreak(request)).toThrow(v.ValiError);
});
