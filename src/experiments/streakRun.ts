import type { ExperimentRun } from './experimentRun';
import type { Streak } from './streakSchema';

export type StreakRun = ExperimentRun & {
  config: { labType: 'roulette' };
  longestRun: number;
  streak: Streak;
};

export function isStreakRun(run: ExperimentRun): run is StreakRun {
  return (
    run.config.labType === 'roulette' && run.longestRun !== undefined && run.streak !== undefined
  );
}
