import { solveCounting } from './counting';

test.each([
  ['combinations', '52', '5', ['= 52! ÷ (5! × 47!)', '= 311,875,200 ÷ 120', '= 2,598,960']],
  ['combinations', '100', '50', ['= 100! ÷ (50! × 50!)', '≈ 1.0089 × 10^29']],
  ['permutations', '8', '3', ['= 8! ÷ 5!', '= 8 × 7 × 6', '= 336']],
  ['permutations', '8', '0', ['= 8! ÷ 8!', '= 1']],
  ['permutations', '8', '8', ['= 8! ÷ 0!', '= 8 × 7 × … × 1', '= 40,320']],
])(
  'writes the working for %s of %s items, selecting %s',
  (operation, itemCount, selectionCount, steps) => {
    expect(
      solveCounting({ operation, itemCount, selectionCount }).result.workingLines.slice(1),
    ).toEqual(steps);
  },
);

test('gives all 158 digits of 100!', () => {
  const { result } = solveCounting({
    operation: 'permutations',
    itemCount: '100',
    selectionCount: '100',
  });

  expect(result.countText.replaceAll(',', '')).toMatch(/^93326215\d{120}9168640{24}$/);
});

test.each([
  ['101', '5', { itemCount: 'Enter 1 to 100' }],
  ['5', '6', { selectionCount: 'Enter 0 to 5' }],
])('rejects itemCount %s with selectionCount %s', (itemCount, selectionCount, messages) => {
  expect(solveCounting({ operation: 'combinations', itemCount, selectionCount })).toEqual({
    messages,
    result: null,
  });
});
