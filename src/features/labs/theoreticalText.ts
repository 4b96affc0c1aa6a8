import type Fraction from 'fraction.js';
import { formatDecimal, formatFraction, formatNumber } from '../../format/formatNumber';
import type { Ratio } from '../../probability/ratio';

/** null unless the probability is 0 or 1. */
export function describeCertainty({ n, d }: Ratio): string | null {
  if (n === 0n) {
    return 'This event is impossible: no trial can give it.';
  }
  return n === d ? 'This event is certain: every trial gives it.' : null;
}

/** What accompanies a percentage: "3/10 = 0.3", "Exactly 1/6", "About 0.2132" or "Impossible". */
export function describeTheoreticalValue(probability: Fraction): string {
  if (probability.d === 1n) {
    return probability.n === 0n ? 'Impossible' : 'Certain';
  }
  const fractionText = formatFraction(probability);
  const decimalText = formatDecimal(probability);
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
  return formatNumber({ n: n * BigInt(trialCount), d }, 2);
}
