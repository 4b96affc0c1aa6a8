import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ChartLabel } from '../charts/ChartLabel';
import { Die } from '../illustrations/Die';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { Fade } from '../motion/Fade';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { AccessibleImage } from './AccessibleImage';

const FACES = range(1, 7);
const MAX_CELL_SIZE = 40;
const CELL_RADIUS = 10;

interface TwoDiceGridProps {
  description: string;
  highlightedSums: readonly number[];
  /** A shortcut for touch only, so the caller also offers a full-size control for the sum. */
  onSelectSum?: (sum: number) => void;
}

/** The 36 outcomes of two dice, each showing its sum. */
export function TwoDiceGrid({
  description,
  highlightedSums,
  onSelectSum,
}: TwoDiceGridProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const cellSize = Math.min(
    Math.floor((width - FACES.length * SPACING.xs) / (FACES.length + 1)),
    MAX_CELL_SIZE * useDisplayScale(),
  );
  const cellStyle = [styles.centered, { width: cellSize, height: cellSize }];
  const dieSize = cellSize * 0.82;

  return (
    <AccessibleImage description={description} style={styles.grid} onLayout={onLayout}>
      <View style={styles.row}>
        <View style={cellStyle} />
        {FACES.map(face => (
          <View key={face} style={cellStyle}>
            <Die face={face} color="teal" size={dieSize} />
          </View>
        ))}
      </View>
      {FACES.map(rowFace => (
        <View key={rowFace} style={styles.row}>
          <View style={cellStyle}>
            <Die face={rowFace} color="amber" size={dieSize} />
          </View>
          {FACES.map(columnFace => rowFace + columnFace).map(sum => (
            <Pressable
              key={sum}
              accessible={false}
              tabIndex={-1}
              onPress={() => onSelectSum?.(sum)}
              style={[cellStyle, styles.outcome]}
            >
              <ChartLabel preset="label">{sum}</ChartLabel>
              <Fade
                isVisible={highlightedSums.includes(sum)}
                hiddenScale={0.6}
                style={[styles.centered, styles.highlight]}
              >
                <ChartLabel preset="button" color="onPrimary">
                  {sum}
                </ChartLabel>
              </Fade>
            </Pressable>
          ))}
        </View>
      ))}
    </AccessibleImage>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  outcome: { borderRadius: CELL_RADIUS, backgroundColor: colors.surfaceMuted },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: CELL_RADIUS,
    backgroundColor: colors.primary,
  },
}));
