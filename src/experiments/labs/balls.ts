export const BALL_COLORS = ['red', 'blue', 'green', 'yellow', 'purple', 'orange'] as const;

export type BallColor = (typeof BALL_COLORS)[number];

export interface BallGroup {
  color: BallColor;
  count: number;
}

export function countBalls(balls: readonly BallGroup[]): number {
  return balls.reduce((total, { count }) => total + count, 0);
}
