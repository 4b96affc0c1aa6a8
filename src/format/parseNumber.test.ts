import fc from 'fast-check';

import { formatInteger } from './formatNumber';
import {
  MAX_NUMBER_TEXT_LENGTH,
  parseCount,
  parseEstimate,
  parseOutcomeValue,
  parseProbability,
  parseSampleSize,
  parseWeight,
} from './parseNumber';

const PARSERS = {
  count: text => parseCount(text, 0, 1_000_000),
  sampleSize: parseSampleSize,
  probability: parseProbability,
  estimate: parseEstimate,
  weight: parseWeight,
  outcomeValue: parseOutcomeValue,
};
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const numberLikeText = fc.string({ unit: fc.constantFrom(...'0019.,/%-+ e٥½'), maxLength: 8 });

function parseToFraction(field, text) {
  const result = PARSERS[field](text);
  if (!result.isValid) {
    return { error: result.error };
  }
  return {
    fraction: typeof result.value === 'number' ? `${result.value}` : result.value.toFraction(),
  };
}

test.each([
  ['count', '0', '0'],
  ['count', '-0', '0'],
  ['count', '007', '7'],
  ['count', '+12', '12'],
  ['count', '1\u00a0000', '1000'],
  ['count', '1\u202f000', '1000'],
  ['count', '1’000', '1000'],
  ['count', '1,00,000', '100000'],
  ['count', '1.000.000', '1000000'],
  ['count', '١٬٠٠٠', '1000'],
  ['count', '۱۲۳', '123'],
  ['count', '१२९', '129'],
  ['count', '\t52\n', '52'],
  ['sampleSize', '10', '10'],
  ['probability', '0', '0'],
  ['probability', '1', '1'],
  ['probability', '0.', '0'],
  ['probability', '1.000', '1'],
  ['probability', '0,125', '1/8'],
  ['probability', '0·5', '1/2'],
  ['probability', '０．５', '1/2'],
  ['probability', '٠٫٥', '1/2'],
  ['probability', '0.123456789', '123456789/1000000000'],
  ['probability', '1 / 6', '1/6'],
  ['probability', '1÷6', '1/6'],
  ['probability', '1⁄6', '1/6'],
  ['probability', '⅙', '1/6'],
  ['probability', '1/649,740', '1/649740'],
  ['probability', '1/1,000,000,000,000', '1/1000000000000'],
  ['probability', '50 %', '1/2'],
  ['probability', '%50', '1/2'],
  ['probability', '12,5\u202f%', '1/8'],
  ['probability', '٥٠٪\u061c', '1/2'],
  ['probability', '\u202a0.5\u202c', '1/2'],
  ['estimate', '20', '1/5'],
  ['estimate', '20%', '1/5'],
  ['estimate', '1/6', '1/6'],
  ['estimate', '100', '1'],
  ['weight', '2,5', '5/2'],
  ['weight', '0.125', '1/8'],
  ['weight', '2.1250', '17/8'],
  ['weight', '0.000001', '1/1000000'],
  ['weight', '1 000', '1000'],
  ['weight', '1,234.5', '2469/2'],
  ['weight', '1.234,5', '2469/2'],
  ['weight', '1,000,000', '1000000'],
  ['outcomeValue', '-3', '-3'],
  ['outcomeValue', '−2.5', '-5/2'],
  ['outcomeValue', '– 1/3', '-1/3'],
])('parses %s %j as %s', (field, text, fraction) => {
  expect(parseToFraction(field, text)).toEqual({ fraction });
});

test.each([
  ['count', ' ', 'required', 'Enter a number'],
  ['count', '10.5', 'invalidFormat', 'Enter a whole number'],
  ['count', '0,100', 'invalidFormat', 'Enter a whole number'],
  ['count', '1,000.000', 'invalidFormat', 'Enter a whole number'],
  ['count', '1 0', 'invalidFormat', 'Enter a whole number'],
  ['count', '10²', 'invalidFormat', 'Enter a whole number'],
  ['count', '0x10', 'invalidFormat', 'Enter a whole number'],
  ['count', '−1', 'outOfRange', 'Enter 0 to 1,000,000'],
  ['sampleSize', '', 'required', 'Enter 10 to 100,000'],
  ['sampleSize', 'ten', 'invalidFormat', 'Enter 10 to 100,000'],
  ['sampleSize', '9', 'outOfRange', 'Enter 10 to 100,000'],
  ['probability', '', 'required', 'Enter a probability'],
  ['probability', '.', 'invalidFormat', 'Type it like 0.5, 1/2 or 50%'],
  ['probability', '1/', 'invalidFormat', 'Type it like 0.5, 1/2 or 50%'],
  ['probability', '1/2/3', 'invalidFormat', 'Type it like 0.5, 1/2 or 50%'],
  ['probability', '5%%', 'invalidFormat', 'Type it like 0.5, 1/2 or 50%'],
  ['probability', '1e-3', 'invalidFormat', 'Type it like 0.5, 1/2 or 50%'],
  ['probability', '1/0', 'invalidFormat', 'The bottom of a fraction cannot be 0'],
  ['probability', '50', 'outOfRange', 'Enter 0 to 1, or 0% to 100%'],
  ['probability', '-0.1', 'outOfRange', 'Enter 0 to 1, or 0% to 100%'],
  ['probability', '0.0000000000001', 'outOfRange', 'That is too precise. Use fewer digits'],
  ['estimate', '100.01', 'outOfRange', 'Enter 0% to 100%'],
  ['weight', '0', 'outOfRange', 'Enter a weight above 0'],
  ['weight', '1000001', 'outOfRange', 'Enter a weight up to 1,000,000'],
  ['weight', '0.0000005', 'outOfRange', 'Use up to 6 decimal places'],
  ['weight', '100.000', 'ambiguous', '100.000 can be read two ways. Type 100000 or 100'],
  ['weight', '1,500', 'ambiguous', '1,500 can be read two ways. Type 1500 or 1,5'],
  ['weight', '2.125', 'ambiguous', '2.125 can be read two ways. Type 2125 or 2.1250'],
  ['outcomeValue', '-1,000', 'ambiguous', '-1,000 can be read two ways. Type -1000 or -1'],
  ['outcomeValue', '1½', 'invalidFormat', 'Type it like 3, -2.5 or 1/3'],
  ['outcomeValue', '-1000001', 'outOfRange', 'Enter −1,000,000 to 1,000,000'],
])('rejects %s %j as %s', (field, text, error, message) => {
  expect(PARSERS[field](text)).toEqual({ isValid: false, error, message });
});

test('rejects text longer than MAX_NUMBER_TEXT_LENGTH', () => {
  const text = '0'.repeat(MAX_NUMBER_TEXT_LENGTH + 1);

  expect(parseProbability(text).message).toBe('That number is too long');
});

test.each(Object.keys(PARSERS))('returns a value or a message for any %s text', field => {
  const anyText = fc.oneof(numberLikeText, fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(anyText, text => {
      const result = PARSERS[field](text);
      return result.isValid || result.message.length > 0;
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['probability', 'estimate'])('returns no %s outside 0..1', field => {
  fc.assert(
    fc.property(numberLikeText, text => {
      const result = PARSERS[field](text);
      return !result.isValid || (result.value.gte(0) && result.value.lte(1));
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseCount inverts formatInteger', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), count => PARSERS.count(formatInteger(count)).value === count),
    PROPERTY_OPTIONS,
  );
});
