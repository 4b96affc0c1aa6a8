import { solveTwoEvents } from './twoEvents';

function solveCounts(both, onlyA, onlyB, neither) {
  return solveTwoEvents({ source: 'counts', both, onlyA, onlyB, neither });
}

function solveIntersection(probabilityA, probabilityB, probabilityBoth) {
  return solveTwoEvents({ source: 'intersection', probabilityA, probabilityB, probabilityBoth });
}

function solveConditionals(probabilityA, probabilityBGivenA, probabilityBGivenNotA) {
  return solveTwoEvents({
    source: 'conditionals',
    probabilityA,
    probabilityBGivenA,
    probabilityBGivenNotA,
  });
}

test.each([
  ['counts', () => solveCounts('25', '280', '45', '405')],
  ['intersection', () => solveIntersection('305/755', '70/755', '25/755')],
  ['conditionals', () => solveConditionals('305/755', '25/305', '45/450')],
])('gives the same five answers from the source %s', (_source, solveInput) => {
  expect(solveInput().result.answers).toMatchObject({
    both: { fractionText: '5/151' },
    union: { fractionText: '70/151' },
    neither: { fractionText: '81/151' },
    aGivenB: { fractionText: '5/14' },
    bGivenA: { fractionText: '5/61' },
  });
});

test('shows a conditional as counts before the reduced form', () => {
  expect(
    solveCounts('25', '280', '45', '405').result.answers.aGivenB.workingLines.slice(-2),
  ).toEqual(['= 25/70', '= 5/14']);
});

test('derives P(B) before it reverses a conditional', () => {
  expect(solveConditionals('1%', '90%', '5%').result.answers.aGivenB.workingLines).toEqual([
    'P(B) = sum of paths to B',
    '= 0.01×0.9 + 0.99×0.05',
    '= 0.0585',
    'P(A|B) = P(A∩B) ÷ P(B)',
    '= 0.009 ÷ 0.0585',
    '= 2/13',
  ]);
});

test.each([
  ['0.02', 'Independent', 'Not mutually exclusive'],
  ['0.020000000001', 'Not independent', 'Not mutually exclusive'],
  ['0', 'Not independent', 'Mutually exclusive'],
])('classifies 0.1 and 0.2 with the intersection %s', (both, independence, exclusivity) => {
  expect(solveIntersection('0.1', '0.2', both).result).toMatchObject({
    independence: { title: independence },
    exclusivity: { title: exclusivity },
  });
});

test.each([
  ['0.05', 'P(A and B) is 5%, but P(A) × P(B) is 2%.'],
  ['0.0200001', 'P(A and B) is 0.0200001, but P(A) × P(B) is 0.02.'],
])('shows visibly different values for the dependent intersection %s', (both, reason) => {
  expect(solveIntersection('0.1', '0.2', both).result.independence.reason).toBe(reason);
});

test('has no answer for a condition of probability 0', () => {
  expect(solveCounts('0', '3', '0', '7').result.answers.aGivenB).toBeNull();
});

test.each([
  ['0.7', 'Both together cannot be likelier than one alone. Enter at most 0.6'],
  ['0.3', 'P(A) and P(B) add up to more than 1, so they must overlap. Enter at least 0.4'],
])('rejects the intersection %s of 0.8 and 0.6', (both, message) => {
  expect(solveIntersection('0.8', '0.6', both)).toEqual({
    messages: { probabilityBoth: message },
    result: null,
  });
});

test.each(['0.4', '0.6'])('accepts the intersection %s of 0.8 and 0.6', both => {
  expect(solveIntersection('0.8', '0.6', both).messages).toEqual({});
});

test('rejects a table of zeros', () => {
  expect(solveCounts('0', '0', '0', '0')).toEqual({
    messages: { total: 'The table is empty. At least one count must be above 0.' },
    result: null,
  });
});
