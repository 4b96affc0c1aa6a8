import { CHALLENGE_QUESTIONS, CHECKS, LESSON_STEPS } from '../../test/content/contentEntries';

test.each(CHECKS)('$key has a correctIndex within its choices', ({ choices, correctIndex }) => {
  expect(correctIndex).toBeLessThan(choices.length);
});

test.each(CHECKS)('$key has no duplicate choice', ({ choices }) => {
  expect([...new Set(choices)]).toEqual(choices);
});

describe.each([
  ['lesson checks', LESSON_STEPS.filter(step => step.type === 'check')],
  ['challenge questions', CHALLENGE_QUESTIONS],
])('%s', (_name, checks) => {
  test.each([0, 1, 2, 3])('have correctIndex %d in 20%% to 30%% of cases', index => {
    const share =
      checks.filter(({ correctIndex }) => correctIndex === index).length / checks.length;

    expect(Math.abs(share - 0.25)).toBeLessThanOrEqual(0.05);
  });
});

test.each([
  ['numeric', CHECKS.filter(({ choices }) => choices.every(choice => /\d/.test(choice)))],
  ['worded', CHECKS.filter(({ choices }) => choices.some(choice => !/\d/.test(choice)))],
])('the longest choice is correct in at most a quarter of %s questions', (_name, checks) => {
  const longestCorrectChecks = checks.filter(({ choices, correctIndex }) =>
    choices
      .toSpliced(correctIndex, 1)
      .every(choice => choice.length < choices[correctIndex].length),
  );

  expect(longestCorrectChecks.length / checks.length).toBeLessThanOrEqual(0.25);
});
