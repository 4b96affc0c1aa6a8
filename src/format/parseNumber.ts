import Fraction from 'fraction.js';
import * as v from 'valibot';

import { formatInteger } from './formatNumber';
import { normalizeNumberText } from './normalizeNumberText';
import { readDecimal, readInteger, readRational } from './numberSyntax';
import type { ParseResult } from './parseResult';

/** The maxLength of every number field. The longest valid input, with grouping, has 35 characters. */
export const MAX_NUMBER_TEXT_LENGTH = 40;
export const MIN_SAMPLE_SIZE = 10;
export const MAX_SAMPLE_SIZE = 100_000;

const MAX_PROBABILITY_DENOMINATOR = 1_000_000_000_000n;
const MAX_MAGNITUDE = 1_000_000;
const DECIMAL_SCALE = 1_000_000n;
const AMBIGUOUS_NUMBER = /^([-+]?[1-9]\d{0,2})([.,])(\d{3})$/;
const ZERO_DENOMINATOR = /\d\/0+$/;

interface NumberField {
  readNumber(normalizedText: string): Fraction | null;
  requiredMessage: string;
  formatMessage: string;
  rangeSchema: v.GenericSchema<Fraction>;
}

function createRangeSchema(
  ...checks: v.CheckAction<Fraction, string>[]
): v.GenericSchema<Fraction> {
  return v.pipe(v.instance(Fraction), ...checks);
}

function parseField(text: string, field: NumberField): ParseResult<Fraction> {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return { isValid: false, error: 'invalidFormat', message: 'That number is too long' };
  }
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    return { isValid: false, error: 'required', message: field.requiredMessage };
  }
  const value = field.readNumber(normalizedText);
  if (value === null) {
    const message = ZERO_DENOMINATOR.test(normalizedText)
      ? 'The bottom of a fraction cannot be 0'
      : field.formatMessage;
    return { isValid: false, error: 'invalidFormat', message };
  }
  const { issues } = v.safeParse(field.rangeSchema, value);
  return issues
    ? { isValid: false, error: 'outOfRange', message: issues[0].message }
    : { isValid: true, value };
}

/** For a field in which both readings of "1,000", 1000 and 1, are in range. */
function parseUnambiguousField(text: string, field: NumberField): ParseResult<Fraction> {
  const match = AMBIGUOUS_NUMBER.exec(normalizeNumberText(text));
  if (!match) {
    return parseField(text, field);
  }
  const [numberText, integerDigits, , lastDigits] = match;
  const decimalText = numberText.endsWith('0')
    ? numberText.replace(/[.,]?0+$/, '')
    : `${numberText}0`;
  return {
    isValid: false,
    error: 'ambiguous',
    message: `${numberText} can be read two ways. Type ${integerDigits}${lastDigits} or ${decimalText}`,
  };
}

const PRECISION_CHECK = v.check<Fraction, string>(
  value => value.d <= MAX_PROBABILITY_DENOMINATOR,
  'That is too precise. Use fewer digits',
);

const PROBABILITY_FIELD: NumberField = {
  readNumber: readRational,
  requiredMessage: 'Enter a probability',
  formatMessage: 'Type it like 0.5, 1/2 or 50%',
  rangeSchema: createRangeSchema(
    v.check(value => value.gte(0) && value.lte(1), 'Enter 0 to 1, or 0% to 100%'),
    PRECISION_CHECK,
  ),
};

const ESTIMATE_FIELD: NumberField = {
  readNumber: text => readRational(/[/%]/.test(text) ? text : `${text}%`),
  requiredMessage: 'Enter your estimate',
  formatMessage: 'Type it like 25, 12.5% or 1/6',
  rangeSchema: createRangeSchema(
    v.check(value => value.gte(0) && value.lte(1), 'Enter 0% to 100%'),
    PRECISION_CHECK,
  ),
};

const WEIGHT_FIELD: NumberField = {
  readNumber: readDecimal,
  requiredMessage: 'Enter a weight',
  formatMessage: 'Type it like 3 or 2.5',
  rangeSchema: createRangeSchema(
    v.check(value => value.gt(0), 'Enter a weight above 0'),
    v.check(value => value.lte(MAX_MAGNITUDE), 'Enter a weight up to 1,000,000'),
    v.check(value => DECIMAL_SCALE % value.d === 0n, 'Use up to 6 decimal places'),
  ),
};

const OUTCOME_VALUE_FIELD: NumberField = {
  readNumber: readRational,
  requiredMessage: 'Enter a value',
  formatMessage: 'Type it like 3, -2.5 or 1/3',
  rangeSchema: createRangeSchema(
    v.check(value => value.abs().lte(MAX_MAGNITUDE), 'Enter −1,000,000 to 1,000,000'),
    v.check(value => value.d <= DECIMAL_SCALE, 'That is too precise. Use fewer digits'),
  ),
};

export function parseCount(text: string, min: number, max: number): ParseResult<number> {
  const rangeMessage = `Enter ${formatInteger(min)} to ${formatInteger(max)}`;
  const result = parseField(text, {
    readNumber: readInteger,
    requiredMessage: 'Enter a number',
    formatMessage: 'Enter a whole number',
    rangeSchema: createRangeSchema(
      v.check(value => value.gte(min) && value.lte(max), rangeMessage),
    ),
  });
  return result.isValid ? { isValid: true, value: result.value.valueOf() } : result;
}

export function parseSampleSize(text: string): ParseResult<number> {
  const result = parseCount(text, MIN_SAMPLE_SIZE, MAX_SAMPLE_SIZE);
  return result.isValid ? result : { ...result, message: 'Enter 10 to 100,000' };
}

export function parseProbability(text: string): ParseResult<Fraction> {
  return parseField(text, PROBABILITY_FIELD);
}

/** A bare number is a percentage. The returned value is in 0..1. */
export function parseEstimate(text: string): ParseResult<Fraction> {
  return parseField(text, ESTIMATE_FIELD);
}

export function parseWeight(text: string): ParseResult<Fraction> {
  return parseUnambiguousField(text, WEIGHT_FIELD);
}

/** Parses one value of a random variable, which may be negative. */
export function parseOutcomeValue(text: string): ParseResult<Fraction> {
  return parseUnambiguousField(text, OUTCOME_VALUE_FIELD);
}
