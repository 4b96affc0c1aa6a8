import type { AtLeastOneInput } from './modes/atLeastOne';
import type { BasicInput } from './modes/basic';
import type { BinomialInput } from './modes/binomial';
import type { ComplementInput } from './modes/complement';
import type { CountingInput } from './modes/counting';
import type { ExpectedValueInput } from './modes/expectedValue';
import type { IndependentInput } from './modes/independent';
import type { TwoEventsInput } from './modes/twoEvents';

export interface CalculatorInputs {
  basic: BasicInput;
  independent: IndependentInput;
  complement: ComplementInput;
  atLeastOne: AtLeastOneInput;
  twoEvents: TwoEventsInput;
  binomial: BinomialInput;
  expectedValue: ExpectedValueInput;
  counting: CountingInput;
}

export type CalculatorMode = keyof CalculatorInputs;

export const MODE_OPTIONS: readonly { value: CalculatorMode; label: string }[] = [
  { value: 'basic', label: 'Basic' },
  { value: 'independent', label: 'A and B' },
  { value: 'complement', label: 'Not A' },
  { value: 'atLeastOne', label: 'At least one' },
  { value: 'twoEvents', label: 'Two events' },
  { value: 'binomial', label: 'Binomial' },
  { value: 'expectedValue', label: 'Expected value' },
  { value: 'counting', label: 'Counting' },
];

export const LESSON_IDS: Record<CalculatorMode, string> = {
  basic: 'outcomes-and-events',
  independent: 'independent-events',
  complement: 'at-least-one',
  atLeastOne: 'at-least-one',
  twoEvents: 'conditional-probability',
  binomial: 'distributions',
  expectedValue: 'expected-value',
  counting: 'counting-outcomes',
};

/** Every mode opens on a worked example. */
export const INITIAL_INPUTS: CalculatorInputs = {
  basic: { favourable: '12', total: '52' },
  independent: { probabilityA: '1/2', probabilityB: '1/3' },
  complement: { probability: '0.3' },
  atLeastOne: { probability: '1/6', trialCount: '4' },
  twoEvents: {
    source: 'counts',
    both: '15',
    onlyA: '5',
    onlyB: '12',
    neither: '18',
    probabilityA: '0.4',
    probabilityB: '0.54',
    probabilityBoth: '0.3',
    probabilityBGivenA: '0.75',
    probabilityBGivenNotA: '0.4',
  },
  binomial: {
    probability: '1/2',
    trialCount: '10',
    comparison: 'atLeast',
    successCount: '7',
    upperSuccessCount: '9',
  },
  expectedValue: {
    likelihoodField: 'probability',
    rows: [
      { value: '0', weight: '2', probability: '0.2' },
      { value: '1', weight: '5', probability: '0.5' },
      { value: '3', weight: '3', probability: '0.3' },
    ],
  },
  counting: { operation: 'combinations', itemCount: '52', selectionCount: '5' },
};
