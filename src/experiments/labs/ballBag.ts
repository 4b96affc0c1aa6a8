import * as v from 'valibot';

import { COMPARISONS } from '../comparison';
import { createCountExperiment } from '../draws/countExperiment';
import type { Experiment } from '../experiment';
import { createIntegerSchema, hasDistinctItems } from '../validation';
import { formatCount } from '../wording';
import {
  BALL_COLORS,
  BALL_NOUN,
  countBalls,
  formatBallGroups,
  getBallNoun,
  listBallColors,
} from './balls';
import { createSameColorExperiment } from './sameColorExperiment';

export const MAX_BALLS_PER_COLOR = 50;
export const MAX_DRAWS_WITH_REPLACEMENT = 50;

const ballGroupSchema = v.object({
  color: v.picklist(BALL_COLORS),
  count: createIntegerSchema(0, MAX_BALLS_PER_COLOR),
});

const ballEventSchema = v.variant('type', [
  v.object({
    type: v.literal('count'),
    comparison: v.picklist(COMPARISONS),
    count: createIntegerSchema(0, Infinity, 'Enter 0 or more'),
    color: v.picklist(BALL_COLORS),
  }),
  v.object({ type: v.literal('sameColor') }),
]);

export const ballBagParamsSchema = v.pipe(
  v.object({
    balls: v.pipe(
      v.array(ballGroupSchema),
      v.check(balls => countBalls(balls) > 0, 'Put at least one ball in the bag'),
      v.check(balls => hasDistinctItems(balls.map(({ color }) => color)), 'List each colour once'),
    ),
    drawCount: createIntegerSchema(1, Infinity, 'Draw at least one ball'),
    withReplacement: v.boolean(),
    event: ballEventSchema,
  }),
  v.forward(
    v.check(
      ({ balls, drawCount, withReplacement }) =>
        withReplacement || drawCount <= countBalls(balls) || countBalls(balls) === 0,
      ({ input }) => `The bag holds only ${formatCount(countBalls(input.balls), BALL_NOUN)}`,
    ),
    ['drawCount'],
  ),
  v.forward(
    v.check(
      ({ drawCount, withReplacement }) =>
        !withReplacement || drawCount <= MAX_DRAWS_WITH_REPLACEMENT,
      `Draw up to ${MAX_DRAWS_WITH_REPLACEMENT} balls with replacement`,
    ),
    ['drawCount'],
  ),
  v.forward(
    v.check(
      ({ event, drawCount }) => event.type !== 'count' || event.count <= drawCount,
      ({ input }) => `You draw only ${formatCount(input.drawCount, BALL_NOUN)}`,
    ),
    ['event'],
  ),
  v.forward(
    v.check(
      ({ event, balls }) =>
        event.type !== 'count' || balls.some(({ color }) => color === event.color),
      'Pick a colour that is in the bag',
    ),
    ['event'],
  ),
);

export type BallBagParams = v.InferOutput<typeof ballBagParamsSchema>;

export const DEFAULT_BALL_BAG_PARAMS: BallBagParams = {
  balls: [
    { color: 'red', count: 3 },
    { color: 'blue', count: 2 },
  ],
  drawCount: 2,
  withReplacement: false,
  event: { type: 'count', comparison: 'exactly', count: 2, color: 'red' },
};

export function createBallBagExperiment({ balls, event, ...draws }: BallBagParams): Experiment {
  if (event.type === 'sameColor') {
    return createSameColorExperiment(balls, draws);
  }
  return createCountExperiment({
    ...draws,
    event,
    items: listBallColors(balls).map(color => ({ color, isTarget: color === event.color })),
    itemNoun: BALL_NOUN,
    targetNoun: getBallNoun(event.color),
    itemsDescription: formatBallGroups(balls),
    createTrial: (drawnBalls, description) => ({
      labType: 'ballBag',
      balls: drawnBalls,
      description,
    }),
  });
}
