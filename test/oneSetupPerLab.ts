import {
  createBallBagSetup,
  createBinarySetup,
  createCardCountSetup,
  createDieSetup,
  createRouletteSetup,
  createTwoDiceSetup,
  createWeightedSetup,
} from './labSetups';

export const ONE_SETUP_PER_LAB = [
  createBinarySetup('1/2'),
  createDieSetup([6]),
  createTwoDiceSetup('exactly', 7),
  createCardCountSetup({ drawCount: 3, comparison: 'atLeast' }),
  createBallBagSetup({ red: 3, blue: 2 }, { drawCount: 2, count: 2 }),
  createWeightedSetup([5, 3, 2], { labels: ['Walk', 'Bus', 'Cycle'] }),
  createRouletteSetup('red'),
];
