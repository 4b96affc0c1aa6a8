import fc from 'fast-check';
import * as v from 'valibot';

import { arbitraryLabSetup, PROPERTY_OPTIONS } from '../../test/arbitraryLabSetup';
import { createTestRun } from '../../test/createTestRun';
import { createTestStreak } from '../../test/createTestStreak';
import { createRouletteSetup } from '../../test/labSetups';
import { LIMIT_SETUPS, LONGEST_ESTIMATE } from '../../test/limitSetups';
import { analyzeRun } from './analyzeRun';
import { experimentRunSchema } from './experimentRun';

test('any valid setup runs, and its run reloads unchanged', () => {
  const estimates = fc.constantFrom(null, '0', '1/6', '1');

  fc.assert(
    fc.property(
      arbitraryLabSetup,
      estimates,
      fc.integer({ min: 10, max: 500 }),
      (setup, estimate, sampleSize) => {
        const run = createTestRun({ setup, estimate, sampleSize });

        expect(v.parse(experimentRunSchema, JSON.parse(JSON.stringify(run)))).toEqual(run);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(Object.entries(LIMIT_SETUPS))('a run of %s takes at most 2 KB', (_name, setup) => {
  const run = createTestRun({ setup, estimate: LONGEST_ESTIMATE, sampleSize: 100_000 });

  expect(Buffer.byteLength(JSON.stringify(run))).toBeLessThanOrEqual(2_000);
});

test('absError is the distance from the estimate to the theoretical value', () => {
  expect(createTestRun({ estimate: '1/10' }).absError).toBe(1 / 15);
});

test('an estimate of 0 is stored as 0', () => {
  expect(createTestRun({ estimate: '0' })).toMatchObject({ estimate: 0, estimateFraction: '0' });
});

test('a run without an estimate has a null estimate and absError', () => {
  const run = createTestRun({ setup: createRouletteSetup('red'), estimate: null });

  expect(run).toMatchObject({ estimate: null, estimateFraction: null, absError: null });
});

test('runs with the same seed and time have distinct ids', () => {
  expect(createTestRun().id).not.toBe(createTestRun().id);
});

test('analyzeRun gives an error of exactly 0 for an estimate of 1/6 on one face', () => {
  expect(analyzeRun(createTestRun({ estimate: '1/6' })).estimateError.toFraction()).toBe('0');
});

test('analyzeRun gives the exact distance from observed to theoretical', () => {
  const run = { ...createTestRun({ sampleSize: 100 }), successes: 15 };

  expect(analyzeRun(run).observedError.toFraction()).toBe('1/60');
});

test.each([
  ['counts that do not sum to sampleSize', { counts: [1, 1, 1, 1, 1, 1] }],
  ['fewer counts than outcomes', { counts: [100] }],
  ['more counts than outcomes', { counts: [100, 0, 0, 0, 0, 0, 0] }],
  ['a fractional count', { counts: [0.5, 99.5, 0, 0, 0, 0] }],
  ['too few checkpoints', { checkpoints: [0], successes: 0 }],
  ['successes that differ from the last checkpoint', { successes: 99 }],
  ['an estimateFraction above 1', { estimateFraction: '7/6' }],
  ['an observedP that is not a number', { observedP: '0.5' }],
  ['a createdAt that Date cannot parse', { createdAt: '2026-03-14T10:00:00.000+01' }],
  [
    'params that the lab rejects',
    { config: { labType: 'die', params: { faces: [7] }, eventLabel: '', theoreticalP: 0 } },
  ],
  [
    'an unknown labType',
    { config: { labType: 'coin', params: {}, eventLabel: '', theoreticalP: 0 } },
  ],
])('experimentRunSchema rejects %s', (_description, overrides) => {
  expect(v.is(experimentRunSchema, { ...createTestRun(), ...overrides })).toBe(false);
});

test.each([
  ['accepts spins that end with the longest run', 200, 395, true],
  ['rejects spins that end inside the longest run', 200, 396, false],
  ['rejects spins that start inside the longest run', 200, 199, false],
  ['rejects spins that start inside a page', 201, 300, false],
])('experimentRunSchema %s', (_description, startIndex, longestRunStartIndex, expected) => {
  const { run } = createTestStreak();
  const spins = { startIndex, encodedPockets: '1'.repeat(200) };
  const streak = { ...run.streak, spins, longestRunStartIndex };

  expect(v.is(experimentRunSchema, { ...run, longestRun: 5, streak })).toBe(expected);
});

test('experimentRunSchema rejects a streak without a longestRun', () => {
  expect(v.is(experimentRunSchema, { ...createTestStreak().run, longestRun: undefined })).toBe(
    false,
  );
});

test('analyzeRun ignores pockets stored beside a named roulette event', () => {
  const run = createTestRun({ setup: createRouletteSetup('red') });
  const config = { ...run.config, params: { event: 'red', pockets: null } };

  expect(analyzeRun({ ...run, config }).theoretical.toFraction()).toBe('18/37');
});
