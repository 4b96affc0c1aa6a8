import { formatInteger } from '../../format/formatNumber';
import { countCombinations } from '../../probability/combinatorics';
import { createRatio } from '../../probability/ratio';
import { formatDraws } from '../draws/draws';
import {
  replayRandomNumbers,
  type Experiment,
  type RandomNumberGenerator,
  type Trial,
  type WorkingStep,
} from '../experiment';
import { explainNotation, formatResult } from '../working';
import { PATTERN_COUNTS } from './cardPatternCounts';
import {
  CARD_PATTERN_LABELS,
  CARD_PATTERNS,
  classifyCards,
  PATTERN_DRAW_COUNT,
  type CardPattern,
} from './cardPatterns';
import { DECK, DECK_DESCRIPTION, type Card } from './deck';

const SELECTION_COUNT = countCombinations(DECK.length, PATTERN_DRAW_COUNT);
const OUTCOME_INDEXES = Object.fromEntries(CARD_PATTERNS.map((pattern, index) => [pattern, index]));

export function createCardPatternExperiment(targetPattern: CardPattern): Experiment {
  const drawCards = createCardDrawer();
  const eventLabel = CARD_PATTERN_LABELS[targetPattern];
  const draws = { drawCount: PATTERN_DRAW_COUNT, withReplacement: false };
  return {
    eventLabel,
    setupDescription: `${DECK_DESCRIPTION} · ${formatDraws(draws)}`,
    estimatePrompt: `How often will the cards show ${eventLabel.toLowerCase()}?`,
    outcomes: CARD_PATTERNS.map(pattern => ({
      label: CARD_PATTERN_LABELS[pattern],
      probability: createRatio(PATTERN_COUNTS[pattern].selectionCount, SELECTION_COUNT),
      isSuccess: pattern === targetPattern,
    })),
    drawCount: PATTERN_DRAW_COUNT,
    sampleOutcomeIndex: generateRandomNumber =>
      OUTCOME_INDEXES[classifyCards(drawCards(generateRandomNumber))],
    describeTrial: randomNumbers => describeCards(drawCards(replayRandomNumbers(randomNumbers))),
    describeWorking: () => describeWorking(targetPattern),
  };
}

/** The returned function reuses its result array, so that a trial allocates nothing. */
function createCardDrawer(): (generateRandomNumber: RandomNumberGenerator) => readonly Card[] {
  const deck = [...DECK];
  const cards: Card[] = [];
  const deckIndexes: number[] = [];
  return generateRandomNumber => {
    let remainingCount = deck.length;
    for (let drawIndex = 0; drawIndex < PATTERN_DRAW_COUNT; drawIndex++) {
      const deckIndex = Math.floor(generateRandomNumber() * remainingCount);
      remainingCount--;
      deckIndexes[drawIndex] = deckIndex;
      cards[drawIndex] = deck[deckIndex];
      deck[deckIndex] = deck[remainingCount];
    }
    // Undo the draws, last first: no state carries over to the next trial.
    for (let drawIndex = PATTERN_DRAW_COUNT - 1; drawIndex >= 0; drawIndex--) {
      deck[deckIndexes[drawIndex]] = cards[drawIndex];
    }
    return cards;
  };
}

function describeCards(cards: readonly Card[]): Trial {
  const pattern = classifyCards(cards);
  const matchedCards = cards.filter(card =>
    cards.some(other => other !== card && other.rank === card.rank),
  );
  const patternCards = matchedCards.length > 0 || pattern === 'none' ? matchedCards : cards;
  return {
    labType: 'cards',
    cards: cards.map(card => ({ ...card, isTarget: patternCards.includes(card) })),
    description: CARD_PATTERN_LABELS[pattern].toLowerCase(),
  };
}

function describeWorking(pattern: CardPattern): WorkingStep[] {
  const { explanation, expression, selectionCount } = PATTERN_COUNTS[pattern];
  return explainNotation([
    {
      explanation: 'Every selection of five cards is equally likely.',
      formula: `C(${DECK.length}, ${PATTERN_DRAW_COUNT}) = ${formatInteger(SELECTION_COUNT)}`,
    },
    { explanation, formula: `${expression} = ${formatInteger(selectionCount)}` },
    {
      explanation: 'Divide by the number of selections.',
      formula: formatResult([], createRatio(selectionCount, SELECTION_COUNT)),
    },
  ]);
}
