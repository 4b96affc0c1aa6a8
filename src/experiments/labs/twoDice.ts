import * as v from 'valibot';

import { COMPARISONS } from '../comparison';
import { createIntegerSchema } from '../validation';

export const MIN_DICE_SUM = 2;
export const MAX_DICE_SUM = 12;

export const twoDiceParamsSchema = v.object({
  comparison: v.picklist(COMPARISONS),
  sum: createIntegerSchema(MIN_DICE_SUM, MAX_DICE_SUM, 'Two dice add up to between 2 and 12'),
});

export type TwoDiceParams = v.InferOutput<typeof twoDiceParamsSchema>;

export const DEFAULT_TWO_DICE_PARAMS: TwoDiceParams = { comparison: 'exactly', sum: 7 };
