import { EMPTY_BOARD, MAX_FALLING_BALL_COUNT, reduceBoard } from './boardState';

const PATH_TO_BIN_2 = [1, 0, 0, 0, 1, 0, 0, 0];
const LAND_FIRST_BALL = { type: 'land', ballId: 0 };

function createDrop(ballCount) {
  return { type: 'drop', paths: Array(ballCount).fill(PATH_TO_BIN_2) };
}

function applyActions(...actions) {
  return actions.reduce(reduceBoard, EMPTY_BOARD);
}

test('counts a ball once if it lands twice', () => {
  const { binCounts } = applyActions(createDrop(2), LAND_FIRST_BALL, LAND_FIRST_BALL);

  expect(binCounts[2]).toBe(1);
});

test('ignores the landing of a ball that was dropped before the board was cleared', () => {
  const board = applyActions(createDrop(1), { type: 'clear' }, createDrop(1), LAND_FIRST_BALL);

  expect(board.binCounts[2]).toBe(0);
});

test('counts the balls beyond MAX_FALLING_BALL_COUNT at once', () => {
  const { binCounts } = applyActions(createDrop(MAX_FALLING_BALL_COUNT), createDrop(10));

  expect(binCounts[2]).toBe(10);
});
