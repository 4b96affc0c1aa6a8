import { getEventPockets } from '../../../experiments/labs/roulette';
import { getPageRange, slicePages } from '../../../experiments/streakPages';
import type { StreakRun } from '../../../experiments/streakRun';
import { decodePockets, type SpinSequence } from '../../../experiments/streakSchema';
import { formatSpinRange } from '../../../experiments/streakWording';
import type { CellRange } from './splitIntoRows';

interface SpinPage {
  pockets: number[];
  /** Relative to the first spin of the page. */
  longestRunRange: CellRange;
  hasRunOnNextPage: boolean;
  /** "Spins 201 to 400" */
  caption: string;
  /** The text equivalent of the page's strip. */
  description: string;
}

export function getSpinPage(run: StreakRun, spins: SpinSequence, pageIndex: number): SpinPage {
  const { longestRun } = run;
  const { longestRunStartIndex } = run.streak;
  const page = slicePages(spins, { firstPageIndex: pageIndex, lastPageIndex: pageIndex });
  const pockets = decodePockets(page.encodedPockets);
  const eventPockets = getEventPockets(run.config.params);
  const successCount = pockets.filter(pocket => eventPockets.includes(pocket)).length;

  const runPages = getPageRange(longestRunStartIndex, longestRun);
  const hasRun =
    longestRun > 0 && pageIndex >= runPages.firstPageIndex && pageIndex <= runPages.lastPageIndex;
  const caption = formatSpinRange(page.startIndex, pockets.length);
  const runSentence = hasRun
    ? ` Longest run, outlined: ${formatSpinRange(longestRunStartIndex, longestRun)}.`
    : '';

  return {
    pockets,
    longestRunRange: { startIndex: longestRunStartIndex - page.startIndex, cellCount: longestRun },
    hasRunOnNextPage: hasRun && pageIndex < runPages.lastPageIndex,
    caption,
    description: `${caption}: ${successCount} of ${pockets.length} in the event.${runSentence}`,
  };
}
