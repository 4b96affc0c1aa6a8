import * as v from 'valibot';

import { COMPARISONS } from '../comparison';
import { createCountExperiment } from '../draws/countExperiment';
import type { Experiment } from '../experiment';
import { createIntegerSchema } from '../validation';
import { formatCount, type Noun } from '../wording';
import { createCardPatternExperiment } from './cardPatternExperiment';
import { CARD_PATTERNS, PATTERN_DRAW_COUNT } from './cardPatterns';
import { CARD_TARGETS, DECK, DECK_DESCRIPTION, getCardTargetNoun, matchesCardTarget } from './deck';

export const MAX_CARD_DRAW_COUNT = 5;

const CARD_NOUN: Noun = { singular: 'card', plural: 'cards' };

const cardEventSchema = v.variant('type', [
  v.object({
    type: v.literal('count'),
    comparison: v.picklist(COMPARISONS),
    count: createIntegerSchema(0, MAX_CARD_DRAW_COUNT),
    target: v.picklist(CARD_TARGETS),
  }),
  v.object({ type: v.literal('pattern'), pattern: v.picklist(CARD_PATTERNS) }),
]);

export const cardsParamsSchema = v.pipe(
  v.object({
    drawCount: createIntegerSchema(1, MAX_CARD_DRAW_COUNT, 'Draw 1 to 5 cards'),
    withReplacement: v.boolean(),
    event: cardEventSchema,
  }),
  v.forward(
    v.check(
      ({ event, drawCount }) => event.type !== 'count' || event.count <= drawCount,
      ({ input }) => `You draw only ${formatCount(input.drawCount, CARD_NOUN)}`,
    ),
    ['event'],
  ),
  v.forward(
    v.check(
      ({ event, drawCount, withReplacement }) =>
        event.type !== 'pattern' || (drawCount === PATTERN_DRAW_COUNT && !withReplacement),
      'A pattern needs five cards drawn without replacement',
    ),
    ['event'],
  ),
);

export type CardsParams = v.InferOutput<typeof cardsParamsSchema>;

export const DEFAULT_CARDS_PARAMS: CardsParams = {
  drawCount: 2,
  withReplacement: false,
  event: { type: 'count', comparison: 'atLeast', count: 1, target: 'heart' },
};

export function createCardsExperiment({ event, ...draws }: CardsParams): Experiment {
  if (event.type === 'pattern') {
    return createCardPatternExperiment(event.pattern);
  }
  return createCountExperiment({
    ...draws,
    event,
    items: DECK.map(card => ({ ...card, isTarget: matchesCardTarget(card, event.target) })),
    itemNoun: CARD_NOUN,
    targetNoun: getCardTargetNoun(event.target),
    itemsDescription: DECK_DESCRIPTION,
    createTrial: (cards, description) => ({ labType: 'cards', cards, description }),
  });
}
