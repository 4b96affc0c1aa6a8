import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { OBJECT_COLORS, type ObjectColorName } from '../theme/colors';
import { type ShapePlacement, getShapeTransform } from './shapeGeometry';

/** For each face, its pips as cell indexes of a 3×3 grid. */
const PIP_CELLS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];
const PIP_SPACING = 23;

interface DieAppearance {
  face: number;
  color?: ObjectColorName;
}

export function DieShape({
  face,
  color = 'indigo',
  ...placement
}: DieAppearance & ShapePlacement): ReactElement {
  const pipColor = color === 'white' || color === 'amber' ? OBJECT_COLORS.ink : OBJECT_COLORS.white;
  const square = { x: -50, width: 100, height: 100, rx: 24 };
  return (
    <G transform={getShapeTransform(placement)}>
      <Rect {...square} y={-42} fill={OBJECT_COLORS[color]} />
      <Rect {...square} y={-42} fill="black" opacity={0.2} />
      <Rect {...square} y={-50} fill={OBJECT_COLORS[color]} stroke="black" strokeOpacity={0.1} />
      {PIP_CELLS[face - 1].map(cell => (
        <Circle
          key={cell}
          cx={((cell % 3) - 1) * PIP_SPACING}
          cy={(Math.floor(cell / 3) - 1) * PIP_SPACING}
          r={8.5}
          fill={pipColor}
        />
      ))}
    </G>
  );
}

export function Die({ size, ...appearance }: DieAppearance & { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 110 110">
      <DieShape {...appearance} x={55} y={51} size={100} />
    </Svg>
  );
}
