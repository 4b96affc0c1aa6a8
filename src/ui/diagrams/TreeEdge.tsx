import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ChartLabel, useChartLabelMetrics } from '../charts/ChartLabel';
import { Reveal } from '../motion/Reveal';
import { useColors } from '../theme/colors';
import { SPACING } from '../theme/dimensions';

const MIN_LABEL_LENGTH = 5;

interface TreeEdgeProps {
  source: { x: number; y: number };
  target: { x: number; y: number };
  label: string;
  isHighlighted: boolean;
}

/** One curve of a TreeDiagram, in the tree's coordinates, with its label on the outer side. */
export function TreeEdge({ source, target, label, isHighlighted }: TreeEdgeProps): ReactElement {
  const colors = useColors();
  const { characterWidth, lineHeight } = useChartLabelMetrics();
  const controlX = source.x + (target.x - source.x) / 3;
  const labelWidth = Math.max(label.length, MIN_LABEL_LENGTH) * characterWidth + SPACING.sm;
  const labelHeight = lineHeight + SPACING.xs;
  // A label too wide for the space left of the target moves further out, to clear that node.
  const labelDistance = labelHeight / 2 + (labelWidth > target.x ? lineHeight : 0);
  const labelBounds = {
    left: Math.max(0, target.x - labelWidth),
    top: target.y + Math.sign(target.y - source.y) * labelDistance - labelHeight / 2,
    minWidth: labelWidth,
    height: labelHeight,
  };

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <Path
          d={`M${source.x} ${source.y}Q${controlX} ${target.y} ${target.x} ${target.y}`}
          fill="none"
          stroke={isHighlighted ? colors.primary : colors.borderStrong}
          strokeWidth={isHighlighted ? 3 : 1.5}
        />
      </Svg>
      <Reveal key={label} offsetY={6} style={[styles.label, labelBounds]}>
        <ChartLabel preset="captionStrong" color={isHighlighted ? 'primary' : 'text'}>
          {label}
        </ChartLabel>
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
