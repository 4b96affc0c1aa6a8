import { solveBinomial } from './binomial';

const TEN_FLIPS = {
  probability: '1/2',
  trialCount: '10',
  comparison: 'atLeast',
  successCount: '8',
  upperSuccessCount: '9',
};
const TEXTBOOK_INPUT = {
  probability: '0.41',
  trialCount: '20',
  comparison: 'atMost',
  successCount: '12',
};

test.each([
  ['exactly', '45/1024'],
  ['atLeast', '7/128'],
  ['atMost', '1013/1024'],
  ['between', '55/1024'],
])('answers the comparison %s with %s', (comparison, expected) => {
  expect(solveBinomial({ ...TEN_FLIPS, comparison }).result.answer.fractionText).toBe(expected);
});

test('writes the sum and its rounded value in the working', () => {
  expect(solveBinomial(TEXTBOOK_INPUT).result.answer.workingLines).toEqual([
    'P(k)',
    '= C(n,k) × p^k × (1−p)^(n−k)',
    '= C(20,k) × 0.41^k × 0.59^(20−k)',
    'P(X ≤ 12)',
    '= P(0) + … + P(12)',
    '≈ 0.9738',
  ]);
});

test('adds short fractions over one denominator in the working', () => {
  expect(solveBinomial(TEN_FLIPS).result.answer.workingLines).toContain('= (45 + 10 + 1)/1024');
});

test('lists no numerators for a certain success', () => {
  const { answer } = solveBinomial({ ...TEN_FLIPS, probability: '6/6' }).result;

  expect(answer.workingLines.slice(-2)).toEqual(['= P(8) + P(9) + P(10)', '= 1']);
});

test('substitutes the success count when the range has one term', () => {
  const { answer } = solveBinomial({ ...TEN_FLIPS, comparison: 'exactly' }).result;

  expect(answer.workingLines).toContain('= C(10,8) × (1/2)^8 × (1/2)^2');
});

test('titles a range with equal bounds as an exact count', () => {
  const input = { ...TEN_FLIPS, comparison: 'between', upperSuccessCount: '8' };

  expect(solveBinomial(input).result.answer.title).toBe('Exactly 8 successes in 10 tries');
});

test('gives the mean and the standard deviation', () => {
  expect(solveBinomial(TEXTBOOK_INPUT).result).toMatchObject({
    meanText: '8.2',
    standardDeviationText: '2.1995',
  });
});

test.each([
  ['atLeast', '500', '51.26%'],
  ['atMost', '999', '>99.99%'],
  ['atMost', '1000', '100%'],
  ['exactly', '0', '<0.000001%'],
])('answers %s %s at the largest input with %s', (comparison, successCount, expected) => {
  const input = {
    probability: '499999999979/999999999989',
    trialCount: '1000',
    comparison,
    successCount,
  };

  expect(solveBinomial(input).result.answer.percentText).toBe(expected);
});

test('ignores upperSuccessCount unless the comparison is between', () => {
  expect(solveBinomial({ ...TEN_FLIPS, upperSuccessCount: 'x' }).messages).toEqual({});
});

test.each([
  [{ successCount: '11' }, { successCount: 'Enter 0 to 10' }],
  [{ trialCount: '' }, { trialCount: 'Enter a number' }],
  [{ comparison: 'between', upperSuccessCount: '7' }, { upperSuccessCount: 'Enter 8 to 10' }],
])('rejects %j', (changes, messages) => {
  expect(solveBinomial({ ...TEN_FLIPS, ...changes })).toEqual({ messages, result: null });
});
