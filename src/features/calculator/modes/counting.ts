import { formatInteger, formatScientific } from '../../../format/formatNumber';
import { parseCount } from '../../../format/parseNumber';
import {
  calculateFactorial,
  countCombinations,
  countPermutations,
} from '../../../probability/combinatorics';
import type { Calculation } from './calculation';
import { listWorkingLines } from './working';

export const ELLIPSIS = '…';

const MAX_ITEM_COUNT = 100;
const MAX_LISTED_FACTOR_COUNT = 5;
/** Above this, the working uses scientific notation; the answer always has every digit. */
const MAX_SHORT_COUNT = 999_999_999_999_999n;

export interface CountingInput {
  operation: 'combinations' | 'permutations';
  itemCount: string;
  selectionCount: string;
}

export interface CountingResult {
  title: string;
  countText: string;
  /** Null if `countText` is short enough to take in. */
  scientificText: string | null;
  workingLines: string[];
  itemCount: number;
  selectionCount: number;
}

function formatCountStep(count: bigint): string {
  return count > MAX_SHORT_COUNT ? `≈ ${formatScientific(count)}` : `= ${formatInteger(count)}`;
}

function listCombinationLines(itemCount: number, selectionCount: number): (string | null)[] {
  const orderedCount = countPermutations(itemCount, selectionCount);
  return [
    'C(n,r) = n! ÷ (r! × (n−r)!)',
    `= ${itemCount}! ÷ (${selectionCount}! × ${itemCount - selectionCount}!)`,
    orderedCount > MAX_SHORT_COUNT
      ? null
      : `= ${formatInteger(orderedCount)} ÷ ${formatInteger(calculateFactorial(selectionCount))}`,
  ];
}

/** The number of choices at each pick; ELLIPSIS stands for the middle of a long list. */
export function listFactors(itemCount: number, selectionCount: number): string[] {
  const factors = Array.from({ length: selectionCount }, (_, index) => `${itemCount - index}`);
  return selectionCount > MAX_LISTED_FACTOR_COUNT
    ? [factors[0], factors[1], ELLIPSIS, factors[selectionCount - 1]]
    : factors;
}

function listPermutationLines(itemCount: number, selectionCount: number): (string | null)[] {
  return [
    'P(n,r) = n! ÷ (n−r)!',
    `= ${itemCount}! ÷ ${itemCount - selectionCount}!`,
    selectionCount === 0 ? null : `= ${listFactors(itemCount, selectionCount).join(' × ')}`,
  ];
}

const OPERATIONS = {
  combinations: {
    verb: 'choose',
    countSelections: countCombinations,
    listLines: listCombinationLines,
  },
  permutations: {
    verb: 'arrange',
    countSelections: countPermutations,
    listLines: listPermutationLines,
  },
};

export function solveCounting(
  input: CountingInput,
): Calculation<keyof CountingInput, CountingResult> {
  const items = parseCount(input.itemCount, 1, MAX_ITEM_COUNT);
  const selection = parseCount(
    input.selectionCount,
    0,
    items.isValid ? items.value : MAX_ITEM_COUNT,
  );
  if (!items.isValid || !selection.isValid) {
    return {
      messages: { itemCount: items.message, selectionCount: selection.message },
      result: null,
    };
  }

  const { verb, countSelections, listLines } = OPERATIONS[input.operation];
  const count = countSelections(items.value, selection.value);
  return {
    messages: {},
    result: {
      title: `Ways to ${verb} ${selection.value} from ${items.value}`,
      countText: formatInteger(count),
      scientificText: count > MAX_SHORT_COUNT ? formatScientific(count) : null,
      workingLines: listWorkingLines(
        ...listLines(items.value, selection.value),
        formatCountStep(count),
      ),
      itemCount: items.value,
      selectionCount: selection.value,
    },
  };
}
