import { range, sum } from 'd3-array';

import { encodePockets, MAX_PRECEDING_RUN, type Streak } from './streakSchema';

interface StreakTally extends Streak {
  longestRun: number;
}

interface StreakTracker {
  recordSpins(pockets: readonly number[]): void;
  /** Its `spins` hold every recorded spin. */
  getTally(): StreakTally;
}

export function createStreakTracker(isSuccessByPocket: readonly boolean[]): StreakTracker {
  /** Indexed by the length of the run before the spin, capped at MAX_PRECEDING_RUN. */
  const countsByPrecedingRun = range(MAX_PRECEDING_RUN + 1).map(() => ({
    trialCount: 0,
    successCount: 0,
  }));
  let encodedPockets = '';
  let spinCount = 0;
  let currentRun = 0;
  let longestRun = 0;
  let longestRunStartIndex = 0;

  function recordSpins(pockets: readonly number[]): void {
    encodedPockets += encodePockets(pockets);
    for (const pocket of pockets) {
      const counts = countsByPrecedingRun[Math.min(currentRun, MAX_PRECEDING_RUN)];
      spinCount++;
      counts.trialCount++;
      if (isSuccessByPocket[pocket]) {
        counts.successCount++;
        currentRun++;
      } else {
        currentRun = 0;
      }
      if (currentRun > longestRun) {
        longestRun = currentRun;
        longestRunStartIndex = spinCount - currentRun;
      }
    }
  }

  function getTally(): StreakTally {
    const nextSpinCounts = range(1, MAX_PRECEDING_RUN + 1).map(precedingRun => {
      // A spin after 3 successes in a row is also a spin after 2, and after 1.
      const counts = countsByPrecedingRun.slice(precedingRun);
      return {
        trialCount: sum(counts, count => count.trialCount),
        successCount: sum(counts, count => count.successCount),
      };
    });
    const spins = { startIndex: 0, encodedPockets };
    return { longestRun, longestRunStartIndex, spins, nextSpinCounts };
  }

  return { recordSpins, getTally };
}
