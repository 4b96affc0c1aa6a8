import { range } from 'd3-array';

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
} from './labSetups';

export const LONGEST_ESTIMATE = '123456789011/999999999989';

// 293 balls, a prime, so that no fraction reduces.
const PRIME_BAG = { ...FULL_BAG, orange: 43 };
// 20 characters of 3 bytes each.
const LONGEST_LABELS = range(10).map(index => String.fromCharCode(0x4e00 + index).repeat(20));

/** The setups that take the most time to calculate or simulate, or the most bytes to store. */
export const LIMIT_SETUPS = {
  'binary, 12-digit p': createBinarySetup('999999999989/1000000000000'),
  'one die, every face': createDieSetup(range(1, 7)),
  'two dice, at least 3': createTwoDiceSetup('atLeast', 3),
  'five cards, red count': createCardCountSetup({
    drawCount: 5,
    comparison: 'atLeast',
    target: 'red',
  }),
  'five cards, pattern': createCardPatternSetup('none'),
  '300 balls, 2 draws': createBallBagSetup(FULL_BAG, { drawCount: 2 }),
  '300 balls, 150 draws': createBallBagSetup(FULL_BAG, {
    drawCount: 150,
    comparison: 'atLeast',
    count: 20,
  }),
  '300 balls, 300 draws': createBallBagSetup(FULL_BAG, { drawCount: 300, count: 50 }),
  '293 balls, 50 draws with replacement': createBallBagSetup(PRIME_BAG, {
    drawCount: 50,
    withReplacement: true,
    comparison: 'atMost',
    count: 12,
  }),
  '293 balls, 2 of one colour': createBallBagSetup(PRIME_BAG, {
    drawCount: 2,
    event: SAME_COLOR_EVENT,
  }),
  '293 balls, 43 of one colour': createBallBagSetup(PRIME_BAG, {
    drawCount: 43,
    event: SAME_COLOR_EVENT,
  }),
  '50 balls, 50 of one colour': createBallBagSetup(
    { red: 50 },
    { drawCount: 50, event: SAME_COLOR_EVENT },
  ),
  '10 weights, longest labels': createWeightedSetup(Array(10).fill('999999.999999'), {
    labels: LONGEST_LABELS,
  }),
  '10 weights, the last heaviest': createWeightedSetup(
    [...Array(9).fill('0.000001'), '999999.999999'],
    { labels: LONGEST_LABELS, targetIndex: 9 },
  ),
  'roulette, 36 pockets': createRouletteSetup('custom', range(1, 37)),
};
