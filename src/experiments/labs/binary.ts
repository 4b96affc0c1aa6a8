import * as v from 'valibot';

import { probabilityTextSchema } from '../probabilityText';

export const binaryParamsSchema = v.object({ probability: probabilityTextSchema });

export type BinaryParams = v.InferOutput<typeof binaryParamsSchema>;

export const DEFAULT_BINARY_PARAMS: BinaryParams = { probability: '1/2' };
