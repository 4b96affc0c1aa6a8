import { runInNewContext } from 'node:vm';
import { calculateFactorial, countCombinations } from '../../src/probability/combinatorics';

const NUMBER = String.raw`−?\d+(?:,\d{3})*(?:\.\d+)?%?`;
const OPERAND = String.raw`(?:√?${NUMBER}|(?:C|log|√)?\([\d.,/ +−×÷]+\))[!⁰¹²³⁴⁵⁶⁷⁸⁹]*`;
const EXPRESSION = `${OPERAND}(?:(?: [+−×÷] |[/^])${OPERAND})*`;

// The lookahead leaves the right side unconsumed, so that `a = b = c` yields two equalities.
const EQUALITY_PATTERN = new RegExp(`(${EXPRESSION}) (=|≈|is about) (?=(${EXPRESSION}))`, 'g');

const FUNCTIONS = {
  C: (n: number, k: number) => Number(countCombinations(n, k)),
  factorial: (n: number) => Number(calculateFactorial(n)),
  log: Math.log,
  sqrt: Math.sqrt,
};

export function roundValue(value: number, decimalPlaces: number) {
  return Math.round(value * 10 ** decimalPlaces) / 10 ** decimalPlaces;
}

/** Removes floating-point error, so that equal values compare equal. */
export function normalizeValue(value: number) {
  return roundValue(value, 8);
}

/** Evaluates an expression in the notation that learners see, such as `1 − (5/6)²`. */
export function evaluateExpression(expression: string) {
  const source = expression
    .replace(/,(?=\d{3})/g, '')
    .replaceAll('%', 'e-2')
    .replace(/\d+\/\d+/g, '($&)')
    .replace(/(\d+)!/g, 'factorial($1)')
    .replace(/√(\d+|\([^)]+\))/g, 'sqrt($1)')
    .replace(/[⁰¹²³⁴⁵⁶⁷⁸⁹]+/g, exponent => `^${exponent.normalize('NFKC')}`)
    .replaceAll('^', '**')
    .replaceAll('×', '*')
    .replaceAll('÷', '/')
    .replaceAll('−', '-');
  return normalizeValue(runInNewContext(source, FUNCTIONS));
}

/** The value of each number or expression in `text`, in order. */
export function extractValues(text: string) {
  return (text.match(new RegExp(EXPRESSION, 'g')) ?? []).map(evaluateExpression);
}

/** Each statement in `text` that two numeric expressions are equal or approximately equal. */
export function findEqualities(text: string) {
  return Array.from(text.matchAll(EQUALITY_PATTERN), ([, left, operator, right]) => ({
    left,
    right,
    isExact: operator === '=',
  }));
}

/** The precision of a written number as a proportion: 3 for `0.335` and for `1.8%`. */
export function countDecimalPlaces(numberText: string) {
  const digitCount = numberText.match(/\.(\d+)/)?.[1].length ?? 0;
  return numberText.endsWith('%') ? digitCount + 2 : digitCount;
}
