import { parseCount, parseProbability } from '../../../format/parseNumber';
import {
  calculateIntersectionBounds,
  createTwoEvents,
  createTwoEventsFromConditionals,
  createTwoEventsFromCounts,
  type Regions,
} from '../../../probability/twoEvents';
import type { Calculation } from './calculation';
import { createTwoEventsResult, type TwoEventsResult } from './twoEventsResult';
import {
  writeConditionalsWorking,
  writeCountsWorking,
  writeIntersectionWorking,
} from './twoEventsWorking';
import { detectNotation, formatOperand } from './working';

const MAX_CELL_COUNT = 1_000_000;

/** `source` selects the fields that are read. The four regions are the counts of the table. */
export interface TwoEventsInput extends Regions<string> {
  source: 'counts' | 'intersection' | 'conditionals';
  probabilityA: string;
  probabilityB: string;
  probabilityBoth: string;
  probabilityBGivenA: string;
  probabilityBGivenNotA: string;
}

type TwoEventsCalculation = Calculation<keyof TwoEventsInput | 'total', TwoEventsResult>;

function solveFromCounts(input: TwoEventsInput): TwoEventsCalculation {
  const [both, onlyA, onlyB, neither] = [input.both, input.onlyA, input.onlyB, input.neither].map(
    text => parseCount(text, 0, MAX_CELL_COUNT),
  );
  if (!both.isValid || !onlyA.isValid || !onlyB.isValid || !neither.isValid) {
    return {
      messages: {
        both: both.message,
        onlyA: onlyA.message,
        onlyB: onlyB.message,
        neither: neither.message,
      },
      result: null,
    };
  }
  const counts = {
    both: both.value,
    onlyA: onlyA.value,
    onlyB: onlyB.value,
    neither: neither.value,
  };
  if (Object.values(counts).every(count => count === 0)) {
    return {
      messages: { total: 'The table is empty. At least one count must be above 0.' },
      result: null,
    };
  }

  const events = createTwoEventsFromCounts(counts);
  const result = createTwoEventsResult(events, writeCountsWorking(counts), 'fraction');
  return { messages: {}, result: { ...result, counts } };
}

function solveFromIntersection(input: TwoEventsInput): TwoEventsCalculation {
  const texts = [input.probabilityA, input.probabilityB, input.probabilityBoth];
  const [a, b, both] = texts.map(parseProbability);
  if (!a.isValid || !b.isValid || !both.isValid) {
    return {
      messages: { probabilityA: a.message, probabilityB: b.message, probabilityBoth: both.message },
      result: null,
    };
  }
  const notation = detectNotation(...texts);
  const { min, max } = calculateIntersectionBounds(a.value, b.value);
  if (both.value.gt(max)) {
    const message = `Both together cannot be likelier than one alone. Enter at most ${formatOperand(max, notation)}`;
    return { messages: { probabilityBoth: message }, result: null };
  }
  if (both.value.lt(min)) {
    const message = `P(A) and P(B) add up to more than 1, so they must overlap. Enter at least ${formatOperand(min, notation)}`;
    return { messages: { probabilityBoth: message }, result: null };
  }

  const events = createTwoEvents(a.value, b.value, both.value);
  const working = writeIntersectionWorking(events, notation);
  return { messages: {}, result: createTwoEventsResult(events, working, notation) };
}

function solveFromConditionals(input: TwoEventsInput): TwoEventsCalculation {
  const texts = [input.probabilityA, input.probabilityBGivenA, input.probabilityBGivenNotA];
  const [a, bGivenA, bGivenNotA] = texts.map(parseProbability);
  if (!a.isValid || !bGivenA.isValid || !bGivenNotA.isValid) {
    return {
      messages: {
        probabilityA: a.message,
        probabilityBGivenA: bGivenA.message,
        probabilityBGivenNotA: bGivenNotA.message,
      },
      result: null,
    };
  }

  const notation = detectNotation(...texts);
  const events = createTwoEventsFromConditionals(a.value, bGivenA.value, bGivenNotA.value);
  const working = writeConditionalsWorking(events, bGivenA.value, bGivenNotA.value, notation);
  return { messages: {}, result: createTwoEventsResult(events, working, notation) };
}

export function solveTwoEvents(input: TwoEventsInput): TwoEventsCalculation {
  switch (input.source) {
    case 'counts':
      return solveFromCounts(input);
    case 'intersection':
      return solveFromIntersection(input);
    case 'conditionals':
      return solveFromConditionals(input);
  }
}
