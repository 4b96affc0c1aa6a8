import * as v from 'valibot';

import { createRatio } from '../../probability/ratio';
import type { Experiment } from '../experiment';
import { createUniformSampler } from '../uniformSampler';
import { createIntegerArraySchema, hasDistinctItems } from '../validation';
import { formatList } from '../wording';
import {
  getPocketColor,
  POCKET_COUNT,
  POCKET_GROUP_NAMES,
  POCKET_GROUPS,
  POCKETS,
} from './rouletteWheel';

const MAX_LISTED_POCKET_COUNT = 4;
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

// Tests `event`, because validation leaves a stored config's unknown keys in place.
function hasChosenPockets(
  params: RouletteParams,
): params is Extract<RouletteParams, { pockets: number[] }> {
  return params.event === 'single' || params.event === 'custom';
}

/** The pockets that count as a success, in ascending order. */
export function getEventPockets(params: RouletteParams): readonly number[] {
  return hasChosenPockets(params)
    ? POCKETS.filter(pocket => params.pockets.includes(pocket))
    : POCKET_GROUPS[params.event].pockets;
}

export function createRouletteExperiment(params: RouletteParams): Experiment {
  const pockets = getEventPockets(params);
  const samplePocket = createUniformSampler(POCKET_COUNT);
  return {
    eventLabel: hasChosenPockets(params)
      ? formatPocketsLabel(pockets)
      : POCKET_GROUPS[params.event].label,
    setupDescription: `${pockets.length} of ${POCKET_COUNT} pockets`,
    estimatePrompt: `How often will a spin stop on ${pockets.length === 1 ? pockets[0] : 'one of these pockets'}?`,
    outcomes: POCKETS.map(pocket => ({
      label: String(pocket),
      probability: createRatio(1, POCKET_COUNT),
      isSuccess: pockets.includes(pocket),
    })),
    drawCount: 1,
    sampleOutcomeIndex: samplePocket,
    describeTrial: ([randomNumber]) => {
      const pocket = samplePocket(() => randomNumber);
      return { labType: 'roulette', pocket, description: `${pocket} ${getPocketColor(pocket)}` };
    },
    describeWorking: () => [
      {
        explanation: `The wheel has ${POCKET_COUNT} equally likely pockets, and the event holds ${pockets.length} of them: ${formatList(pockets, 'and')}.`,
        formula: `${pockets.length}/${POCKET_COUNT}`,
      },
    ],
  };
}

function formatPocketsLabel(pockets: readonly number[]): string {
  return pockets.length <= MAX_LISTED_POCKET_COUNT
    ? `Pocket ${formatList(pockets, 'or')}`
    : `Any of ${pockets.length} chosen pockets`;
}
