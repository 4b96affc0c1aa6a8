import Fraction from 'fraction.js';
import { formatDecimal, formatFraction, formatNumber } from '../../format/formatNumber';
import type { Ratio } from '../../probability/ratio';

/** "Impossible" or "Certain"; null for any other probability. */
export function getCertaintyLabel({ n, d }: Ratio): string | null {
  if (n === 0n) {
    return 'Impossible';
  }
  return n === d ? 'Certain' : null;
}

/** What accompanies a percentage: "3/10 = 0.3", "Exactly 1/6", "About 0.2132" or "Impossible". */
export function describeTheoreticalValue(probability: Fraction): string {
  const certaintyLabel = getCertaintyLabel(probability);
  const fractionText = formatFraction(probability);
  const decimalText = formatDecimal(probability);
  if (certaintyLabel !== null) {
    return certaintyLabel;
  }
  const isBound = /^[<>]/.test(decimalText);
  if (fractionText === null) {
    return isBound ? decimalText : `About ${decimalText}`;
  }
  return !isBound && probability.equals(decimalText)
    ? `${fractionText} = ${decimalText}`
    : `Exactly ${fractionText}`;
}

/** trialCount × probability: "3,000", "16,666.67" or "0.00154". */
export function formatExpectedCount({ n, d }: Ratio, trialCount: number): string {
  return formatNumber(new Fraction(n * BigInt(trialCount), d), 2);
}
