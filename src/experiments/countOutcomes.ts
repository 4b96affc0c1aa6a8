import { getMaxTargetCount } from './draws/countExperiment';
import type { BallBagParams } from './labs/ballBag';
import { countBalls } from './labs/balls';
import { CARD_PATTERNS } from './labs/cardPatterns';
import { DIE_FACES } from './labs/die';
import { POCKET_COUNT } from './labs/rouletteWheel';
import { MAX_DICE_SUM, MIN_DICE_SUM } from './labs/twoDice';
import type { LabSetup } from './labSetup';

/**
 * The length of a stored run's `counts`. It equals createExperiment(setup).outcomes.length, which is
 * too slow for validating a history because it calculates every probability.
 */
export function countOutcomes({ labType, params }: LabSetup): number {
  switch (labType) {
    case 'binary':
      return 2;
    case 'die':
      return DIE_FACES.length;
    case 'twoDice':
      return MAX_DICE_SUM - MIN_DICE_SUM + 1;
    case 'cards':
      return params.event.type === 'pattern' ? CARD_PATTERNS.length : params.drawCount + 1;
    case 'ballBag':
      return countBallBagOutcomes(params);
    case 'weighted':
      return params.outcomes.length;
    case 'roulette':
      return POCKET_COUNT;
  }
}

function countBallBagOutcomes(params: BallBagParams): number {
  const { balls, event } = params;
  if (event.type === 'sameColor') {
    return balls.length + 1;
  }
  const targetCount = countBalls(balls.filter(({ color }) => color === event.color));
  return getMaxTargetCount(params, targetCount) + 1;
}
