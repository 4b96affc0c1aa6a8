import type Fraction from 'fraction.js';
import { formatDecimal, formatFraction, formatNumber } from '../../format/formatNumber';
import type { Ratio } from '../../probability/ratio';

/** A longer fraction would break across the lines of a tile. The working still shows it. */
const MAX_FRACTION_LENGTH = 11;
/** By the first character of a decimal that prints as a bound. */
const BOUND_DESCRIPTIONS: Partial<Record<string, string>> = {
  '<': 'Almost impossible',
  '>': 'Almost certain',
};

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
  if (fractionText === null || fractionText.length > MAX_FRACTION_LENGTH) {
    return BOUND_DESCRIPTIONS[decimalText[0]] ?? `About ${decimalText}`;
  }
  return !(decimalText[0] in BOUND_DESCRIPTIONS) && probability.equals(decimalText)
    ? `${fractionText} = ${decimalText}`
    : `Exactly ${fractionText}`;
}

/** trialCount × probability: "3,000", "16,666.67" or "0.00154". */
export function formatExpectedCount({ n, d }: Ratio, trialCount: number): string {
  return formatNumber({ n: n * BigInt(trialCount), d }, 2);
}
