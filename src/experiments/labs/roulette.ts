import * as v from 'valibot';

import { createIntegerArraySchema, hasDistinctItems } from '../validation';
import { POCKET_COUNT, POCKET_GROUP_NAMES, POCKET_GROUPS, POCKETS } from './rouletteWheel';

const MAX_POCKET = POCKET_COUNT - 1;
const MAX_CUSTOM_POCKET_COUNT = POCKET_COUNT - 1;
const CUSTOM_EVENT_MESSAGE = `Pick 1 to ${MAX_CUSTOM_POCKET_COUNT} pockets`;

const pocketsSchema = createIntegerArraySchema(0, MAX_POCKET);

export const rouletteParamsSchema = v.variant('event', [
  v.object({ event: v.picklist(POCKET_GROUP_NAMES) }),
  v.object({
    event: v.literal('single'),
    pockets: v.pipe(pocketsSchema, v.length(1, 'Pick one pocket')),
  }),
  v.object({
    event: v.literal('custom'),
    pockets: v.pipe(
      pocketsSchema,
      v.nonEmpty(CUSTOM_EVENT_MESSAGE),
      v.maxLength(MAX_CUSTOM_POCKET_COUNT, CUSTOM_EVENT_MESSAGE),
      v.check(hasDistinctItems, 'Pick each pocket only once'),
    ),
  }),
]);

export type RouletteParams = v.InferOutput<typeof rouletteParamsSchema>;

export const DEFAULT_ROULETTE_PARAMS: RouletteParams = { event: 'red' };

/** The pockets that count as a success, in ascending order. */
export function getEventPockets(params: RouletteParams): readonly number[] {
  return 'pockets' in params
    ? POCKETS.filter(pocket => params.pockets.includes(pocket))
    : POCKET_GROUPS[params.event].pockets;
}
