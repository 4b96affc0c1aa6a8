import { formatPercentage } from '../../../format/formatNumber';
import type { Regions, TwoEvents } from '../../../probability/twoEvents';
import { createProbabilityAnswer, type ProbabilityAnswer } from './calculation';
import type { TwoEventsQuestion, TwoEventsWorking } from './twoEventsWorking';
import { formatOperand, formatProbabilityStep, listWorkingLines, type Notation } from './working';

export const QUESTION_LABELS: Record<TwoEventsQuestion, string> = {
  both: 'A and B',
  union: 'A or B',
  neither: 'Neither',
  aGivenB: 'A given B',
  bGivenA: 'B given A',
};

interface Verdict {
  title: string;
  reason: string;
}

export interface TwoEventsResult {
  events: TwoEvents;
  /** Present if the learner entered a table of counts. */
  counts?: Regions<number>;
  /** An answer is null if its condition has probability 0. */
  answers: Record<TwoEventsQuestion, ProbabilityAnswer | null>;
  independence: Verdict;
  exclusivity: Verdict;
  notation: Notation;
}

function describeIndependence(
  { a, b, both, isIndependent }: TwoEvents,
  notation: Notation,
): Verdict {
  if (isIndependent) {
    const reason = `P(A and B) equals P(A) × P(B): each is ${formatOperand(both, notation)}.`;
    return { title: 'Independent', reason };
  }
  const product = a.mul(b);
  // Percentages are easier to compare, but must not hide the difference.
  const mayRoundIdentically = both.sub(product).abs().lt(1, 10_000);
  const [bothText, productText] = [both, product].map(value =>
    mayRoundIdentically ? formatOperand(value, notation) : formatPercentage(value),
  );
  const reason = `P(A and B) is ${bothText}, but P(A) × P(B) is ${productText}.`;
  return { title: 'Not independent', reason };
}

function describeExclusivity({ isMutuallyExclusive }: TwoEvents): Verdict {
  return isMutuallyExclusive
    ? { title: 'Mutually exclusive', reason: 'A and B never happen together.' }
    : { title: 'Not mutually exclusive', reason: 'A and B can happen together.' };
}

export function createTwoEventsResult(
  events: TwoEvents,
  working: TwoEventsWorking,
  notation: Notation,
): TwoEventsResult {
  const createAnswer = (question: TwoEventsQuestion): ProbabilityAnswer | null => {
    const probability = events[question];
    if (probability === null) {
      return null;
    }
    const lines = listWorkingLines(
      ...working[question],
      formatProbabilityStep(probability, notation),
    );
    return createProbabilityAnswer(QUESTION_LABELS[question], probability, lines);
  };
  return {
    events,
    answers: {
      both: createAnswer('both'),
      union: createAnswer('union'),
      neither: createAnswer('neither'),
      aGivenB: createAnswer('aGivenB'),
      bGivenA: createAnswer('bGivenA'),
    },
    independence: describeIndependence(events, notation),
    exclusivity: describeExclusivity(events),
    notation,
  };
}
