import {
  calculateBinomialDistribution,
  calculateHypergeometricDistribution,
  type CountDistribution,
} from '../../probability/countDistribution';
import { createRatio } from '../../probability/ratio';
import { formatCount, type Noun } from '../wording';

export interface Draws {
  drawCount: number;
  withReplacement: boolean;
}

/** Draws from `itemCount` cards or balls, of which the event counts `targetCount`. */
export interface TargetDraws extends Draws {
  itemCount: number;
  targetCount: number;
}

const DRAW_NOUN: Noun = { singular: 'draw', plural: 'draws' };

/** "2 draws without replacement" */
export function formatDraws({ drawCount, withReplacement }: Draws): string {
  const countText = formatCount(drawCount, DRAW_NOUN);
  return drawCount === 1
    ? countText
    : `${countText} ${withReplacement ? 'with' : 'without'} replacement`;
}

export function calculateTargetDistribution(draws: TargetDraws): CountDistribution {
  return draws.withReplacement
    ? calculateBinomialDistribution(
        draws.drawCount,
        createRatio(draws.targetCount, draws.itemCount),
      )
    : calculateHypergeometricDistribution(draws);
}

/** Each random number selects an index among the remaining items, which keep their order. */
export function drawItems<Item>(
  items: readonly Item[],
  randomNumbers: readonly number[],
  withReplacement: boolean,
): Item[] {
  const remainingItems = [...items];
  return randomNumbers.map(randomNumber => {
    const index = Math.floor(randomNumber * remainingItems.length);
    return withReplacement ? remainingItems[index] : remainingItems.splice(index, 1)[0];
  });
}
