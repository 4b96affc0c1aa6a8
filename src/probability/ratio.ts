import Fraction from 'fraction.js';

const FLOAT_DECIMAL_PLACES = 30;
const FLOAT_SCALE = 10n ** BigInt(FLOAT_DECIMAL_PLACES);

/**
 * A non-negative n/d that need not be in lowest terms; a non-negative Fraction is one too.
 * Long results stay in this form because a gcd at 30,000 bits takes 700 ms on Hermes.
 */
export interface Ratio {
  readonly n: bigint;
  readonly d: bigint;
}

export function createRatio(numerator: number | bigint, denominator: number | bigint): Ratio {
  return { n: BigInt(numerator), d: BigInt(denominator) };
}

export function calculateComplement({ n, d }: Ratio): Ratio {
  return { n: d - n, d };
}

/**
 * The nearest float to within 10^-30, for drawing. It goes through text because Number(n) overflows
 * above 10^308, and is wrong from 2^63 on Hermes 0.12.
 */
export function convertToNumber({ n, d }: Ratio): number {
  return Number(`${(n * FLOAT_SCALE) / d}e-${FLOAT_DECIMAL_PLACES}`);
}

export function sumFractions(fractions: readonly Fraction[]): Fraction {
  return fractions.reduce((sum, fraction) => sum.add(fraction), new Fraction(0));
}

/**
 * Returns `ratio` in lowest terms, or null if that denominator exceeds `maxDenominator`.
 * The denominators of the continued fraction's convergents only grow, so Euclid's algorithm can
 * stop after a few dozen steps however long the operands are.
 */
export function reduceRatio(ratio: Ratio, maxDenominator: bigint): Ratio | null {
  let [dividend, divisor] = [ratio.d, ratio.n % ratio.d];
  let previous: Ratio = { n: 1n, d: 0n };
  let current: Ratio = { n: ratio.n / ratio.d, d: 1n };
  while (divisor > 0n) {
    // Hermes divides in time proportional to the quotient's length, so bound the quotient first.
    if (dividend > divisor * maxDenominator) {
      return null;
    }
    const quotient = dividend / divisor;
    const next = { n: quotient * current.n + previous.n, d: quotient * current.d + previous.d };
    if (next.d > maxDenominator) {
      return null;
    }
    [previous, current] = [current, next];
    [dividend, divisor] = [divisor, dividend - quotient * divisor];
  }
  return current;
}
