import { formatInteger } from '../../format/formatNumber';
import { countCombinations } from '../../probability/combinatorics';
import { createRatio } from '../../probability/ratio';
import { formatDraws } from '../draws/draws';
import { type Experiment, type Trial, type WorkingStep } from '../experiment';
import { explainNotation, formatResult } from '../working';
import { PATTERN_COUNTS } from './cardPatternCounts';
import {
  CARD_PATTERN_LABELS,
  CARD_PATTERNS,
  classifyCards,
  createPatternSampler,
  KEYED_DECK,
  PATTERN_DRAW_COUNT,
  type CardPattern,
  type KeyedCard,
} from './cardPatterns';
import { DECK, DECK_DESCRIPTION } from './deck';

const SELECTION_COUNT = countCombinations(DECK.length, PATTERN_DRAW_COUNT);

export function createCardPatternExperiment(targetPattern: CardPattern): Experiment {
  const deck = [...KEYED_DECK];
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
    sampleOutcomeIndex: createPatternSampler(deck),
    describeTrial: () => describeCards(deck.slice(0, PATTERN_DRAW_COUNT)),
    describeWorking: () => describeWorking(targetPattern),
  };
}

function describeCards(cards: readonly KeyedCard[]): Trial {
  const pattern = classifyCards(cards);
  const matchedCards = cards.filter(card =>
    cards.some(other => other !== card && other.rank === card.rank),
  );
  const patternCards = matchedCards.length > 0 || pattern === 'none' ? matchedCards : cards;
  return {
    labType: 'cards',
    cards: cards.map(card => ({
      rank: card.rank,
      suit: card.suit,
      isTarget: patternCards.includes(card),
    })),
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
