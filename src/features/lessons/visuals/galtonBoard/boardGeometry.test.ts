import { range } from 'd3-array';
import fc from 'fast-check';
import { BALL_RADIUS, BOARD_HEIGHT, SEGMENT_COUNT, getBallPosition } from './boardGeometry';
import { ROW_COUNT, getBinIndex } from './boardState';

const paths = fc.array(fc.constantFrom(0, 1), { minLength: ROW_COUNT, maxLength: ROW_COUNT });

test('moves half a bin in the direction of each bounce', () => {
  const path = [1, 1, 0, 1, 0, 0, 0, 0];

  const positions = range(1, SEGMENT_COUNT).map(progress => getBallPosition(path, progress).x);

  expect(positions).toEqual([4.5, 5, 5.5, 5, 5.5, 5, 4.5, 4, 3.5]);
});

test('ends at the bottom of the bin that counts the ball', () => {
  fc.assert(
    fc.property(paths, path => {
      const expected = { x: getBinIndex(path) + 0.5, y: BOARD_HEIGHT - BALL_RADIUS };
      expect(getBallPosition(path, SEGMENT_COUNT)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('is continuous between segments', () => {
  fc.assert(
    fc.property(paths, fc.integer({ min: 1, max: SEGMENT_COUNT }), (path, progress) => {
      const before = getBallPosition(path, progress - 1e-6);
      const after = getBallPosition(path, progress);
      expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(0.001);
    }),
    { seed: 1 },
  );
});
