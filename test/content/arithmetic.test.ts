import { evaluateExpression, findEqualities } from './arithmetic';

test.each([
  ['1,000 × 5%', 50],
  ['1/2 ÷ 1/4', 2],
  ['1 − (1/2)²', 0.75],
  ['2^10', 1024],
  ['C(5, 2) × 3!', 60],
  ['√36 + √(8 ÷ 2)', 8],
  ['log(8) ÷ log(2)', 3],
  ['−0.2', -0.2],
])('evaluates %s as %d', (expression, expected) => {
  expect(evaluateExpression(expression)).toBe(expected);
});

test('finds every link of a chain of equalities in prose', () => {
  expect(findEqualities('So 1/2 × 2/3 = 1/3 ≈ 0.33, as before.')).toEqual([
    { left: '1/2 × 2/3', right: '1/3', isExact: true },
    { left: '1/3', right: '0.33', isExact: false },
  ]);
});

test('ignores an equality whose left side is symbolic', () => {
  expect(findEqualities('P(X ≥ 10) = 1/6')).toEqual([]);
});
