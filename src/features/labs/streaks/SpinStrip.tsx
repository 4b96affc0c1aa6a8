import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { getPocketColor } from '../../../experiments/labs/rouletteWheel';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { usePocketColors } from '../../../ui/diagrams/usePocketColors';
import { useMeasuredWidth } from '../../../ui/layout/useMeasuredWidth';
import { AppText } from '../../../ui/text/AppText';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/dimensions';
import { type CellRange, splitIntoRows } from './splitIntoRows';

/** Shares of the cell size. */
const SUCCESS_MARK = { size: 0.8, radius: 0.24 };
const FAILURE_MARK = { size: 0.5, radius: 0.25 };
const OUTLINE_WIDTH = 2;

interface SpinStripProps {
  /** The text equivalent, with the strip's numbers. */
  description: string;
  spins: readonly number[];
  eventPockets: readonly number[];
  /** Relative to the first of `spins`. It may extend past either end. */
  longestRunRange: CellRange;
  columnCount: number;
  rowCount: number;
}

/** Spins in reading order, in their pocket's color: a square is a success, and a dot is not. */
export function SpinStrip({
  description,
  spins,
  eventPockets,
  longestRunRange,
  columnCount,
  rowCount,
}: SpinStripProps): ReactElement {
  const styles = useStyles();
  const pocketColors = usePocketColors();
  const { width, onLayout } = useMeasuredWidth();
  const cellSize = width / columnCount;

  return (
    <AccessibleImage description={description} style={styles.strip} onLayout={onLayout}>
      <View style={{ height: rowCount * cellSize }}>
        {splitIntoRows(longestRunRange, spins.length, columnCount).map(segment => (
          <View
            key={segment.rowIndex}
            style={[
              styles.positioned,
              styles.outline,
              {
                left: segment.columnIndex * cellSize - OUTLINE_WIDTH,
                top: segment.rowIndex * cellSize - OUTLINE_WIDTH,
                width: segment.cellCount * cellSize + 2 * OUTLINE_WIDTH,
                height: cellSize + 2 * OUTLINE_WIDTH,
                borderRadius: cellSize / 3 + OUTLINE_WIDTH,
              },
            ]}
          />
        ))}
        {spins.map((pocket, index) => {
          const mark = eventPockets.includes(pocket) ? SUCCESS_MARK : FAILURE_MARK;
          const inset = (1 - mark.size) / 2;
          const markStyle = {
            left: ((index % columnCount) + inset) * cellSize,
            top: (Math.floor(index / columnCount) + inset) * cellSize,
            width: mark.size * cellSize,
            height: mark.size * cellSize,
            borderRadius: mark.radius * cellSize,
            backgroundColor: pocketColors[getPocketColor(pocket)],
          };
          return <View key={index} style={[styles.positioned, markStyle]} />;
        })}
      </View>
      <View style={styles.legend}>
        <LegendItem label="In the event" markStyle={styles.successSwatch} />
        <LegendItem label="Miss" markStyle={styles.failureSwatch} />
        <LegendItem label="Longest run" markStyle={[styles.outline, styles.outlineSwatch]} />
      </View>
    </AccessibleImage>
  );
}

function LegendItem({
  label,
  markStyle,
}: {
  label: string;
  markStyle: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legendItem}>
      <View style={markStyle} />
      <AppText preset="axis" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { gap: SPACING.sm },
  positioned: { position: 'absolute' },
  outline: {
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.observed,
    backgroundColor: colors.observedMuted,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  successSwatch: { width: 12, height: 12, borderRadius: 3.5, backgroundColor: colors.borderStrong },
  failureSwatch: { width: 7, height: 7, borderRadius: 3.5, backgroundColor: colors.borderStrong },
  outlineSwatch: { width: 20, height: 13, borderRadius: 5 },
}));
