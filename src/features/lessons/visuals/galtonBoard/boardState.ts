import { range, sum } from 'd3-array';
import type { RandomNumberGenerator } from '../../../../experiments/experiment';

export const ROW_COUNT = 8;
export const BIN_COUNT = ROW_COUNT + 1;
/** Each falling ball is an animated view. Beyond this limit the oldest land at once. */
export const MAX_FALLING_BALL_COUNT = 200;

const MAX_RELEASE_INTERVAL_MS = 140;
const MAX_RELEASE_DURATION_MS = 2500;

/** One element for each row of pegs: 0 for a bounce to the left, 1 for a bounce to the right. */
export type BallPath = readonly number[];

export interface DroppedBall {
  id: number;
  path: BallPath;
  releaseDelayMs: number;
}

interface BoardState {
  binCounts: readonly number[];
  fallingBalls: readonly DroppedBall[];
  lastLandedPath: BallPath | null;
  nextBallId: number;
}

type BoardAction =
  | { type: 'drop'; paths: readonly BallPath[] }
  | { type: 'land'; ballId: number }
  | { type: 'clear' };

export const EMPTY_BOARD: BoardState = {
  binCounts: range(BIN_COUNT).map(() => 0),
  fallingBalls: [],
  lastLandedPath: null,
  nextBallId: 0,
};

export function generatePath(generateRandomNumber: RandomNumberGenerator): BallPath {
  return range(ROW_COUNT).map(() => (generateRandomNumber() < 0.5 ? 0 : 1));
}

export function getBinIndex(path: BallPath): number {
  return sum(path);
}

export function reduceBoard(state: BoardState, action: BoardAction): BoardState {
  switch (action.type) {
    case 'drop':
      return dropBalls(state, action.paths);
    case 'land':
      return landBall(state, action.ballId);
    case 'clear':
      // An id is never reused, so a late 'land' action cannot count a newer ball.
      return { ...EMPTY_BOARD, nextBallId: state.nextBallId };
  }
}

function dropBalls(state: BoardState, paths: readonly BallPath[]): BoardState {
  const intervalMs = Math.min(MAX_RELEASE_INTERVAL_MS, MAX_RELEASE_DURATION_MS / paths.length);
  const newBalls = paths.map((path, index) => ({
    id: state.nextBallId + index,
    path,
    releaseDelayMs: index * intervalMs,
  }));
  const fallingBalls = [...state.fallingBalls, ...newBalls];
  const excessBallIds = fallingBalls.slice(0, -MAX_FALLING_BALL_COUNT).map(ball => ball.id);
  return excessBallIds.reduce(landBall, {
    ...state,
    fallingBalls,
    nextBallId: state.nextBallId + paths.length,
  });
}

function landBall(state: BoardState, ballId: number): BoardState {
  const landedBall = state.fallingBalls.find(ball => ball.id === ballId);
  if (landedBall === undefined) {
    return state;
  }
  const binIndex = getBinIndex(landedBall.path);
  return {
    ...state,
    binCounts: state.binCounts.map((count, index) => (index === binIndex ? count + 1 : count)),
    fallingBalls: state.fallingBalls.filter(ball => ball !== landedBall),
    lastLandedPath: landedBall.path,
  };
}
