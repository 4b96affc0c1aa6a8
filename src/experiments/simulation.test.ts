import { cumsum, range, sum } from 'd3-array';
import fc from 'fast-check';

import { arbitraryLabSetup, PROPERTY_OPTIONS } from '../../test/arbitraryLabSetup';
import { createSeededRandom } from '../../test/createSeededRandom';
import {
  createBallBagSetup,
  createCardCountSetup,
  createCardPatternSetup,
  createDieSetup,
} from '../../test/labSetups';
import { getCheckpoints } from './checkpoints';
import { createExperiment } from './createExperiment';
import { CARD_PATTERNS, classifyCards, KEYED_DECK } from './labs/cardPatterns';
import { matchesCardTarget } from './labs/deck';
import { createSimulation } from './simulation';

function createTestSimulation(setup = createDieSetup([1, 6])) {
  return createSimulation(createExperiment(setup), createSeededRandom());
}

function listTrials(setup, trialCount) {
  const simulation = createTestSimulation(setup);
  return range(trialCount).map(() => simulation.advanceAndDescribe(1).trial);
}

function findKeyedCard({ rank, suit }) {
  return KEYED_DECK.find(card => card.rank === rank && card.suit === suit);
}

/** Reads the outcomeIndex from a trial's objects, as a learner would. */
const OUTCOME_READERS = {
  binary: ({ isSuccess }) => (isSuccess ? 0 : 1),
  die: ({ face }) => face - 1,
  twoDice: ({ faces }) => sum(faces) - 2,
  roulette: ({ pocket }) => pocket,
  cards: ({ cards }, { event }) =>
    event.type === 'pattern'
      ? CARD_PATTERNS.indexOf(classifyCards(cards.map(findKeyedCard)))
      : cards.filter(card => matchesCardTarget(card, event.target)).length,
  ballBag: ({ balls }, params) => {
    if (params.event.type === 'count') {
      return balls.filter(({ color }) => color === params.event.color).length;
    }
    const index = params.balls.findIndex(group =>
      balls.every(({ color }) => color === group.color),
    );
    return index === -1 ? params.balls.length : index;
  },
  weighted: ({ position }, { outcomes }) => {
    const cumulativeWeights = cumsum(outcomes, ({ weight }) => Number(weight));
    return cumulativeWeights.findIndex(weight => position < weight / cumulativeWeights.at(-1));
  },
};

test('the trial shown is the trial counted, for any setup', () => {
  fc.assert(
    fc.property(arbitraryLabSetup, setup => {
      const simulation = createTestSimulation(setup);
      const expectedCounts = simulation.getTally().counts;

      for (let index = 0; index < 30; index++) {
        const { trial } = simulation.advanceAndDescribe(1);
        expectedCounts[OUTCOME_READERS[setup.labType](trial, setup.params)]++;
      }

      expect(simulation.getTally().counts).toEqual(expectedCounts);
    }),
    PROPERTY_OPTIONS,
  );
});

test('advanceAndDescribe returns the last of its trials', () => {
  const setup = createCardPatternSetup('onePair');

  expect(createTestSimulation(setup).advanceAndDescribe(10).trial).toEqual(
    listTrials(setup, 10)[9],
  );
});

describe.each([
  ['count', createCardCountSetup({ drawCount: 5 })],
  ['pattern', createCardPatternSetup('onePair')],
])('five cards without replacement, for a %s event', (_type, setup) => {
  const selections = listTrials(setup, 200).map(({ cards }) => cards.map(findKeyedCard));

  test('are distinct', () => {
    expect(selections.filter(cards => new Set(cards).size !== 5)).toEqual([]);
  });

  test('come from the whole deck', () => {
    expect(new Set(selections.flat())).toEqual(new Set(KEYED_DECK));
  });
});

test('a trial with one pair marks the two cards of that pair', () => {
  const { cards } = listTrials(createCardPatternSetup('onePair'), 20).find(
    ({ description }) => description === 'one pair',
  );

  const markedRanks = cards.filter(card => card.isTarget).map(card => card.rank);

  expect(markedRanks).toEqual([markedRanks[0], markedRanks[0]]);
});

test('drawing the whole bag shows each ball once', () => {
  const [{ balls }] = listTrials(
    createBallBagSetup({ red: 2, blue: 1, green: 1 }, { drawCount: 4 }),
    1,
  );

  expect(balls.map(({ color }) => color).sort()).toEqual(['blue', 'green', 'red', 'red']);
});

test('the tally does not depend on how the trials are divided', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300)), trialCounts => {
      const [whole, divided] = [createTestSimulation(), createTestSimulation()];

      whole.advance(sum(trialCounts));
      trialCounts.forEach(trialCount => divided.advance(trialCount));

      expect(divided.getTally()).toEqual(whole.getTally());
    }),
    PROPERTY_OPTIONS,
  );
});

test('a returned tally does not change when the simulation advances', () => {
  const simulation = createTestSimulation();
  simulation.advance(10);
  const { counts } = simulation.getTally();

  simulation.advance(10);

  expect(sum(counts)).toBe(10);
});

test('each checkpoint holds the success count at its trial count', () => {
  const simulation = createTestSimulation();
  const successCounts = cumsum(range(1_234), () =>
    Number(simulation.advanceAndDescribe(1).isSuccess),
  );

  const checkpoints = getCheckpoints(simulation.getTally());

  expect(checkpoints).toEqual(
    checkpoints.map(({ trialCount }) => ({
      trialCount,
      successCount: successCounts[trialCount - 1],
    })),
  );
});
