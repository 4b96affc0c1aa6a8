import Fraction from 'fraction.js';

import type { Ratio } from './ratio';

const SCALE = 10n ** 12n;

/** floor(√value), by Newton's method from a starting point above the root. */
function calculateIntegerSquareRoot(value: bigint): bigint {
  let root = 10n ** BigInt(Math.ceil(String(value).length / 2));
  while (root * root > value) {
    root = (root + value / root) / 2n;
  }
  return root;
}

/**
 * Returns √value if it has at most 12 decimal places. Otherwise returns the midpoint of the two
 * 12-place decimals around it, which rounds to any smaller number of places just as √value does.
 */
export function calculateSquareRoot({ n, d }: Ratio): Fraction {
  const scaledNumerator = n * SCALE * SCALE;
  const root = calculateIntegerSquareRoot(scaledNumerator / d);
  const isExact = root * root * d === scaledNumerator;
  return isExact ? new Fraction(root, SCALE) : new Fraction(2n * root + 1n, 2n * SCALE);
}
