import { range } from 'd3-array';

import { countCombinations } from '../../probability/combinatorics';
import type { TargetDraws } from './draws';

/** Up to this many draws, the working writes one fraction for each draw. */
export const MAX_EXPANDED_DRAW_COUNT = 5;

/** The expression for the probability of exactly `count` targets. */
export function formatCountExpression(draws: TargetDraws, count: number): string {
  const { itemCount, targetCount, drawCount, withReplacement } = draws;
  if (drawCount <= MAX_EXPANDED_DRAW_COUNT) {
    return formatDrawProduct(draws, count);
  }
  if (count > 0 && count < drawCount) {
    return formatClosedForm(draws, `${count}`, `${drawCount - count}`);
  }
  const matchingCount = count === 0 ? itemCount - targetCount : targetCount;
  return withReplacement
    ? `(${matchingCount}/${itemCount})^${drawCount}`
    : `C(${matchingCount}, ${drawCount}) ÷ C(${itemCount}, ${drawCount})`;
}

/** The expression for the probability of exactly k targets. */
export function formatGeneralCountExpression(draws: TargetDraws): string {
  const difference = `${draws.drawCount} − k`;
  return formatClosedForm(draws, 'k', draws.withReplacement ? `(${difference})` : difference);
}

function formatClosedForm(
  { itemCount, targetCount, drawCount, withReplacement }: TargetDraws,
  drawnTargets: string,
  drawnOthers: string,
): string {
  const otherCount = itemCount - targetCount;
  return withReplacement
    ? `C(${drawCount}, ${drawnTargets}) × (${targetCount}/${itemCount})^${drawnTargets} × (${otherCount}/${itemCount})^${drawnOthers}`
    : `C(${targetCount}, ${drawnTargets}) × C(${otherCount}, ${drawnOthers}) ÷ C(${itemCount}, ${drawCount})`;
}

/** The number of orders, then the draws in the order that has the targets first. */
function formatDrawProduct(
  { itemCount, targetCount, drawCount, withReplacement }: TargetDraws,
  count: number,
): string {
  const removedPerDraw = withReplacement ? 0 : 1;
  const numerators = [
    ...range(count).map(index => targetCount - index * removedPerDraw),
    ...range(drawCount - count).map(index => itemCount - targetCount - index * removedPerDraw),
  ];
  const fractions = numerators.map(
    (numerator, index) => `${numerator}/${itemCount - index * removedPerDraw}`,
  );
  const orderCount = countCombinations(drawCount, count);
  return (orderCount > 1n ? [orderCount, ...fractions] : fractions).join(' × ');
}
