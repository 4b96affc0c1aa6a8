import Fraction from 'fraction.js';

import { formatDecimal, formatFraction, formatPercentage } from '../../src/format/formatNumber';
import {
  parseEstimate,
  parseProbability,
  parseSampleSize,
  parseWeight,
} from '../../src/format/parseNumber';
import { calculateLongestRunDistribution } from '../../src/probability/longestRun';
import { convertToNumber } from '../../src/probability/ratio';

const PARSERS_BY_FIELD = {
  sampleSize: parseSampleSize,
  probability: parseProbability,
  estimate: parseEstimate,
  weight: parseWeight,
};

export const NUMBER_EVALUATORS = {
  numberInput: ({ field, text }) => {
    const result = PARSERS_BY_FIELD[field](text);
    if (!result.isValid) {
      return { error: result.error };
    }
    const value = new Fraction(result.value);
    return { fraction: value.toFraction(), decimal: convertToNumber(value) };
  },

  formatting: input => {
    const probability = new Fraction(input.probability);
    return {
      fractionText: formatFraction(probability),
      decimalText: formatDecimal(probability),
      percentText: formatPercentage(probability),
    };
  },

  longestRun: ({ probability, trialCount }) => {
    const distribution = calculateLongestRunDistribution(
      convertToNumber(new Fraction(probability)),
      trialCount,
    );
    // The app computes the mean as a float, and shows no fraction for it.
    return { ...distribution, fraction: null, decimal: distribution.mean };
  },
};
