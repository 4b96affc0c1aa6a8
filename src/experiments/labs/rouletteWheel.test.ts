import { ascending, range } from 'd3-array';

import { getPocketColor, POCKET_GROUPS, WHEEL_ORDER } from './rouletteWheel';

test('the wheel holds each of 0 to 36 once', () => {
  expect(WHEEL_ORDER.toSorted(ascending)).toEqual(range(37));
});

test('red and black alternate around the wheel after the green 0', () => {
  expect(WHEEL_ORDER.map(getPocketColor)).toEqual([
    'green',
    ...range(18).flatMap(() => ['red', 'black']),
  ]);
});

test.each([
  ['black', [2, 4, 6, 8, 10, 11, 13, 15, 17, 20, 22, 24, 26, 28, 29, 31, 33, 35]],
  ['odd', range(1, 37, 2)],
  ['even', range(2, 37, 2)],
  ['low', range(1, 19)],
  ['high', range(19, 37)],
  ['dozen1', range(1, 13)],
  ['dozen2', range(13, 25)],
  ['dozen3', range(25, 37)],
  ['column1', range(1, 37, 3)],
  ['column2', range(2, 37, 3)],
  ['column3', range(3, 37, 3)],
])('the group %s holds its pockets and not 0', (groupName, expected) => {
  expect(POCKET_GROUPS[groupName].pockets).toEqual(expected);
});
