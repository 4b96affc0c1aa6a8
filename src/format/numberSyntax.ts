import Fraction from 'fraction.js';

// Every function here takes the output of normalizeNumberText, and returns null for other syntax.

// One separator throughout, in groups of three (100,000) or in the Indian style (1,00,000).
const INTEGER = /^(?:\d+|[1-9]\d{0,2}([ ,.])(?:\d{3}\1)*\d{3}|[1-9]\d?,(?:\d{2},)+\d{3})$/;
const DECIMAL = /^(.*)([.,])(\d*)$/;

function readDigits(text: string): bigint | null {
  return INTEGER.test(text) ? BigInt(text.replace(/\D/g, '')) : null;
}

function readSigned(
  text: string,
  readMagnitude: (text: string) => Fraction | null,
): Fraction | null {
  const magnitude = readMagnitude(text.replace(/^[-+]/, ''));
  return magnitude && text.startsWith('-') ? magnitude.neg() : magnitude;
}

function readUnsignedInteger(text: string): Fraction | null {
  const integer = readDigits(text);
  return integer === null ? null : new Fraction(integer);
}

function readUnsignedDecimal(text: string): Fraction | null {
  const match = DECIMAL.exec(text);
  if (!match) {
    return readUnsignedInteger(text);
  }
  const [, integerText, separator, decimalDigits] = match;
  if (integerText.includes(separator) || text === separator) {
    return readUnsignedInteger(text);
  }
  const integer = readDigits(integerText || '0');
  return integer === null
    ? null
    : new Fraction(BigInt(`${integer}${decimalDigits}`), 10n ** BigInt(decimalDigits.length));
}

function readUnsignedRational(text: string): Fraction | null {
  const fractionParts = text.split('/');
  if (fractionParts.length === 2) {
    const [numerator, denominator] = fractionParts.map(readDigits);
    return numerator === null || !denominator ? null : new Fraction(numerator, denominator);
  }
  // Turkish and right-to-left keyboards put the percent sign first.
  const decimalText = text.replace(/^%|%$/, '');
  const decimal = readUnsignedDecimal(decimalText);
  return decimal && decimalText !== text ? decimal.div(100) : decimal;
}

/** Reads "1000", "1,000", "1.000" or "1 000": every separator groups digits. */
export function readInteger(text: string): Fraction | null {
  return readSigned(text, readUnsignedInteger);
}

/** Reads "0.5", ",5", "1,234.5" or "1,000,000": a last separator that occurs once is decimal. */
export function readDecimal(text: string): Fraction | null {
  return readSigned(text, readUnsignedDecimal);
}

/** Reads a decimal, a fraction ("1/6") or a percentage ("50%"). */
export function readRational(text: string): Fraction | null {
  return readSigned(text, readUnsignedRational);
}
