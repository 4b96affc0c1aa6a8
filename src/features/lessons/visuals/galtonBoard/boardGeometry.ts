import { type BallPath, BIN_COUNT, ROW_COUNT } from './boardState';

export const BALL_RADIUS = 6;
export const PEG_RADIUS = 3;
export const BIN_HEIGHT = 100;

const FIRST_PEG_Y = 24;
const ROW_HEIGHT = 18;
/** The upward speed after a bounce, in rows per hop. */
const REBOUND_SPEED = 1;

export const BIN_TOP = FIRST_PEG_Y + (ROW_COUNT - 0.5) * ROW_HEIGHT;
export const BOARD_HEIGHT = BIN_TOP + BIN_HEIGHT;
/** The fall onto the first peg, one hop for each row, and the fall into the bin. */
export const SEGMENT_COUNT = ROW_COUNT + 2;

/** `x` is in bin widths from the left edge, and `y` in points from the top. */
interface BoardPoint {
  x: number;
  y: number;
}

export function getPegPosition(rowIndex: number, pegIndex: number): BoardPoint {
  'worklet';
  return { x: (BIN_COUNT - rowIndex) / 2 + pegIndex, y: FIRST_PEG_Y + rowIndex * ROW_HEIGHT };
}

/** The center of the ball when it touches its peg in the given row. */
function getContactPosition(path: BallPath, rowIndex: number): BoardPoint {
  'worklet';
  const pegIndex = path.slice(0, rowIndex).reduce((total, bounce) => total + bounce, 0);
  const { x, y } = getPegPosition(rowIndex, pegIndex);
  return { x, y: y - PEG_RADIUS - BALL_RADIUS };
}

/** The center of a ball. `progress` runs from 0 to SEGMENT_COUNT, and each segment is a parabola. */
export function getBallPosition(path: BallPath, progress: number): BoardPoint {
  'worklet';
  const segmentIndex = Math.min(Math.floor(progress), SEGMENT_COUNT - 1);
  const time = progress - segmentIndex;
  if (segmentIndex === 0) {
    const { x, y } = getContactPosition(path, 0);
    return { x, y: y * time ** 2 };
  }
  const rowIndex = segmentIndex - 1;
  const { x, y } = getContactPosition(path, rowIndex);
  if (rowIndex === ROW_COUNT) {
    return { x, y: y + ((BOARD_HEIGHT - BALL_RADIUS - y) * (time + time ** 2)) / 2 };
  }
  return {
    x: x + (path[rowIndex] - 0.5) * time,
    y: y + ROW_HEIGHT * ((1 + REBOUND_SPEED) * time ** 2 - REBOUND_SPEED * time),
  };
}
