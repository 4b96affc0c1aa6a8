import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Text } from 'react-native-svg';
import { OBJECT_COLORS, type ObjectColorName, getObjectTextColor } from '../theme/colors';
import { SVG_BOLD_FONT } from '../theme/typography';
import { type ShapePlacement, getShapeTransform } from './shapeGeometry';

interface BallAppearance {
  color: ObjectColorName;
  /** Identifies the ball without relying on its color. */
  letter?: string;
}

export function BallShape({
  color,
  letter,
  ...placement
}: BallAppearance & ShapePlacement): ReactElement {
  return (
    <G transform={getShapeTransform(placement)}>
      <Circle r={50} fill={OBJECT_COLORS[color]} />
      <Path
        d="M-50 0a50 50 0 0 0 100 0a54 54 0 0 1-100 0"
        fill="black"
        opacity={0.14}
        transform="rotate(-30)"
      />
      <Ellipse cy={-32} rx={12} ry={7} fill="white" opacity={0.55} transform="rotate(-40)" />
      {letter === undefined ? null : (
        <Text
          y={16}
          textAnchor="middle"
          {...SVG_BOLD_FONT}
          fontSize={46}
          fill={getObjectTextColor(color)}
        >
          {letter}
        </Text>
      )}
    </G>
  );
}

export function Ball({ size, ...appearance }: BallAppearance & { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <BallShape {...appearance} x={50} y={50} size={100} />
    </Svg>
  );
}
