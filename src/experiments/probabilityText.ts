import * as v from 'valibot';

// At most 13 digits a part, so that both parts are exact as floats.
const FRACTION_TEXT_PATTERN = /^\d{1,13}(\/[1-9]\d{0,12})?$/;
const MESSAGE = 'Enter a probability from 0 to 1';

/** An exact probability as `Fraction.toFraction()` writes it: "0", "1" or "1/6". */
export const probabilityTextSchema = v.pipe(v.string(MESSAGE), v.check(isProbabilityText, MESSAGE));

function isProbabilityText(text: string): boolean {
  const [numerator, denominator = '1'] = text.split('/');
  return FRACTION_TEXT_PATTERN.test(text) && Number(numerator) <= Number(denominator);
}
