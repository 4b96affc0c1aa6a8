import {
  createBallBagSetup,
  createBinarySetup,
  createCardCountSetup,
  createCardPatternSetup,
  createDieSetup,
  createRouletteSetup,
  createTwoDiceSetup,
  createWeightedSetup,
  SAME_COLOR_EVENT,
} from '../../test/labSetups';
import { createExperiment } from './createExperiment';

const BAG = { red: 3, blue: 2 };
const BOTH_RED = createBallBagSetup(BAG, { drawCount: 2, count: 2 });

test.each([
  ['Both red', BOTH_RED],
  ['Both red', createBallBagSetup(BAG, { drawCount: 2, comparison: 'atLeast', count: 2 })],
  ['Exactly one red ball', createBallBagSetup(BAG, { drawCount: 2 })],
  ['An orange ball', createBallBagSetup({ orange: 1 }, { drawCount: 1, color: 'orange' })],
  [
    'At most 12 red balls',
    createBallBagSetup({ red: 50 }, { drawCount: 20, comparison: 'atMost', count: 12 }),
  ],
  ['Both the same colour', createBallBagSetup(BAG, { drawCount: 2, event: SAME_COLOR_EVENT })],
  ['No aces', createCardCountSetup({ drawCount: 5, count: 0, target: 'ace' })],
  [
    'No sixes',
    createCardCountSetup({ drawCount: 5, comparison: 'atMost', count: 0, target: 'six' }),
  ],
  ['At least one heart', createCardCountSetup({ drawCount: 2, comparison: 'atLeast' })],
  ['Any number of hearts', createCardCountSetup({ drawCount: 2, comparison: 'atLeast', count: 0 })],
  ['All three face cards', createCardCountSetup({ drawCount: 3, count: 3, target: 'face' })],
  ['A heart', createCardCountSetup({ drawCount: 1 })],
  ['Three and a pair', createCardPatternSetup('tripleAndPair')],
  ['Rolling a 2, 4 or 6', createDieSetup([6, 2, 4])],
  ['A sum of at least 9', createTwoDiceSetup('atLeast', 9)],
  ['__proto__', createWeightedSetup([1, 1], { labels: ['__proto__', 'B'] })],
  ['Second dozen', createRouletteSetup('dozen2')],
  ['Pocket 0', createRouletteSetup('single', [0])],
  ['Pocket 3, 7 or 12', createRouletteSetup('custom', [12, 3, 7])],
  ['Any of 5 chosen pockets', createRouletteSetup('custom', [1, 2, 3, 4, 5])],
])('eventLabel reads "%s"', (expected, setup) => {
  expect(createExperiment(setup).eventLabel).toBe(expected);
});

test.each([
  ['3 red, 2 blue · 2 draws without replacement', BOTH_RED],
  ['3 red · 1 draw', createBallBagSetup({ red: 3, blue: 0 }, { drawCount: 1 })],
  [
    '52 cards · 3 draws with replacement',
    createCardCountSetup({ drawCount: 3, withReplacement: true }),
  ],
  ['3 outcomes weighted 5 : 0.5 : 2', createWeightedSetup([5, 0.5, 2])],
  ['Chance of success: 30%', createBinarySetup('3/10')],
])('setupDescription reads "%s"', (expected, setup) => {
  expect(createExperiment(setup).setupDescription).toBe(expected);
});

test.each([
  ['How often will both be red?', BOTH_RED],
  ['How often will all three be hearts?', createCardCountSetup({ drawCount: 3, count: 3 })],
  ['How often will you draw no hearts?', createCardCountSetup({ drawCount: 3, count: 0 })],
  ['How often will you roll a 6?', createDieSetup([6])],
  ['How often will the sum be 7?', createTwoDiceSetup('exactly', 7)],
])('estimatePrompt reads "%s"', (expected, setup) => {
  expect(createExperiment(setup).estimatePrompt).toBe(expected);
});

test.each([
  [['0 red', '1 red', '2 red'], createBallBagSetup({ red: 1, blue: 1 }, { drawCount: 2 })],
  [['0 hearts', '1 heart', '2 hearts'], createCardCountSetup({ drawCount: 2 })],
  [
    ['Both red', 'Both blue', 'Mixed'],
    createBallBagSetup(BAG, { drawCount: 2, event: SAME_COLOR_EVENT }),
  ],
])('the outcome labels read %j', (expected, setup) => {
  expect(createExperiment(setup).outcomes.map(({ label }) => label)).toEqual(expected);
});
