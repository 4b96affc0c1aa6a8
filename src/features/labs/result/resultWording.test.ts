import Fraction from 'fraction.js';
import {
  describeCheckpoint,
  describeEstimate,
  describeExtremeResult,
  describeObserved,
  describeUsualRange,
} from './resultWording';

function createAnalysis(observed, theoretical) {
  return { observed: new Fraction(observed), theoretical: new Fraction(theoretical) };
}

test.each([
  ['0.1667', 'Your estimate was high.'],
  ['0.1666', 'Your estimate was low.'],
  ['1/6', 'Your estimate was exactly right.'],
])('an estimate of %s for 1/6 reads "%s"', (estimate, expectedText) => {
  expect(describeEstimate(new Fraction(estimate), new Fraction(1, 6))).toBe(expectedText);
});

test.each([
  ['0.3051', 'The trials landed 0.51 points from theory.'],
  ['0.3', 'The trials matched theory exactly.'],
])('an observed value of %s for 0.3 reads "%s"', (observed, expectedText) => {
  expect(describeObserved(createAnalysis(observed, '0.3'))).toBe(expectedText);
});

test.each([
  ['0', '0', /is impossible/],
  ['1', '1', /is certain/],
  ['0', '1/649740', /not impossible\. Successes expected in 1,000 trials: 0\.00154\.$/],
  ['1', '0.9999', /not certain\. Failures expected in 1,000 trials: 0\.1\.$/],
])('an observed value of %s for %s is explained', (observed, theoretical, expectedPattern) => {
  expect(describeExtremeResult(createAnalysis(observed, theoretical), 1_000)).toMatch(
    expectedPattern,
  );
});

test.each(['0.3', '0.31'])('an observed value of %s for 0.3 needs no explanation', observed => {
  expect(describeExtremeResult(createAnalysis(observed, '0.3'), 100)).toBeNull();
});

test.each([
  [39, 'This one did not'],
  [40, 'So did this one'],
  [60, 'So did this one'],
  [61, 'This one did not'],
])('%i successes in 100 fair trials reads "%s"', (successes, verdict) => {
  const run = { sampleSize: 100, successes, config: { theoreticalP: 0.5 } };

  expect(describeUsualRange(run, new Fraction(1, 2))).toContain(`between 40% and 60%. ${verdict}`);
});

test.each([
  [0, 'Every run ends on 0%'],
  [1, 'Every run ends on 100%'],
])('a theoretical value of %i reads "%s"', (theoreticalP, expectedText) => {
  const run = { sampleSize: 100, successes: 100 * theoreticalP, config: { theoreticalP } };

  expect(describeUsualRange(run, new Fraction(theoreticalP))).toContain(expectedText);
});

test('a checkpoint is rounded half up from its counts', () => {
  expect(describeCheckpoint({ trialCount: 100_000, successCount: 16_665 })).toBe(
    '16.67%: 16,665 of 100,000 trials',
  );
});
