import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { getSectorPath } from '../illustrations/shapeGeometry';
import { DURATIONS_MS, useAnimatedNumber } from '../motion/useAnimatedNumber';
import { OBJECT_COLORS, useColors } from '../theme/colors';
import { SVG_BOLD_FONT } from '../theme/typography';
import { AccessibleImage } from './AccessibleImage';
import { type PocketColors, usePocketColors } from './usePocketColors';

const VIEW_BOX = '-100 -100 200 200';
const RADIUS = {
  disc: 100,
  eventMarkOuter: 98,
  eventMarkInner: 94,
  pocketOuter: 92,
  labelBaseline: 78.5,
  pocketInner: 70,
  eventDot: 66.5,
  eventPocketInner: 60,
};

interface WheelPocket {
  number: number;
  color: keyof PocketColors;
  isInEvent: boolean;
}

interface RouletteWheelProps {
  /** Clockwise from the top. */
  pockets: readonly WheelPocket[];
  size: number;
  /** The text equivalent, which must cover `children` too. */
  description: string;
  /** The number of the pocket that the ball rolls to. Change the wheel's `key` to replay. */
  latestPocket?: number;
  /** Shown in the middle of the wheel. */
  children?: ReactNode;
}

export function RouletteWheel({
  pockets,
  size,
  description,
  latestPocket,
  children,
}: RouletteWheelProps): ReactElement {
  const colors = useColors();
  const halfWidthTurns = 0.5 / pockets.length;
  const degreesPerPocket = 360 / pockets.length;
  const latestIndex = pockets.findIndex(pocket => pocket.number === latestPocket);

  return (
    <AccessibleImage
      description={description}
      style={[styles.wheel, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle r={RADIUS.disc} fill={colors.surface} />
        {pockets.map((pocket, index) => (
          <G key={pocket.number} transform={`rotate(${index * degreesPerPocket})`}>
            <PocketSector pocket={pocket} halfWidthTurns={halfWidthTurns} />
          </G>
        ))}
      </Svg>
      {latestIndex >= 0 && (
        <RollingBall
          key={latestIndex}
          size={size}
          endDegrees={latestIndex * degreesPerPocket}
          halfWidthTurns={halfWidthTurns}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: size * 0.22 }]}>
        {children}
      </View>
    </AccessibleImage>
  );
}

interface PocketSectorProps {
  pocket: WheelPocket;
  halfWidthTurns: number;
}

/** Drawn at the top of the wheel. A pocket in the event is longer and has a dot and a rim mark. */
function PocketSector({ pocket, halfWidthTurns }: PocketSectorProps): ReactElement {
  const colors = useColors();
  const pocketColors = usePocketColors();

  function getPath(outerRadius: number, innerRadius: number): string {
    return getSectorPath(-halfWidthTurns, halfWidthTurns, outerRadius, innerRadius);
  }

  return (
    <>
      <Path
        d={getPath(
          RADIUS.pocketOuter,
          pocket.isInEvent ? RADIUS.eventPocketInner : RADIUS.pocketInner,
        )}
        fill={pocketColors[pocket.color]}
        stroke={colors.surface}
        strokeWidth={0.9}
      />
      <SvgText
        y={-RADIUS.labelBaseline}
        textAnchor="middle"
        {...SVG_BOLD_FONT}
        fontSize={8.6}
        fill={OBJECT_COLORS.white}
      >
        {String(pocket.number)}
      </SvgText>
      {pocket.isInEvent && (
        <>
          <Path d={getPath(RADIUS.eventMarkOuter, RADIUS.eventMarkInner)} fill={colors.primary} />
          <Circle cy={-RADIUS.eventDot} r={2.2} fill={OBJECT_COLORS.white} />
        </>
      )}
    </>
  );
}

interface RollingBallProps {
  size: number;
  endDegrees: number;
  halfWidthTurns: number;
}

/** Rolls once around the wheel on mount, with an outline that stops on its pocket. */
function RollingBall({ size, endDegrees, halfWidthTurns }: RollingBallProps): ReactElement {
  const degrees = useAnimatedNumber(endDegrees, {
    initialValue: endDegrees - 360,
    durationMs: DURATIONS_MS.long,
  });
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={getSectorPath(-halfWidthTurns, halfWidthTurns, RADIUS.pocketOuter, RADIUS.pocketInner)}
          fill="none"
          stroke={OBJECT_COLORS.amber}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle
          cy={-RADIUS.eventDot}
          r={7}
          fill={OBJECT_COLORS.white}
          stroke={OBJECT_COLORS.amber}
          strokeWidth={2.5}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
