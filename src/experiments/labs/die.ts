import * as v from 'valibot';

import { createIntegerArraySchema, hasDistinctItems } from '../validation';

export const DIE_FACES = [1, 2, 3, 4, 5, 6] as const;

export const dieParamsSchema = v.object({
  faces: v.pipe(
    createIntegerArraySchema(1, DIE_FACES.length),
    v.nonEmpty('Pick at least one face'),
    v.check(hasDistinctItems, 'Pick each face only once'),
  ),
});

export type DieParams = v.InferOutput<typeof dieParamsSchema>;

export const DEFAULT_DIE_PARAMS: DieParams = { faces: [6] };
