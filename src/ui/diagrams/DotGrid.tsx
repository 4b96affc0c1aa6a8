import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { useColors } from '../theme/colors';
import { useDisplayScale } from '../theme/displayScale';
import { AccessibleImage } from './AccessibleImage';

const MAX_CELL_SIZE = 32;
const MAX_HEIGHT = 190;

interface DotGridProps {
  description: string;
  /** Up to 200. Rows hold 10 dots, or 20 when there are more than 100. */
  total: number;
  highlightedCount: number;
}

/** A share of a whole: highlighted dots are filled and the others are hollow. */
export function DotGrid({ description, total, highlightedCount }: DotGridProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const columnCount = total > 100 ? 20 : 10;
  const rowCount = Math.ceil(total / columnCount);
  const cellSize = Math.min(
    width / columnCount,
    Math.min(MAX_CELL_SIZE, MAX_HEIGHT / rowCount) * useDisplayScale(),
  );

  return (
    <AccessibleImage description={description} style={styles.grid} onLayout={onLayout}>
      <Svg width={Math.min(total, columnCount) * cellSize} height={rowCount * cellSize}>
        {range(total).map(index => (
          <Circle
            key={index}
            cx={((index % columnCount) + 0.5) * cellSize}
            cy={(Math.floor(index / columnCount) + 0.5) * cellSize}
            r={cellSize * 0.36}
            fill={index < highlightedCount ? colors.primary : colors.surfaceMuted}
            stroke={index < highlightedCount ? colors.primary : colors.borderStrong}
          />
        ))}
      </Svg>
    </AccessibleImage>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'center' } });
