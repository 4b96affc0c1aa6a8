import type Fraction from 'fraction.js';

import { formatDecimal, formatFraction, formatNumber } from '../../../format/formatNumber';
import { normalizeNumberText } from '../../../format/normalizeNumberText';
import type { Ratio } from '../../../probability/ratio';

const MAX_EXACT_PLACES = 12;
const EXACT_SCALE = 10n ** BigInt(MAX_EXACT_PLACES);

/** Working follows the learner: fractions if they typed one, and decimals otherwise. */
export type Notation = 'fraction' | 'decimal';

export function detectNotation(...texts: string[]): Notation {
  return texts.some(text => normalizeNumberText(text).includes('/')) ? 'fraction' : 'decimal';
}

/** Returns null if `value` has no short exact form. */
export function formatExactValue(value: Ratio, notation: Notation): string | null {
  const magnitude = { n: value.n, d: value.d };
  return notation === 'decimal' && (value.n * EXACT_SCALE) % value.d === 0n
    ? formatNumber(magnitude, MAX_EXACT_PLACES)
    : formatFraction(magnitude);
}

/** Formats a term of a formula. It is always exact, however long, so that "=" stays true. */
export function formatOperand(value: Fraction, notation: Notation): string {
  const magnitudeText = formatExactValue(value, notation) ?? `${value.n}/${value.d}`;
  return value.lt(0) ? `(−${magnitudeText})` : magnitudeText;
}

/** Brackets a fraction that is a base or a divisor. */
export function formatBracketedOperand(value: Fraction, notation: Notation): string {
  const text = formatOperand(value, notation);
  return /^\d+\//.test(text) ? `(${text})` : text;
}

/** Turns a rounded number or a bound into a last step: "≈ 0.5177" or "> 0.9999". */
function formatApproximateStep(numberText: string): string {
  return /^[<>]/.test(numberText) ? `${numberText[0]} ${numberText.slice(1)}` : `≈ ${numberText}`;
}

export function formatProbabilityStep(probability: Ratio, notation: Notation): string {
  const exactText = formatExactValue(probability, notation);
  return exactText === null ? formatApproximateStep(formatDecimal(probability)) : `= ${exactText}`;
}

/** "= 2.1" if four decimal places are exact, and "≈ 1.0247" otherwise. */
export function formatNumberStep(value: Fraction): string {
  const text = formatNumber(value);
  return value.equals(value.round(4)) ? `= ${text}` : formatApproximateStep(text);
}

/** Leaves out each null step, and each step that repeats the one before it. */
export function listWorkingLines(...steps: (string | null)[]): string[] {
  return steps
    .filter(step => step !== null)
    .filter((step, index, lines) => step !== lines[index - 1]);
}
