import { solveTwoEvents } from '../modes/twoEvents';
import { createTableProps, createTreeProps, createVennProps } from './twoEventsDiagrams';

const COUNTS_INPUT = { source: 'counts', both: '25', onlyA: '280', onlyB: '45', neither: '405' };

test('totals the rows and columns of the table', () => {
  expect(createTableProps(solveTwoEvents(COUNTS_INPUT).result, 'both').rows).toEqual([
    ['A', '25', '280', '305'],
    ['Not A', '45', '405', '450'],
    ['Total', '70', '685', '755'],
  ]);
});

test('labels each Venn region with its probability', () => {
  const input = {
    source: 'intersection',
    probabilityA: '0.3',
    probabilityB: '0.4',
    probabilityBoth: '0.1',
  };

  expect(createVennProps(solveTwoEvents(input).result, 'both').regionLabels).toEqual({
    leftOnly: '0.2',
    both: '0.1',
    rightOnly: '0.3',
    neither: '0.4',
  });
});

test('puts conditional probabilities on the second level of the tree', () => {
  expect(createTreeProps(solveTwoEvents(COUNTS_INPUT).result, 'both').description).toContain(
    'Not A 90/151, then B 1/10, gives 9/151.',
  );
});

test('gives no conditional probability after a branch of probability 0', () => {
  const { result } = solveTwoEvents({ ...COUNTS_INPUT, both: '0', onlyA: '0' });

  expect(createTreeProps(result, 'both').description).toContain('A 0, then B n/a, gives 0.');
});
