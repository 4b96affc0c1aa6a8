import type Fraction from 'fraction.js';

import type { Regions, TwoEvents } from '../../../probability/twoEvents';
import { formatBracketedOperand, formatOperand, type Notation } from './working';

export type TwoEventsQuestion = 'both' | 'union' | 'neither' | 'aGivenB' | 'bGivenA';

/** The lines of each question's working, without the last step. */
export type TwoEventsWorking = Record<TwoEventsQuestion, string[]>;

export function writeCountsWorking({
  both,
  onlyA,
  onlyB,
  neither,
}: Regions<number>): TwoEventsWorking {
  const total = both + onlyA + onlyB + neither;
  return {
    both: ['P(A∩B) = both ÷ total', `= ${both}/${total}`],
    union: [
      'P(A∪B) = in A or B ÷ total',
      `= (${both} + ${onlyA} + ${onlyB})/${total}`,
      `= ${total - neither}/${total}`,
    ],
    neither: ['P(neither) = neither ÷ total', `= ${neither}/${total}`],
    aGivenB: [
      'P(A|B) = both ÷ all in B',
      `= ${both}/(${both} + ${onlyB})`,
      `= ${both}/${both + onlyB}`,
    ],
    bGivenA: [
      'P(B|A) = both ÷ all in A',
      `= ${both}/(${both} + ${onlyA})`,
      `= ${both}/${both + onlyA}`,
    ],
  };
}

export function writeIntersectionWorking(events: TwoEvents, notation: Notation): TwoEventsWorking {
  const [a, b, both, union] = [events.a, events.b, events.both, events.union].map(value =>
    formatOperand(value, notation),
  );
  const formatQuotient = (condition: Fraction): string =>
    `= ${formatBracketedOperand(events.both, notation)} ÷ ${formatBracketedOperand(condition, notation)}`;
  return {
    both: ['P(A∩B) = the value you entered'],
    union: ['P(A∪B) = P(A) + P(B) − P(A∩B)', `= ${a} + ${b} − ${both}`],
    neither: ['P(neither) = 1 − P(A∪B)', `= 1 − ${union}`],
    aGivenB: ['P(A|B) = P(A∩B) ÷ P(B)', formatQuotient(events.b)],
    bGivenA: ['P(B|A) = P(A∩B) ÷ P(A)', formatQuotient(events.a)],
  };
}

/** Takes the typed conditionals, because those of `events` are null if P(A) is 0 or 1. */
export function writeConditionalsWorking(
  events: TwoEvents,
  bGivenA: Fraction,
  bGivenNotA: Fraction,
  notation: Notation,
): TwoEventsWorking {
  const formatProduct = (first: Fraction, second: Fraction): string =>
    `${formatOperand(first, notation)}×${formatOperand(second, notation)}`;
  const totalProbabilityLines = [
    'P(B) = sum of paths to B',
    `= ${formatProduct(events.a, bGivenA)} + ${formatProduct(events.a.neg().add(1), bGivenNotA)}`,
    `= ${formatOperand(events.b, notation)}`,
  ];
  const { union, neither, aGivenB } = writeIntersectionWorking(events, notation);
  return {
    both: ['P(A∩B) = P(A) × P(B|A)', `= ${formatProduct(events.a, bGivenA)}`],
    union: [...totalProbabilityLines, ...union],
    neither,
    aGivenB: [...totalProbabilityLines, ...aGivenB],
    bGivenA: ['P(B|A) = the value you entered'],
  };
}
