import { sum } from 'd3-array';
import fc from 'fast-check';

import { arbitraryLabSetup, PROPERTY_OPTIONS } from '../../test/arbitraryLabSetup';
import { createTestRun } from '../../test/createTestRun';
import {
  createBallBagSetup,
  createBinarySetup,
  createCardCountSetup,
  createCardPatternSetup,
  createDieSetup,
  createRouletteSetup,
  createTwoDiceSetup,
  createWeightedSetup,
  FULL_BAG,
  SAME_COLOR_EVENT,
} from '../../test/labSetups';
import { convertToNumber } from '../probability/ratio';
import { createExperiment } from './createExperiment';

const SAMPLE_SIZE = 100_000;
const MIN_EXPECTED_COUNT = 5;
/** The standard normal quantile for a significance level of 0.001. */
const CRITICAL_Z = 3.09;
const BAG = { red: 4, green: 0, blue: 3, yellow: 5 };

/** The chi-square statistic over its critical value, by the Wilson–Hilferty approximation. */
function calculateChiSquareRatio(sampledSetup, expectedSetup) {
  const { counts } = createTestRun({ setup: sampledSetup, sampleSize: SAMPLE_SIZE });
  const cells = createExperiment(expectedSetup)
    .outcomes.map(({ probability }, index) => ({
      observed: counts[index],
      expected: convertToNumber(probability) * SAMPLE_SIZE,
    }))
    .filter(({ expected }) => expected >= MIN_EXPECTED_COUNT);
  const statistic = sum(cells, ({ observed, expected }) => (observed - expected) ** 2 / expected);
  const degreesOfFreedom = cells.length - 1;
  const variance = 2 / (9 * degreesOfFreedom);
  return statistic / (degreesOfFreedom * (1 - variance + CRITICAL_Z * Math.sqrt(variance)) ** 3);
}

test.each([
  ['binary', createBinarySetup('3/10')],
  ['one die', createDieSetup([6])],
  ['two dice', createTwoDiceSetup('exactly', 7)],
  ['cards without replacement', createCardCountSetup({ drawCount: 5 })],
  ['cards with replacement', createCardCountSetup({ drawCount: 5, withReplacement: true })],
  ['card patterns', createCardPatternSetup('onePair')],
  ['balls without replacement', createBallBagSetup(BAG, { drawCount: 4, color: 'blue' })],
  ['balls with replacement', createBallBagSetup(BAG, { drawCount: 4, withReplacement: true })],
  ['150 of 300 balls', createBallBagSetup(FULL_BAG, { drawCount: 150 })],
  [
    'one color without replacement',
    createBallBagSetup(BAG, { drawCount: 3, event: SAME_COLOR_EVENT }),
  ],
  [
    'one color with replacement',
    createBallBagSetup(BAG, { drawCount: 3, withReplacement: true, event: SAME_COLOR_EVENT }),
  ],
  ['weighted outcomes', createWeightedSetup([0.1, 0.2, 0.3, 5, 12])],
  ['roulette', createRouletteSetup('red')],
])('the sampler of %s passes a chi-square test against the exact distribution', (_name, setup) => {
  expect(calculateChiSquareRatio(setup, setup)).toBeLessThan(1);
});

test('the chi-square test rejects a sampler that ignores withReplacement', () => {
  const sampledSetup = createCardCountSetup({ drawCount: 5, withReplacement: true });

  expect(
    calculateChiSquareRatio(sampledSetup, createCardCountSetup({ drawCount: 5 })),
  ).toBeGreaterThan(1);
});

test('"Both red" never occurs with 1 red, 1 blue and two draws without replacement', () => {
  const setup = createBallBagSetup({ red: 1, blue: 1 }, { drawCount: 2, count: 2 });

  expect(createTestRun({ setup, sampleSize: SAMPLE_SIZE }).successes).toBe(0);
});

test.each([0, 1 - 2 ** -53])(
  'the extreme random number %d gives a possible outcome',
  randomNumber => {
    fc.assert(
      fc.property(arbitraryLabSetup, setup => {
        const { outcomes, sampleOutcomeIndex } = createExperiment(setup);

        expect(outcomes[sampleOutcomeIndex(() => randomNumber)].probability.n).toBeGreaterThan(0n);
      }),
      PROPERTY_OPTIONS,
    );
  },
);
