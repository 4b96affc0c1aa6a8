import { indentWorking } from './indentWorking';

test('aligns short steps under the equals sign', () => {
  expect(indentWorking(['P(A) = a ÷ b', '≈ 0.3333'])).toEqual(['P(A) = a ÷ b', '     ≈ 0.3333']);
});

test('uses the minimum indent if an aligned step would wrap', () => {
  expect(indentWorking(['P(A∩B) = a × b', '= 0.1234567 × 0.7654321'])[1]).toBe(
    '  = 0.1234567 × 0.7654321',
  );
});

test('uses the minimum indent if the first line has no equals sign', () => {
  expect(indentWorking(['P(k)', '= 1'])).toEqual(['P(k)', '  = 1']);
});
