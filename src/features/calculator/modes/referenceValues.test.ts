import { getReferenceCases } from '../../../../test/referenceValues';
import { solveAtLeastOne } from './atLeastOne';
import { solveBasic } from './basic';
import { solveBinomial } from './binomial';
import { solveComplement } from './complement';
import { solveCounting } from './counting';
import { solveExpectedValue } from './expectedValue';
import { solveIndependent } from './independent';
import { solveTwoEvents } from './twoEvents';

const RELATIVE_TOLERANCE = 1e-9;

const SOLVERS_BY_MODE = {
  basic: ({ favourable, total }) => solveBasic({ favourable: `${favourable}`, total: `${total}` }),
  independent: ({ probability, secondProbability }) =>
    solveIndependent({ probabilityA: probability, probabilityB: secondProbability }),
  complement: solveComplement,
  atLeastOne: ({ probability, trialCount }) =>
    solveAtLeastOne({ probability, trialCount: `${trialCount}` }),
};

function createAnswerMatcher({ fraction, decimal }) {
  const isFractionShown = fraction !== undefined && !/\/\d{13}/.test(fraction);
  const tolerance = Math.max(Number(decimal) * RELATIVE_TOLERANCE, 1e-30);
  return {
    fractionText: isFractionShown ? fraction : null,
    value: expect.closeTo(Number(decimal), -Math.log10(2 * tolerance)),
  };
}

test.each(getReferenceCases('calculator'))('$id: $description', ({ input, expected }) => {
  const { result } = SOLVERS_BY_MODE[input.mode](input);

  expect(result.answer).toMatchObject(createAnswerMatcher(expected));
});

test.each(getReferenceCases('calculator').filter(({ expected }) => 'isCertain' in expected))(
  '$id shows 100% only if the event is certain',
  ({ input, expected }) => {
    const { result } = SOLVERS_BY_MODE[input.mode](input);

    expect(result.answer.percentText === '100%').toBe(expected.isCertain);
  },
);

test.each(getReferenceCases('binomial'))('$id: $description', ({ input, expected }) => {
  const { result } = solveBinomial({
    probability: input.probability,
    trialCount: `${input.trialCount}`,
    comparison: 'between',
    successCount: `${input.minCount}`,
    upperSuccessCount: `${input.maxCount}`,
  });

  expect(result.answer).toMatchObject(createAnswerMatcher(expected));
});

test.each(getReferenceCases('conditional'))('$id: $description', ({ input, expected }) => {
  const { result } = solveTwoEvents({ source: 'conditionals', ...input });

  expect(result.answers.aGivenB).toMatchObject(createAnswerMatcher(expected));
});

test.each(getReferenceCases('counting'))('$id: $description', ({ input, expected }) => {
  const { result } = solveCounting({
    operation: input.operation,
    itemCount: `${input.itemCount}`,
    selectionCount: `${input.selectionCount}`,
  });

  expect(result.countText.replaceAll(',', '')).toBe(expected.fraction);
});

test.each(getReferenceCases('expectedValue'))('$id: $description', ({ input, expected }) => {
  const rows = input.values.map((value, index) => ({
    value: `${value}`,
    probability: input.probabilities[index],
  }));

  const { result } = solveExpectedValue({ likelihoodField: 'probability', rows });

  expect(result.mean.toFraction()).toBe(expected.fraction);
});
