import type { Experiment } from './experiment';
import { createBallBagExperiment } from './labs/ballBag';
import { createBinaryExperiment } from './labs/binary';
import { createCardsExperiment } from './labs/cards';
import { createDieExperiment } from './labs/die';
import { createRouletteExperiment } from './labs/roulette';
import { createTwoDiceExperiment } from './labs/twoDice';
import { createWeightedExperiment } from './labs/weighted';
import type { LabSetup } from './labSetup';

/** Requires a setup that labSetupSchema accepts. */
export function createExperiment({ labType, params }: LabSetup): Experiment {
  switch (labType) {
    case 'binary':
      return createBinaryExperiment(params);
    case 'die':
      return createDieExperiment(params);
    case 'twoDice':
      return createTwoDiceExperiment(params);
    case 'cards':
      return createCardsExperiment(params);
    case 'ballBag':
      return createBallBagExperiment(params);
    case 'weighted':
      return createWeightedExperiment(params);
    case 'roulette':
      return createRouletteExperiment(params);
  }
}
