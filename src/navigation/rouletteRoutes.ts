import type { RouletteParams } from '../experiments/labs/roulette';
import type { LabSetup } from '../experiments/labSetup';
import type { SpinSequence } from '../experiments/streakSchema';

export interface SpinPreset {
  params: RouletteParams;
  sampleSize: number;
}

export type RouletteRouteParams = {
  Roulette: SpinPreset | undefined;
  StreakLab: SpinPreset | undefined;
  /** Only a new run has `allSpins`; a saved run holds the pages of its longest run. */
  StreakResult: { runId: string; isReadOnly: boolean; allSpins?: SpinSequence };
  RandomVariation: { setup: LabSetup };
};
