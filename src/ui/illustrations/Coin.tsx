import type { ReactElement } from 'react';
import Svg, { Circle, G, Text } from 'react-native-svg';
import { OBJECT_COLORS, type ObjectColorName, getObjectTextColor } from '../theme/colors';
import { FONTS } from '../theme/typography';
import { type ShapePlacement, getShapeTransform } from './shapeGeometry';

interface CoinAppearance {
  letter: string;
  color: ObjectColorName;
}

export function CoinShape({
  letter,
  color,
  ...placement
}: CoinAppearance & ShapePlacement): ReactElement {
  return (
    <G transform={getShapeTransform(placement)}>
      <Circle cy={7} r={50} fill={OBJECT_COLORS[color]} />
      <Circle cy={7} r={50} fill="black" opacity={0.25} />
      <Circle r={50} fill={OBJECT_COLORS[color]} />
      <Circle r={38} fill="none" stroke="white" strokeWidth={5} opacity={0.4} />
      <Text
        y={16}
        textAnchor="middle"
        fontFamily={FONTS.display}
        fontSize={47}
        fill={getObjectTextColor(color)}
      >
        {letter}
      </Text>
    </G>
  );
}

export function Coin({ size, ...appearance }: CoinAppearance & { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
      <CoinShape {...appearance} x={54} y={50} size={100} />
    </Svg>
  );
}
