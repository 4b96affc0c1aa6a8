import { cumsum, sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { DURATIONS_MS, useAnimatedNumber } from '../motion/useAnimatedNumber';
import { OBJECT_COLORS, type ObjectColorName, getObjectTextColor } from '../theme/colors';
import { SVG_BOLD_FONT } from '../theme/typography';
import { getSectorPath } from './shapeGeometry';

/** Sector colors, by sector index. */
export const SECTOR_COLORS: readonly ObjectColorName[] = [
  'indigo',
  'amber',
  'teal',
  'red',
  'blue',
  'pink',
  'green',
  'orange',
  'purple',
  'slate',
];

const MIN_LABELED_SHARE = 0.05;
const LABEL_RADIUS = 38;
const VIEW_BOX = '-51 -51 102 102';

interface SpinnerProps {
  /** A label is one or two characters. */
  sectors: readonly { weight: number; label?: string }[];
  size: number;
  /** The needle's angle in turns, clockwise from the top. It animates when this changes. */
  needleTurns?: number;
}

export function Spinner({ sectors, size, needleTurns = 0.13 }: SpinnerProps): ReactElement {
  const totalWeight = sum(sectors, sector => sector.weight);
  const endTurns = cumsum(sectors, sector => sector.weight / totalWeight);
  const needleAngle = useAnimatedNumber(needleTurns * 360, { durationMs: DURATIONS_MS.long });
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${needleAngle.get()}deg` }],
  }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {sectors.map(({ label }, index) => {
          const color = SECTOR_COLORS[index % SECTOR_COLORS.length];
          const startTurn = index === 0 ? 0 : endTurns[index - 1];
          const endTurn = endTurns[index];
          const middleAngle = (startTurn + endTurn) * Math.PI;
          return (
            <G key={index}>
              <Path
                d={getSectorPath(startTurn, endTurn, 50)}
                fill={OBJECT_COLORS[color]}
                stroke="white"
                strokeWidth={0.8}
                strokeLinejoin="round"
              />
              {endTurn - startTurn >= MIN_LABELED_SHARE && (
                <Text
                  x={LABEL_RADIUS * Math.sin(middleAngle)}
                  y={3.5 - LABEL_RADIUS * Math.cos(middleAngle)}
                  textAnchor="middle"
                  {...SVG_BOLD_FONT}
                  fontSize={10}
                  fill={getObjectTextColor(color)}
                >
                  {label}
                </Text>
              )}
            </G>
          );
        })}
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, needleStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Path
            d="M-5 0L0-31L5 0Z"
            fill="white"
            stroke={OBJECT_COLORS.ink}
            strokeOpacity={0.35}
            strokeLinejoin="round"
          />
          <Circle r={7} fill="white" />
          <Circle r={2.5} fill={OBJECT_COLORS.ink} />
        </Svg>
      </Animated.View>
    </View>
  );
}
