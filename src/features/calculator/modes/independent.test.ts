import { solveIndependent } from './independent';

test.each([
  ['0.1', '20%', ['= 0.1 × 0.2', '= 0.02']],
  ['0.5', '1/6', ['= 1/2 × 1/6', '= 1/12']],
  ['0.1234567', '0.7654321', ['= 0.1234567 × 0.7654321', '≈ 0.0945']],
])(
  'writes the working for %s and %s in the typed notation',
  (probabilityA, probabilityB, steps) => {
    const { result } = solveIndependent({ probabilityA, probabilityB });

    expect(result.answer.workingLines.slice(1)).toEqual(steps);
  },
);

test('reports only the invalid field', () => {
  expect(solveIndependent({ probabilityA: '0.5', probabilityB: '2' })).toEqual({
    messages: { probabilityB: 'Enter 0 to 1, or 0% to 100%' },
    result: null,
  });
});
