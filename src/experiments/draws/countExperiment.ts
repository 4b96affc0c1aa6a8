import { range } from 'd3-array';

import { createRatio } from '../../probability/ratio';
import { matchesComparison } from '../comparison';
import type { Experiment, Sampler, Trial } from '../experiment';
import { formatCount, type Noun } from '../wording';
import { describeCountEvent, type CountEvent } from './countEventWording';
import { describeCountWorking } from './countWorking';
import {
  calculateTargetDistribution,
  drawItems,
  formatDraws,
  type Draws,
  type TargetDraws,
} from './draws';

/** Counts up to this one are outcomes even when impossible, so that "Both red" always has a bar. */
const MAX_IMPOSSIBLE_OUTCOME = 5;

interface CountExperimentOptions<Item> extends Draws {
  event: CountEvent;
  items: readonly Item[];
  itemNoun: Noun;
  targetNoun: Noun;
  itemsDescription: string;
  createTrial(drawnItems: Item[], description: string): Trial;
}

/** An experiment whose outcomeIndex is the number of targets among the cards or balls drawn. */
export function createCountExperiment<Item extends { isTarget: boolean }>(
  options: CountExperimentOptions<Item>,
): Experiment {
  const { event, items, itemNoun, targetNoun, drawCount, withReplacement } = options;
  const targets = items.filter(item => item.isTarget);
  const itemsWithTargetsFirst = [...targets, ...items.filter(item => !item.isTarget)];
  const draws = {
    itemCount: items.length,
    targetCount: targets.length,
    drawCount,
    withReplacement,
  };
  const distribution = calculateTargetDistribution(draws);
  return {
    ...describeCountEvent(event, drawCount, targetNoun),
    setupDescription: `${options.itemsDescription} · ${formatDraws(draws)}`,
    outcomes: range(getMaxTargetCount(draws, targets.length) + 1).map(count => ({
      label: formatCount(count, targetNoun),
      probability: createRatio(distribution.numerators[count], distribution.denominator),
      isSuccess: matchesComparison(count, event.comparison, event.count),
    })),
    drawCount,
    sampleOutcomeIndex: createTargetCountSampler(draws),
    describeTrial: randomNumbers => {
      const drawnItems = drawItems(itemsWithTargetsFirst, randomNumbers, withReplacement);
      const drawnTargetCount = drawnItems.filter(item => item.isTarget).length;
      return options.createTrial(drawnItems, formatCount(drawnTargetCount, targetNoun));
    },
    describeWorking: () =>
      describeCountWorking({ draws, distribution, event, itemNoun, targetNoun }),
  };
}

/** The number of targets in the last outcome. Part of the storage format. */
export function getMaxTargetCount(
  { drawCount, withReplacement }: Draws,
  targetCount: number,
): number {
  return withReplacement
    ? drawCount
    : Math.min(drawCount, Math.max(targetCount, MAX_IMPOSSIBLE_OUTCOME));
}

/**
 * With the targets first, a draw is a target exactly when its index is below the number of targets
 * that remain. Two counters therefore simulate the draws, with no array to shuffle.
 */
function createTargetCountSampler({
  itemCount,
  targetCount,
  drawCount,
  withReplacement,
}: TargetDraws): Sampler {
  if (withReplacement) {
    return generateRandomNumber => {
      let drawnTargetCount = 0;
      for (let remainingDrawCount = drawCount; remainingDrawCount > 0; remainingDrawCount--) {
        if (generateRandomNumber() * itemCount < targetCount) {
          drawnTargetCount++;
        }
      }
      return drawnTargetCount;
    };
  }
  const finalItemCount = itemCount - drawCount;
  return generateRandomNumber => {
    let remainingTargetCount = targetCount;
    for (let remainingCount = itemCount; remainingCount > finalItemCount; remainingCount--) {
      if (generateRandomNumber() * remainingCount < remainingTargetCount) {
        remainingTargetCount--;
      }
    }
    return targetCount - remainingTargetCount;
  };
}
