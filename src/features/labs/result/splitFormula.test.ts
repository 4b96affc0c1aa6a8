import { splitFormula } from './splitFormula';

test.each([
  [['1/6']],
  [['3/5 × 2/4 = 6/20 = 3/10']],
  [['1 − P(0) = 1 − 1482/2652', '= 1170/2652 = 15/34']],
  [['P(28) + P(29) + … + P(50)', '≈ 0.2195']],
])('splits a formula into %j', expectedLines => {
  expect(splitFormula(expectedLines.join(' '))).toEqual(expectedLines);
});
