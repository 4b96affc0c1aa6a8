import { solveAtLeastOne } from '../../src/features/calculator/modes/atLeastOne';
import { solveBasic } from '../../src/features/calculator/modes/basic';
import { solveBinomial } from '../../src/features/calculator/modes/binomial';
import { solveComplement } from '../../src/features/calculator/modes/complement';
import { solveCounting } from '../../src/features/calculator/modes/counting';
import { solveExpectedValue } from '../../src/features/calculator/modes/expectedValue';
import { solveIndependent } from '../../src/features/calculator/modes/independent';
import { solveTwoEvents } from '../../src/features/calculator/modes/twoEvents';
import { convertToNumber } from '../../src/probability/ratio';

const SOLVERS_BY_MODE = {
  basic: ({ favourable, total }) => solveBasic({ favourable: `${favourable}`, total: `${total}` }),
  independent: ({ probability, secondProbability }) =>
    solveIndependent({ probabilityA: probability, probabilityB: secondProbability }),
  complement: solveComplement,
  atLeastOne: ({ probability, trialCount }) =>
    solveAtLeastOne({ probability, trialCount: `${trialCount}` }),
};

function readAnswer({ fractionText, value, decimalText, percentText }) {
  return { fraction: fractionText, decimal: value, decimalText, isCertain: percentText === '100%' };
}

/** Each evaluator goes from typed text to formatted text, as the calculator's screen does. */
export const CALCULATOR_EVALUATORS = {
  calculator: input => readAnswer(SOLVERS_BY_MODE[input.mode](input).result.answer),

  binomial: ({ probability, trialCount, minCount, maxCount }) => {
    const { result } = solveBinomial({
      probability,
      trialCount: `${trialCount}`,
      comparison: 'between',
      successCount: `${minCount}`,
      upperSuccessCount: `${maxCount}`,
    });
    return readAnswer(result.answer);
  },

  conditional: input =>
    readAnswer(solveTwoEvents({ source: 'conditionals', ...input }).result.answers.aGivenB),

  counting: ({ operation, itemCount, selectionCount }) => {
    const { result } = solveCounting({
      operation,
      itemCount: `${itemCount}`,
      selectionCount: `${selectionCount}`,
    });
    const digits = result.countText.replace(/,/g, '');
    return { fraction: digits, decimal: Number(digits) };
  },

  expectedValue: ({ values, probabilities }) => {
    const rows = values.map((value, index) => ({
      value: `${value}`,
      probability: probabilities[index],
    }));
    const { result } = solveExpectedValue({ likelihoodField: 'probability', rows });
    const { mean, meanText, standardDeviationText } = result;
    const decimal = Number(mean.s) * convertToNumber(mean);
    return { fraction: mean.toFraction(), decimal, meanText, standardDeviationText };
  },
};
