import { range } from 'd3-array';
import fc from 'fast-check';
import Fraction from 'fraction.js';

import { arbitraryLabSetup, PROPERTY_OPTIONS } from '../../test/arbitraryLabSetup';
import {
  createBallBagSetup,
  createCardCountSetup,
  createTwoDiceSetup,
  SAME_COLOR_EVENT,
} from '../../test/labSetups';
import { sumFractions } from '../probability/ratio';
import { createExperiment } from './createExperiment';
import { calculateTheoreticalProbability } from './experiment';
import { DECK } from './labs/deck';

const BAG = { red: 3, blue: 2, green: 2 };
const BALLS = [...'RRRBBGG'];

function enumerateDraws(items, drawCount, withReplacement) {
  if (drawCount === 0) {
    return [[]];
  }
  return items.flatMap((item, index) => {
    const remainingItems = withReplacement ? items : items.toSpliced(index, 1);
    return enumerateDraws(remainingItems, drawCount - 1, withReplacement).map(rest => [
      item,
      ...rest,
    ]);
  });
}

function calculateProportion(trials, isSuccess) {
  return new Fraction(trials.filter(isSuccess).length, trials.length);
}

function calculateProbability(setup) {
  return calculateTheoreticalProbability(createExperiment(setup));
}

function countRed(balls) {
  return balls.filter(ball => ball === 'R').length;
}

test('the outcome probabilities of any setup sum to exactly 1', () => {
  fc.assert(
    fc.property(arbitraryLabSetup, setup => {
      const probabilities = createExperiment(setup).outcomes.map(
        ({ probability }) => new Fraction(probability),
      );

      expect(sumFractions(probabilities).toFraction()).toBe('1');
    }),
    PROPERTY_OPTIONS,
  );
});

test('the outcomes of any setup share one denominator', () => {
  fc.assert(
    fc.property(arbitraryLabSetup, setup => {
      const denominators = createExperiment(setup).outcomes.map(({ probability }) => probability.d);

      expect(new Set(denominators).size).toBe(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any setup has 2 to 51 outcomes', () => {
  fc.assert(
    fc.property(arbitraryLabSetup, setup => {
      expect(range(2, 52)).toContain(createExperiment(setup).outcomes.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['exactly', 8, ([first, second]) => first + second === 8],
  ['atLeast', 9, ([first, second]) => first + second >= 9],
  ['atMost', 4, ([first, second]) => first + second <= 4],
])('two dice with a sum of %s %i match enumeration', (comparison, sum, isSuccess) => {
  const expected = calculateProportion(enumerateDraws(range(1, 7), 2, true), isSuccess);

  expect(calculateProbability(createTwoDiceSetup(comparison, sum))).toEqual(expected);
});

describe.each([false, true])('withReplacement=%s', withReplacement => {
  test.each([
    ['exactly 2 red', { count: 2 }, balls => countRed(balls) === 2],
    ['exactly 4 red', { count: 4 }, balls => countRed(balls) === 4],
    ['at least 2 red', { comparison: 'atLeast', count: 2 }, balls => countRed(balls) >= 2],
    ['at most 1 red', { comparison: 'atMost', count: 1 }, balls => countRed(balls) <= 1],
    ['no green', { count: 0, color: 'green' }, balls => !balls.includes('G')],
  ])('four balls with %s match enumeration', (_description, event, isSuccess) => {
    const setup = createBallBagSetup(BAG, { drawCount: 4, withReplacement, ...event });
    const expected = calculateProportion(enumerateDraws(BALLS, 4, withReplacement), isSuccess);

    expect(calculateProbability(setup)).toEqual(expected);
  });

  test.each([1, 2, 3, 4])('%i balls of one color match enumeration', drawCount => {
    const setup = createBallBagSetup(BAG, { drawCount, withReplacement, event: SAME_COLOR_EVENT });
    const trials = enumerateDraws(BALLS, drawCount, withReplacement);

    expect(calculateProbability(setup)).toEqual(
      calculateProportion(trials, balls => new Set(balls).size === 1),
    );
  });

  test.each([
    ['spade', card => card.suit === 'spade'],
    ['red', card => ['heart', 'diamond'].includes(card.suit)],
    ['black', card => ['club', 'spade'].includes(card.suit)],
    ['face', card => ['jack', 'queen', 'king'].includes(card.rank)],
    ['seven', card => card.rank === 'seven'],
  ])('two cards with at least one %s match enumeration', (target, isTarget) => {
    const setup = createCardCountSetup({
      drawCount: 2,
      withReplacement,
      comparison: 'atLeast',
      target,
    });
    const trials = enumerateDraws(DECK, 2, withReplacement);

    expect(calculateProbability(setup)).toEqual(
      calculateProportion(trials, cards => cards.some(isTarget)),
    );
  });
});
