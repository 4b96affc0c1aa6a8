import type { SpinSequence, Streak } from './streakSchema';

/** Part of the storage format: a stored run holds whole pages. */
export const SPINS_PER_PAGE = 200;

/** An inclusive range. Page 0 starts at the first spin of the run. */
export interface PageRange {
  firstPageIndex: number;
  lastPageIndex: number;
}

/** The pages that hold `spinCount` spins from `startIndex`; one page when `spinCount` is 0. */
export function getPageRange(startIndex: number, spinCount: number): PageRange {
  const lastIndex = startIndex + Math.max(spinCount - 1, 0);
  return {
    firstPageIndex: Math.floor(startIndex / SPINS_PER_PAGE),
    lastPageIndex: Math.floor(lastIndex / SPINS_PER_PAGE),
  };
}

/** Requires `spins` to start on a page boundary, at or before firstPageIndex. */
export function slicePages(
  spins: SpinSequence,
  { firstPageIndex, lastPageIndex }: PageRange,
): SpinSequence {
  const startIndex = firstPageIndex * SPINS_PER_PAGE;
  const endIndex = (lastPageIndex + 1) * SPINS_PER_PAGE;
  return {
    startIndex,
    encodedPockets: spins.encodedPockets.slice(
      startIndex - spins.startIndex,
      endIndex - spins.startIndex,
    ),
  };
}

/** Whether the spins start on a page boundary and hold the whole of the longest run. */
export function containsLongestRun(
  { spins, longestRunStartIndex }: Streak,
  longestRun: number,
): boolean {
  return (
    spins.startIndex % SPINS_PER_PAGE === 0 &&
    spins.startIndex <= longestRunStartIndex &&
    longestRunStartIndex + longestRun <= spins.startIndex + spins.encodedPockets.length
  );
}
