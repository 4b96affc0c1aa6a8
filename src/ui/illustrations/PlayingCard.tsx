import type { ReactElement } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { OBJECT_COLORS, type ObjectColorName } from '../theme/colors';
import { FONTS } from '../theme/typography';
import { type ShapePlacement, getShapeTransform } from './shapeGeometry';

/** Each path is about 20 units wide and centered on the origin. */
const SUIT_PATHS = {
  hearts: 'M0 10C-14 0-12-10-5.5-10C-2.5-10-.8-8 0-6C.8-8 2.5-10 5.5-10C12-10 14 0 0 10Z',
  diamonds: 'M0-11Q4-5 9 0Q4 5 0 11Q-4 5-9 0Q-4-5 0-11Z',
  spades:
    'M0-11C13-2 11 6 5.5 6C3.5 6 2 5 1.2 4Q1.5 8 4 11H-4Q-1.5 8-1.2 4C-2 5-3.5 6-5.5 6C-11 6-13-2 0-11Z',
  clubs:
    'M-3.6-2.5A5 5 0 1 1 3.6-2.5A5 5 0 1 1 1.2 4.5Q1.5 8 4 11H-4Q-1.5 8-1.2 4.5A5 5 0 1 1-3.6-2.5Z',
};

export type SuitName = keyof typeof SUIT_PATHS;

interface CardAppearance {
  /** Without a suit, the card is face down in `backColor`. */
  suit?: SuitName;
  rank?: string;
  backColor?: ObjectColorName;
}

export function PlayingCardShape({
  suit,
  rank,
  backColor = 'indigo',
  ...placement
}: CardAppearance & ShapePlacement): ReactElement {
  const outline = { x: -50, width: 100, height: 138, rx: 16 };
  const suitColor =
    suit === 'hearts' || suit === 'diamonds' ? OBJECT_COLORS.red : OBJECT_COLORS.ink;
  return (
    <G transform={getShapeTransform(placement)}>
      <Rect {...outline} y={-63} fill="black" opacity={0.15} />
      <Rect
        {...outline}
        y={-69}
        fill={OBJECT_COLORS[suit ? 'white' : backColor]}
        stroke="black"
        strokeOpacity={0.14}
        strokeWidth={2}
      />
      {suit ? (
        <Path
          d={SUIT_PATHS[suit]}
          fill={suitColor}
          transform={rank === undefined ? 'scale(2.6)' : 'translate(10 26) scale(2.4)'}
        />
      ) : (
        <Rect
          x={-38}
          y={-57}
          width={76}
          height={114}
          rx={8}
          fill="none"
          stroke="white"
          strokeWidth={3}
          opacity={0.35}
        />
      )}
      {rank === undefined ? null : (
        <Text x={-38} y={-22} fontFamily={FONTS.display} fontSize={46} fill={suitColor}>
          {rank}
        </Text>
      )}
    </G>
  );
}

export function PlayingCard({
  width,
  ...appearance
}: CardAppearance & { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 147) / 104} viewBox="0 0 104 147">
      <PlayingCardShape {...appearance} x={52} y={71} size={100} />
    </Svg>
  );
}
