import { solveExpectedValue } from './expectedValue';

function solveRows(likelihoodField, values, likelihoods) {
  const rows = values.map((value, index) => ({
    value: `${value}`,
    [likelihoodField]: `${likelihoods[index]}`,
  }));
  return solveExpectedValue({ likelihoodField, rows });
}

test.each([
  ['weight', [0, 1, 2, 3, 4, 5], [2, 11, 23, 9, 4, 1], '2.1', '1.0247'],
  ['weight', [4, 4], [1, 2], '4', '0'],
  ['probability', [-3, 1], ['50%', '1/2'], '−1', '2'],
  ['probability', [5, 9], [1, 0], '5', '0'],
])(
  'solves by %s the values %j with %j',
  (likelihoodField, values, likelihoods, meanText, standardDeviationText) => {
    expect(solveRows(likelihoodField, values, likelihoods).result).toMatchObject({
      meanText,
      standardDeviationText,
    });
  },
);

test('brackets a negative value in the working', () => {
  expect(solveRows('probability', [-3, 1], [0.25, 0.75]).result.workingLines).toContain(
    '= (−3)×0.25 + 1×0.75',
  );
});

test('writes a repeating mean as a fraction in the working', () => {
  expect(solveRows('weight', [-3, 1], [2, 1]).result.workingLines).toContain('= −5/3');
});

test('sorts the distribution and merges equal values', () => {
  const { distribution } = solveRows('weight', [10, -2, 10], [1, 1, 2]).result;

  expect(
    distribution.map(({ value, probability }) => [value.toString(), probability.toString()]),
  ).toEqual([
    ['-2', '0.25'],
    ['10', '0.75'],
  ]);
});

test('rejects probabilities that do not sum to 1', () => {
  expect(solveRows('probability', [1, 2, 3], [0.33, 0.33, 0.33])).toEqual({
    messages: { total: 'The probabilities must add up to 1. These add up to 0.99.' },
    result: null,
  });
});

test('reports each invalid field by its row index', () => {
  expect(solveRows('weight', ['', 2], [1, 0])).toEqual({
    messages: { value0: 'Enter a value', likelihood1: 'Enter a weight above 0' },
    result: null,
  });
});
