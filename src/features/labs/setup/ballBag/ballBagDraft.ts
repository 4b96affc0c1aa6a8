import { sum } from 'd3-array';
import type { Comparison } from '../../../../experiments/comparison';
import {
  type BallBagParams,
  MAX_BALLS_PER_COLOR,
  MAX_DRAWS_WITH_REPLACEMENT,
} from '../../../../experiments/labs/ballBag';
import type { BallColor, BallGroup } from '../../../../experiments/labs/balls';
import { parseCount } from '../../../../format/parseNumber';
import type { ParseResult } from '../../../../format/parseResult';
import { type SetupValidation, validateSetup } from '../validateSetup';

/** The form's state. It keeps the fields of a count event while the other event type is selected. */
export interface BallBagDraft {
  groups: readonly { color: BallColor; countText: string }[];
  drawCountText: string;
  withReplacement: boolean;
  eventType: BallBagParams['event']['type'];
  comparison: Comparison;
  targetColor: BallColor;
  targetCountText: string;
}

interface BallBagValidation extends SetupValidation {
  /** The groups whose counts are valid. */
  balls: BallGroup[];
  maxDrawCount: number;
  maxTargetCount: number;
}

export function createBallBagDraft(params: BallBagParams): BallBagDraft {
  const { balls, drawCount, withReplacement, event } = params;
  const countEvent = event.type === 'count' ? event : null;
  return {
    groups: balls.map(({ color, count }) => ({ color, countText: String(count) })),
    drawCountText: String(drawCount),
    withReplacement,
    eventType: event.type,
    comparison: countEvent?.comparison ?? 'exactly',
    targetColor: countEvent?.color ?? balls[0].color,
    targetCountText: String(countEvent?.count ?? 1),
  };
}

export function validateBallBagDraft(draft: BallBagDraft): BallBagValidation {
  const { groups, withReplacement, eventType, comparison, targetColor } = draft;
  const counts = groups.map(({ countText }) => parseCount(countText, 0, MAX_BALLS_PER_COLOR));
  // The schema holds the limits of these two, because they depend on the other fields.
  const drawCount = parseCount(draft.drawCountText, 0, Number.MAX_SAFE_INTEGER);
  const targetCount = parseCount(draft.targetCountText, 0, Number.MAX_SAFE_INTEGER);

  const params: BallBagParams = {
    balls: groups.map(({ color }, index) => ({ color, count: getValueOrNaN(counts[index]) })),
    drawCount: getValueOrNaN(drawCount),
    withReplacement,
    event:
      eventType === 'count'
        ? { type: 'count', comparison, color: targetColor, count: getValueOrNaN(targetCount) }
        : { type: 'sameColor' },
  };
  const balls = params.balls.filter(({ count }) => count > 0);
  const ballCount = sum(balls, ({ count }) => count);
  const maxDrawCount = withReplacement ? MAX_DRAWS_WITH_REPLACEMENT : Math.max(1, ballCount);
  const maxTargetCount = Math.min(params.drawCount || maxDrawCount, maxDrawCount);

  const validation = validateSetup(
    { labType: 'ballBag', params },
    {
      ...Object.fromEntries(counts.map(({ message }, index) => [`balls.${index}.count`, message])),
      drawCount: drawCount.isValid ? undefined : `Enter a whole number, 1 to ${maxDrawCount}`,
      'event.count': `Enter a whole number, 0 to ${maxTargetCount}`,
    },
  );
  return { ...validation, balls, maxDrawCount, maxTargetCount };
}

function getValueOrNaN(result: ParseResult<number>): number {
  return result.isValid ? result.value : NaN;
}
