import Fraction from 'fraction.js';
import { REPEAT_COUNT, type RepeatedSample } from '../../../experiments/repeatedSamples';
import { formatInteger, formatPercentage } from '../../../format/formatNumber';
import { createRatio } from '../../../probability/ratio';
import type { CountRange } from '../../../probability/usualRange';

/** Below this, nine in ten samples of 10 trials are identical and seem not to vary. */
const RARE_PROBABILITY = new Fraction(1, 100);
const METHOD_TEXT = `The same experiment, repeated ${REPEAT_COUNT} times at each size.`;

interface VariationHeadline {
  title: string;
  explanation: string;
}

export function getVariationHeadline(theoretical: Fraction): VariationHeadline {
  if (theoretical.equals(0) || theoretical.equals(1)) {
    const certainty = theoretical.equals(0) ? 'impossible' : 'certain';
    return {
      title: 'No variation at any size',
      explanation: `${METHOD_TEXT} This event is ${certainty}, so every sample gives ${formatPercentage(theoretical)}.`,
    };
  }
  if (theoretical.lt(RARE_PROBABILITY)) {
    return {
      title: 'Rare events need big samples',
      explanation: `${METHOD_TEXT} A sample that is too small to catch this event gives 0%.`,
    };
  }
  if (theoretical.add(RARE_PROBABILITY).gt(1)) {
    return {
      title: 'Rare misses need big samples',
      explanation: `${METHOD_TEXT} A sample that is too small to catch a miss gives 100%.`,
    };
  }
  return { title: 'Bigger samples vary less', explanation: METHOD_TEXT };
}

/** "10% to 60%", or "0%" for a range of one count. */
export function formatProportionRange(
  { minCount, maxCount }: CountRange,
  sampleSize: number,
): string {
  const minText = formatPercentage(createRatio(minCount, sampleSize));
  return minCount === maxCount
    ? minText
    : `${minText} to ${formatPercentage(createRatio(maxCount, sampleSize))}`;
}

export function describeMiddleRanges(samples: readonly RepeatedSample[]): string {
  const rangeTexts = samples.map(
    ({ sampleSize, middleRange }) =>
      `${formatProportionRange(middleRange, sampleSize)} at ${formatInteger(sampleSize)} trials`,
  );
  return `Middle 95%: ${rangeTexts.join(', ')}.`;
}
