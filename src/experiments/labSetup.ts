import * as v from 'valibot';

import { ballBagParamsSchema } from './labs/ballBag';
import { binaryParamsSchema } from './labs/binary';
import { cardsParamsSchema } from './labs/cards';
import { dieParamsSchema } from './labs/die';
import { rouletteParamsSchema } from './labs/roulette';
import { twoDiceParamsSchema } from './labs/twoDice';
import { weightedParamsSchema } from './labs/weighted';

export const labSetupSchema = v.variant('labType', [
  v.object({ labType: v.literal('binary'), params: binaryParamsSchema }),
  v.object({ labType: v.literal('die'), params: dieParamsSchema }),
  v.object({ labType: v.literal('twoDice'), params: twoDiceParamsSchema }),
  v.object({ labType: v.literal('cards'), params: cardsParamsSchema }),
  v.object({ labType: v.literal('ballBag'), params: ballBagParamsSchema }),
  v.object({ labType: v.literal('weighted'), params: weightedParamsSchema }),
  v.object({ labType: v.literal('roulette'), params: rouletteParamsSchema }),
]);

export type LabSetup = v.InferOutput<typeof labSetupSchema>;
export type LabType = LabSetup['labType'];

export const LAB_NAMES: Record<LabType, string> = {
  binary: 'Binary trials',
  die: 'One die',
  twoDice: 'Two dice',
  cards: 'Card draws',
  ballBag: 'Ball bag',
  weighted: 'Weighted outcomes',
  roulette: 'Roulette Model',
};
