import { range } from 'd3-array';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/dimensions';

interface GridProps {
  children: ReactNode;
  columnCount: number;
  gap?: number;
}

/** Equal-width cells. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({ children, columnCount, gap = SPACING.md }: GridProps): ReactElement {
  const cells = Children.toArray(children);
  return (
    <View style={{ gap }}>
      {range(0, cells.length, columnCount).map(startIndex => (
        <View key={startIndex} style={[styles.row, { gap }]}>
          {range(startIndex, startIndex + columnCount).map(cellIndex => (
            <View key={cellIndex} style={styles.cell}>
              {cells[cellIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { flex: 1 } });
