/** Clockwise order of the pockets on a European wheel. */
export const WHEEL_ORDER: readonly number[] = [
  0, 32, 15, 19, 4, 21, 2, 25, 17, 34, 6, 27, 13, 36, 11, 30, 8, 23, 10, 5, 24, 16, 33, 1, 20, 14,
  31, 9, 22, 18, 29, 7, 28, 12, 35, 3, 26,
];

export const POCKET_COUNT = WHEEL_ORDER.length;

/** 0 to 36. A pocket's number is also its outcomeIndex. */
export const POCKETS: readonly number[] = WHEEL_ORDER.map((_, index) => index);

const RED_POCKETS = new Set([1, 3, 5, 7, 9, 12, 14, 16, 18, 19, 21, 23, 25, 27, 30, 32, 34, 36]);

export type PocketColor = 'red' | 'black' | 'green';

export function getPocketColor(pocket: number): PocketColor {
  if (pocket === 0) {
    return 'green';
  }
  return RED_POCKETS.has(pocket) ? 'red' : 'black';
}

export const POCKET_GROUP_NAMES = [
  'red',
  'black',
  'odd',
  'even',
  'low',
  'high',
  'dozen1',
  'dozen2',
  'dozen3',
  'column1',
  'column2',
  'column3',
] as const;

export type PocketGroupName = (typeof POCKET_GROUP_NAMES)[number];

interface PocketGroup {
  label: string;
  pockets: readonly number[];
}

export const POCKET_GROUPS: Record<PocketGroupName, PocketGroup> = {
  red: createGroup('Red', pocket => getPocketColor(pocket) === 'red'),
  black: createGroup('Black', pocket => getPocketColor(pocket) === 'black'),
  odd: createGroup('Odd', pocket => pocket % 2 === 1),
  even: createGroup('Even', pocket => pocket % 2 === 0),
  low: createGroup('1 to 18', pocket => pocket <= 18),
  high: createGroup('19 to 36', pocket => pocket >= 19),
  dozen1: createGroup('First dozen', pocket => pocket <= 12),
  dozen2: createGroup('Second dozen', pocket => pocket >= 13 && pocket <= 24),
  dozen3: createGroup('Third dozen', pocket => pocket >= 25),
  column1: createGroup('First column', pocket => pocket % 3 === 1),
  column2: createGroup('Second column', pocket => pocket % 3 === 2),
  column3: createGroup('Third column', pocket => pocket % 3 === 0),
};

/** Pocket 0 belongs to no group. */
function createGroup(label: string, includesPocket: (pocket: number) => boolean): PocketGroup {
  return { label, pockets: POCKETS.filter(pocket => pocket !== 0 && includesPocket(pocket)) };
}
