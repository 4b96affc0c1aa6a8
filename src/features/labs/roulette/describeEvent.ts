import * as v from 'valibot';
import {
  createRouletteExperiment,
  getEventPockets,
  type RouletteParams,
  rouletteParamsSchema,
} from '../../../experiments/labs/roulette';
import { POCKET_COUNT } from '../../../experiments/labs/rouletteWheel';
import { formatPercentage } from '../../../format/formatNumber';
import { createRatio } from '../../../probability/ratio';

interface EventDescription {
  label: string;
  pockets: readonly number[];
  percentage: string;
  /** "18/37 (48.65%)" */
  probabilityText: string;
  errorMessage: string | undefined;
}

/** Also accepts a custom event that is being edited and has 0 or 37 pockets. */
export function describeEvent(params: RouletteParams): EventDescription {
  const pockets = getEventPockets(params);
  const percentage = formatPercentage(createRatio(pockets.length, POCKET_COUNT));
  return {
    label: pockets.length === 0 ? 'No pockets' : createRouletteExperiment(params).eventLabel,
    pockets,
    percentage,
    probabilityText: `${pockets.length}/${POCKET_COUNT} (${percentage})`,
    errorMessage: v.safeParse(rouletteParamsSchema, params).issues?.[0].message,
  };
}
