import { solveAtLeastOne } from './atLeastOne';

test.each([
  ['0.5', '3', '87.5%'],
  ['0.5', '15', '>99.99%'],
  ['1/216', '149', '49.91%'],
  ['1/216', '150', '50.15%'],
  ['1/37', '1,000', '>99.99%'],
  ['0', '1000', '0%'],
  ['1', '1', '100%'],
])('answers probability %s and trialCount %s with %s', (probability, trialCount, expected) => {
  expect(solveAtLeastOne({ probability, trialCount }).result.answer.percentText).toBe(expected);
});

test('finds that probability 1/216 first passes 50% at 150 trials', () => {
  expect(
    solveAtLeastOne({ probability: '1/216', trialCount: '1' }).result.trialCountAboveHalf,
  ).toBe(150);
});

test('substitutes the typed numbers into the formula', () => {
  expect(
    solveAtLeastOne({ probability: '1/6', trialCount: '4' }).result.answer.workingLines,
  ).toEqual([
    'P = 1 − (1 − p)^n',
    '= 1 − (1 − 1/6)^4',
    '= 1 − (5/6)^4',
    '= 1 − 625/1296',
    '= 671/1296',
  ]);
});

test.each([1, 10, 11, 23, 997, 1000])('includes trialCount %d in the curve', trialCount => {
  const { answer, curve } = solveAtLeastOne({
    probability: '1/216',
    trialCount: `${trialCount}`,
  }).result;

  expect(curve).toContainEqual({ trialCount, probability: expect.closeTo(answer.value, 9) });
});

test.each([
  ['0', 'Enter 1 to 1,000'],
  ['1001', 'Enter 1 to 1,000'],
  ['2.5', 'Enter a whole number'],
])('rejects trialCount %s', (trialCount, message) => {
  expect(solveAtLeastOne({ probability: '0.5', trialCount })).toEqual({
    messages: { trialCount: message },
    result: null,
  });
});
