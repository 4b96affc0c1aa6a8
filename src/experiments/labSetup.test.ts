import fc from 'fast-check';
import * as v from 'valibot';

import { arbitraryLabSetup, PROPERTY_OPTIONS } from '../../test/arbitraryLabSetup';
import {
  createBallBagSetup,
  createBinarySetup,
  createCardCountSetup,
  createCardPatternSetup,
  createDieSetup,
  createRouletteSetup,
  createTwoDiceSetup,
  createWeightedSetup,
} from '../../test/labSetups';
import { DEFAULT_BALL_BAG_PARAMS } from './labs/ballBag';
import { DEFAULT_BINARY_PARAMS } from './labs/binary';
import { DEFAULT_CARDS_PARAMS } from './labs/cards';
import { DEFAULT_DIE_PARAMS } from './labs/die';
import { DEFAULT_ROULETTE_PARAMS } from './labs/roulette';
import { POCKETS } from './labs/rouletteWheel';
import { DEFAULT_TWO_DICE_PARAMS } from './labs/twoDice';
import { DEFAULT_WEIGHTED_PARAMS } from './labs/weighted';
import { labSetupSchema } from './labSetup';

const BAG = { red: 3, blue: 2 };

function listIssues(setup) {
  const { issues = [] } = v.safeParse(labSetupSchema, setup);
  return issues.map(issue => `${v.getDotPath(issue).replace('params.', '')}: ${issue.message}`);
}

test.each([
  ['binary', DEFAULT_BINARY_PARAMS],
  ['die', DEFAULT_DIE_PARAMS],
  ['twoDice', DEFAULT_TWO_DICE_PARAMS],
  ['cards', DEFAULT_CARDS_PARAMS],
  ['ballBag', DEFAULT_BALL_BAG_PARAMS],
  ['weighted', DEFAULT_WEIGHTED_PARAMS],
  ['roulette', DEFAULT_ROULETTE_PARAMS],
])('accepts the default params of %s', (labType, params) => {
  expect(listIssues({ labType, params })).toEqual([]);
});

test('returns any valid setup unchanged after a JSON round trip', () => {
  fc.assert(
    fc.property(arbitraryLabSetup, setup => {
      expect(v.parse(labSetupSchema, JSON.parse(JSON.stringify(setup)))).toEqual(setup);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['faces: Pick at least one face', createDieSetup([])],
  ['faces: Pick each face only once', createDieSetup([6, 6])],
  ['faces: Choose numbers from 1 to 6', createDieSetup([7])],
  ['sum: Two dice add up to between 2 and 12', createTwoDiceSetup('exactly', 13)],
  ['drawCount: Draw 1 to 5 cards', createCardCountSetup({ drawCount: 6 })],
  ['event: You draw only 1 card', createCardCountSetup({ drawCount: 1, count: 2 })],
  ['balls: Put at least one ball in the bag', createBallBagSetup({ red: 0 }, { drawCount: 1 })],
  ['balls.0.count: Enter 0 to 50', createBallBagSetup({ red: 51 }, { drawCount: 1 })],
  ['drawCount: The bag holds only 5 balls', createBallBagSetup(BAG, { drawCount: 6 })],
  ['drawCount: The bag holds only 1 ball', createBallBagSetup({ red: 1 }, { drawCount: 2 })],
  ['drawCount: Draw at least one ball', createBallBagSetup(BAG, { drawCount: 0 })],
  [
    'drawCount: Draw up to 50 balls with replacement',
    createBallBagSetup(BAG, { drawCount: 51, withReplacement: true }),
  ],
  ['event: You draw only 2 balls', createBallBagSetup(BAG, { drawCount: 2, count: 3 })],
  [
    'event: Pick a colour that is in the bag',
    createBallBagSetup(BAG, { drawCount: 2, color: 'green' }),
  ],
  ['outcomes: Add at least two outcomes', createWeightedSetup([1])],
  ['outcomes: Use up to ten outcomes', createWeightedSetup(Array(11).fill(1))],
  ['outcomes.1.label: Enter a name', createWeightedSetup([1, 1], { labels: ['A', '  '] })],
  [
    'outcomes.0.label: Use up to 20 characters',
    createWeightedSetup([1, 1], { labels: ['A'.repeat(21), 'B'] }),
  ],
  ['targetIndex: Pick one of the outcomes', createWeightedSetup([1, 1], { targetIndex: 2 })],
  ['pockets: Pick one pocket', createRouletteSetup('single', [1, 2])],
  ['pockets: Choose numbers from 0 to 36', createRouletteSetup('single', [37])],
  ['pockets: Pick each pocket only once', createRouletteSetup('custom', [1, 1])],
])('reports %s', (expectedIssue, setup) => {
  expect(listIssues(setup)).toEqual([expectedIssue]);
});

test.each(['3/2', '1/0', '-1/2', '0.5', ''])('rejects the probability %j', probability => {
  expect(listIssues(createBinarySetup(probability))).toEqual([
    'probability: Enter a probability from 0 to 1',
  ]);
});

test.each([{ drawCount: 4 }, { withReplacement: true }])('rejects a pattern with %j', draws => {
  expect(listIssues(createCardPatternSetup('onePair', draws))).toEqual([
    'event: A pattern needs five cards drawn without replacement',
  ]);
});

test.each(['0', '0.0000001', '1000000.5', '1e3', '-1'])('rejects the weight %j', weight => {
  expect(listIssues(createWeightedSetup([weight, 1]))).toEqual([
    'outcomes.0.weight: Enter a weight above 0, up to 1,000,000',
  ]);
});

test.each([
  ['case', 'Rain', 'rAIN'],
  ['spacing', 'Light rain', ' Light   rain '],
  ['Unicode normalisation', 'Caf\u00e9', 'Cafe\u0301'],
])('rejects labels that differ only in %s', (_difference, ...labels) => {
  expect(listIssues(createWeightedSetup([1, 1], { labels }))).toEqual([
    'outcomes.1: Another outcome has this name',
  ]);
});

test.each([0, 37])('rejects a custom event of %i pockets', pocketCount => {
  expect(listIssues(createRouletteSetup('custom', POCKETS.slice(0, pocketCount)))).toEqual([
    'pockets: Pick 1 to 36 pockets',
  ]);
});
