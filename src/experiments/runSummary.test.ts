import { createTestRun } from '../../test/createTestRun';
import {
  createBallBagSetup,
  createBinarySetup,
  createRouletteSetup,
  FULL_BAG,
} from '../../test/labSetups';
import { formatRunSummary } from './runSummary';

test('lists the lab, event, sample size, estimate, theoretical and observed values', () => {
  const run = { ...createTestRun({ sampleSize: 100_000 }), successes: 16_665 };

  expect(formatRunSummary(run).split('\n')).toEqual([
    'Probability Lab: One die',
    'Setup: One fair six-sided die',
    'Event: Rolling a 6',
    'Trials: 100,000',
    'Estimate: 20%',
    'Theoretical: 16.67% (1/6)',
    'Observed: 16.67% (16,665 of 100,000)',
    'Estimate error: 3.33 points',
  ]);
});

test('leaves out a null estimate', () => {
  expect(formatRunSummary(createTestRun({ estimate: null }))).not.toMatch(/Estimate|null/);
});

test('says that every spin is independent for roulette', () => {
  expect(formatRunSummary(createTestRun({ setup: createRouletteSetup('red') }))).toContain(
    'Every spin is independent.',
  );
});

test.each([
  ['a certain event', createBinarySetup('1'), 'Theoretical: 100%'],
  [
    'a denominator above 12 digits',
    createBallBagSetup(FULL_BAG, { drawCount: 50, count: 50 }),
    'Theoretical: <0.000001%',
  ],
])('leaves out the fraction for %s', (_description, setup, expected) => {
  expect(formatRunSummary(createTestRun({ setup })).split('\n')).toContain(expected);
});
