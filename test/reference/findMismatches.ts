// Runs in Jest and on the Hermes VM, so it uses neither Jest's nor Node's API.
import limitValues from '../fixtures/limit-values.json';
import referenceValues from '../fixtures/reference-values.json';
import { CALCULATOR_EVALUATORS } from './calculatorEvaluators';
import { LAB_EVALUATORS } from './labEvaluators';
import { NUMBER_EVALUATORS } from './numberEvaluators';

export const ALL_CASES = [...referenceValues.cases, ...limitValues.cases];

const EVALUATORS_BY_AREA = { ...LAB_EVALUATORS, ...CALCULATOR_EVALUATORS, ...NUMBER_EVALUATORS };
const FLOAT_FIELDS = ['decimal', 'coverage'];
const RELATIVE_TOLERANCE = 1e-9;
const LONG_DENOMINATOR = /\/\d{13}/;

function matchesExpected(field, actual, expected) {
  if (FLOAT_FIELDS.includes(field)) {
    return Math.abs(actual - Number(expected)) <= Math.abs(Number(expected)) * RELATIVE_TOLERANCE;
  }
  // The app may leave a fraction out only if its denominator exceeds 12 digits.
  if (field === 'fraction' && actual === null) {
    return LONG_DENOMINATOR.test(expected);
  }
  return JSON.stringify(actual) === JSON.stringify(expected);
}

/** Evaluates a case with the app's code, and returns each expected field that differs. */
export function findMismatches({ area, input, expected }) {
  const actual = EVALUATORS_BY_AREA[area](input);
  return Object.keys(expected)
    .filter(field => !matchesExpected(field, actual[field], expected[field]))
    .map(field => ({ field, expected: expected[field], actual: actual[field] }));
}
