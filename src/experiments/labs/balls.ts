import type { Noun } from '../wording';

export const BALL_NOUN: Noun = { singular: 'ball', plural: 'balls' };
export const BALL_COLORS = ['red', 'blue', 'green', 'yellow', 'purple', 'orange'] as const;

export type BallColor = (typeof BALL_COLORS)[number];

export interface BallGroup {
  color: BallColor;
  count: number;
}

export function countBalls(balls: readonly BallGroup[]): number {
  return balls.reduce((total, { count }) => total + count, 0);
}

/** One element for each ball, in the order of the groups. */
export function listBallColors(balls: readonly BallGroup[]): BallColor[] {
  return balls.flatMap(({ color, count }) => Array<BallColor>(count).fill(color));
}

export function getBallNoun(color: BallColor): Noun {
  return { singular: `${color} ball`, plural: `${color} balls`, adjective: color };
}

/** "3 red, 2 blue" */
export function formatBallGroups(balls: readonly BallGroup[]): string {
  return balls
    .filter(({ count }) => count > 0)
    .map(({ color, count }) => `${count} ${color}`)
    .join(', ');
}
