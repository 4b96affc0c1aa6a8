import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatCount } from '../../../../experiments/wording';
import { AccessibleImage } from '../../../../ui/diagrams/AccessibleImage';
import { COIN_APPEARANCES } from '../../../../ui/illustrations/objectAppearance';
import { useMeasuredWidth } from '../../../../ui/layout/useMeasuredWidth';
import { AppText } from '../../../../ui/text/AppText';
import { OBJECT_COLORS, useColors } from '../../../../ui/theme/colors';
import { type CoinSide, analyzeSequence } from './flipSequence';

const STRIP_HEIGHT = 26;
const CELL_HEIGHT = 12;
const PADDING = 3.5;
const SWITCH_NOUN = { singular: 'switch', plural: 'switches' };

interface SequenceStripProps {
  name: string;
  flips: readonly CoinSide[];
}

/** Heads sit high and tails low, and the longest run is outlined. */
export function SequenceStrip({ name, flips }: SequenceStripProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const cellWidth = (width - 2 * PADDING) / flips.length;
  const { longestRun, switchCount } = analyzeSequence(flips);
  const { startIndex, length } = longestRun;
  const statistics = `Longest streak ${length}, ${formatCount(switchCount, SWITCH_NOUN)}`;

  return (
    <AccessibleImage description={`${name}: ${statistics}`} onLayout={onLayout}>
      <View style={styles.labels}>
        <AppText preset="captionStrong">{name}</AppText>
        <AppText preset="caption" color="textMuted" style={styles.statistics}>
          {statistics}
        </AppText>
      </View>
      <Svg width={width} height={STRIP_HEIGHT}>
        {flips.map((side, index) => (
          <Rect
            key={index}
            x={PADDING + (index + 0.08) * cellWidth}
            y={side === 'heads' ? PADDING : STRIP_HEIGHT - PADDING - CELL_HEIGHT}
            width={cellWidth * 0.84}
            height={CELL_HEIGHT}
            rx={3}
            fill={OBJECT_COLORS[COIN_APPEARANCES[side].color]}
            opacity={index >= startIndex && index < startIndex + length ? 1 : 0.65}
          />
        ))}
        <Rect
          x={PADDING / 2 + startIndex * cellWidth}
          y={1}
          width={length * cellWidth + PADDING}
          height={STRIP_HEIGHT - 2}
          rx={5}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
        />
      </Svg>
    </AccessibleImage>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: 2,
  },
  statistics: { flexShrink: 1 },
});
