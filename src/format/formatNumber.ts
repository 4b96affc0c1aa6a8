import { reduceRatio, type Ratio } from '../probability/ratio';

const DECIMAL_PLACES = 4;
const SIGNIFICANT_DIGITS = 3;
/** A probability below 10^-8 prints as an upper bound. */
const MAX_LEADING_PLACES = 8;
/** A fraction with a greater denominator is not shown. */
export const MAX_SHOWN_DENOMINATOR = 999_999_999_999n;
const MINUS_SIGN = '−';

/** A Ratio, or a Fraction of either sign, which holds that sign in `s`. */
interface SignedRatio extends Ratio {
  readonly s?: bigint;
}

// Cached because BigInt exponentiation would be most of the cost of formatting on Hermes.
const powersOfTen: bigint[] = [];

function getPowerOfTen(exponent: number): bigint {
  powersOfTen[exponent] ??= 10n ** BigInt(exponent);
  return powersOfTen[exponent];
}

/** Returns value × 10^placeCount, rounded half up. */
function roundHalfUp({ n, d }: Ratio, placeCount: number): bigint {
  return (2n * n * getPowerOfTen(placeCount) + d) / (2n * d);
}

/** Trailing zeros are trimmed only if no rounding took place: 0.5 is exact, and 0.5000 is not. */
function formatRounded(value: Ratio, placeCount: number): string {
  const scale = getPowerOfTen(placeCount);
  const rounded = roundHalfUp(value, placeCount);
  const isExact = rounded * value.d === value.n * scale;
  const digits = placeCount === 0 ? '' : String(rounded % scale).padStart(placeCount, '0');
  const decimalDigits = isExact ? digits.replace(/0+$/, '') : digits;
  const integerText = formatInteger(rounded / scale);
  return decimalDigits === '' ? integerText : `${integerText}.${decimalDigits}`;
}

/** Uses significant digits below 10^-placeCount, and an upper bound below 10^-maxLeadingPlaces. */
function formatMagnitude(value: Ratio, placeCount: number, maxLeadingPlaces: number): string {
  if (value.n === 0n || value.n * getPowerOfTen(placeCount) >= value.d) {
    return formatRounded(value, placeCount);
  }
  if (value.n * getPowerOfTen(maxLeadingPlaces) < value.d) {
    return `<0.${'1'.padStart(maxLeadingPlaces, '0')}`;
  }
  // Start from the most places that can be needed, so that 0.00009999 becomes 0.000100.
  let significantPlaceCount = maxLeadingPlaces + SIGNIFICANT_DIGITS - 1;
  while (roundHalfUp(value, significantPlaceCount) >= getPowerOfTen(SIGNIFICANT_DIGITS)) {
    significantPlaceCount--;
  }
  return formatRounded(value, significantPlaceCount);
}

/** Formats probability × 10^exponent, so that a decimal and its percentage round identically. */
function formatScaledProbability(probability: Ratio, exponent: number): string {
  const placeCount = DECIMAL_PLACES - exponent;
  const certainty = getPowerOfTen(DECIMAL_PLACES);
  if (probability.n < probability.d && roundHalfUp(probability, DECIMAL_PLACES) === certainty) {
    return `>${formatRounded({ n: certainty - 1n, d: getPowerOfTen(placeCount) }, placeCount)}`;
  }
  const scaled = { n: probability.n * getPowerOfTen(exponent), d: probability.d };
  return formatMagnitude(scaled, placeCount, MAX_LEADING_PLACES - exponent);
}

/** "100,000" */
export function formatInteger(value: number | bigint): string {
  return String(value)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', MINUS_SIGN);
}

/** Lowest terms, "1/6" or "1"; null if that denominator has more than 12 digits. */
export function formatFraction(value: Ratio): string | null {
  const reduced = reduceRatio(value, MAX_SHOWN_DENOMINATOR);
  if (reduced === null) {
    return null;
  }
  return reduced.d === 1n ? `${reduced.n}` : `${reduced.n}/${reduced.d}`;
}

/** "0.1667", "0.875", "0.00000154", "<0.00000001" or ">0.9999" */
export function formatDecimal(probability: Ratio): string {
  return formatScaledProbability(probability, 0);
}

/** "16.67%", "87.5%", "0.000154%", "<0.000001%" or ">99.99%" */
export function formatPercentage(probability: Ratio): string {
  return `${formatScaledProbability(probability, 2)}%`;
}

/** The absolute difference of two probabilities: "6 points", "0.51 points" or "1 point". */
export function formatPointDifference(first: Ratio, second: Ratio): string {
  const difference = first.n * second.d - second.n * first.d;
  const magnitude = { n: difference < 0n ? -difference : difference, d: first.d * second.d };
  const text = formatScaledProbability(magnitude, 2);
  return text === '1' ? '1 point' : `${text} points`;
}

/** Any signed quantity: "3.5", "−0.3333" or "16,666.67". A non-zero value never prints as 0. */
export function formatNumber(value: SignedRatio, placeCount = DECIMAL_PLACES): string {
  const text = formatMagnitude(value, placeCount, MAX_LEADING_PLACES);
  if (value.s !== -1n) {
    return text;
  }
  return text.startsWith('<') ? text.replace('<', `>${MINUS_SIGN}`) : `${MINUS_SIGN}${text}`;
}

/** A positive integer to 4 decimal places: "1.0089 × 10^29". */
export function formatScientific(value: bigint): string {
  const exponent = String(value).length - 1;
  const mantissa = { n: value, d: getPowerOfTen(exponent) };
  const isRoundedToTen =
    roundHalfUp(mantissa, DECIMAL_PLACES) === getPowerOfTen(DECIMAL_PLACES + 1);
  const shownExponent = isRoundedToTen ? exponent + 1 : exponent;
  const mantissaText = formatRounded({ n: value, d: getPowerOfTen(shownExponent) }, DECIMAL_PLACES);
  return `${mantissaText} × 10^${shownExponent}`;
}
