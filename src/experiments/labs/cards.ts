import * as v from 'valibot';

import { COMPARISONS } from '../comparison';
import { createIntegerSchema } from '../validation';
import { CARD_PATTERNS, PATTERN_DRAW_COUNT } from './cardPatterns';
import { CARD_TARGETS } from './deck';

export const MAX_CARD_DRAW_COUNT = 5;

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
      ({ input }) => `You draw only ${input.drawCount} ${input.drawCount === 1 ? 'card' : 'cards'}`,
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
