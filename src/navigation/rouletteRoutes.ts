import type { RouletteParams } from '../experiments/labs/roulette';
import type { LabSetup } from '../experiments/labSetup';

export type RouletteRouteParams = {
  Roulette: { params: RouletteParams; sampleSize: number } | undefined;
  StreakLab: { params: RouletteParams; sampleSize: number } | undefined;
  StreakResult: { runId: string; isReadOnly: boolean };
  RandomVariation: { setup: LabSetup };
};
