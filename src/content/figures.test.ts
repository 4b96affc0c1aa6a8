import { evaluateExpression } from '../../test/content/arithmetic';
import { FIGURES } from '../../test/content/contentEntries';

test.each(FIGURES.filter(figure => figure.kind === 'bars'))(
  '$key labels each bar with its value',
  ({ bars }) => {
    expect(bars.map(bar => evaluateExpression(bar.valueLabel))).toEqual(bars.map(bar => bar.value));
  },
);

test.each(FIGURES.filter(figure => figure.kind === 'tree'))(
  '$key has sibling branches that sum to 1',
  tree => {
    const sums = [tree, ...tree.branches].map(({ branches: [first, second] }) =>
      evaluateExpression(`${first.probability} + ${second.probability}`),
    );

    expect(sums).toEqual([1, 1, 1]);
  },
);

test.each(FIGURES.filter(figure => figure.kind === 'table'))(
  '$key has a cell under each header in every row',
  ({ header, rows }) => {
    expect(rows.filter(row => row.length !== header.length)).toEqual([]);
  },
);

test.each(FIGURES.filter(figure => figure.kind === 'dotGrid'))(
  '$key highlights no more dots than it has',
  ({ highlightedCount, total }) => {
    expect(highlightedCount).toBeLessThanOrEqual(total);
  },
);
