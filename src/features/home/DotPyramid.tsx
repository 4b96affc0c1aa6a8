import { range } from 'd3-array';
import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { OBJECT_COLORS } from '../../ui/theme/colors';

/** The number of ways to roll each sum of two dice. */
const COLUMN_HEIGHTS = [1, 2, 3, 4, 5, 6, 5, 4, 3, 2, 1];
const COLUMN_COUNT = COLUMN_HEIGHTS.length;
const ROW_COUNT = 6;

interface DotPyramidProps {
  width: number;
  /** Highlights every column instead of the tallest one. */
  isComplete: boolean;
}

export function DotPyramid({ width, isComplete }: DotPyramidProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * ROW_COUNT) / COLUMN_COUNT}
      viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}
    >
      {COLUMN_HEIGHTS.flatMap((height, column) => {
        const isHighlighted = isComplete || height === ROW_COUNT;
        return range(height).map(row => (
          <Circle
            key={`${column}-${row}`}
            cx={column + 0.5}
            cy={ROW_COUNT - row - 0.5}
            r={0.42}
            fill={isHighlighted ? OBJECT_COLORS.amber : OBJECT_COLORS.white}
            opacity={isHighlighted ? 1 : 0.3 + 0.08 * height}
          />
        ));
      })}
    </Svg>
  );
}
