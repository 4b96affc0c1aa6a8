import { max, sum } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChartLabel } from '../charts/ChartLabel';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';
import { useFittedFontSize } from './useFittedFontSize';

const MIN_COLUMN_LENGTH = 3;

interface DataTableProps {
  header: readonly string[];
  /** The first cell of each row is its heading. */
  rows: readonly (readonly string[])[];
  /** Both indexes refer to `rows`, so the first value of a row has columnIndex 1. */
  highlightedCells?: readonly { rowIndex: number; columnIndex: number }[];
}

/** A small table whose text shrinks to fit, so that no number breaks across lines. */
export function DataTable({ header, rows, highlightedCells = [] }: DataTableProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  // In characters, including one of padding.
  const columnLengths = header.map(
    (_, columnIndex) =>
      1 + Math.max(MIN_COLUMN_LENGTH, max([header, ...rows], row => row[columnIndex].length) ?? 0),
  );
  const fontSize = useFittedFontSize('body', sum(columnLengths), width);

  function renderCell(text: string, rowIndex: number | null, columnIndex: number): ReactElement {
    const isHeading = rowIndex === null || columnIndex === 0;
    const isHighlighted = highlightedCells.some(
      cell => cell.rowIndex === rowIndex && cell.columnIndex === columnIndex,
    );
    return (
      <View
        key={columnIndex}
        role={rowIndex === null ? 'columnheader' : 'cell'}
        style={[
          styles.cell,
          { flex: columnLengths[columnIndex] },
          columnIndex > 0 && styles.dividedCell,
          isHighlighted && styles.highlightedCell,
        ]}
      >
        <ChartLabel
          preset={isHeading || isHighlighted ? 'bodyStrong' : 'body'}
          color={isHighlighted ? 'primary' : 'text'}
          align="center"
          style={{ fontSize }}
        >
          {text}
        </ChartLabel>
      </View>
    );
  }

  return (
    <View role="table" style={styles.table} onLayout={onLayout}>
      <View accessible role="row" style={[styles.row, styles.headerRow]}>
        {header.map((text, columnIndex) => renderCell(text, null, columnIndex))}
      </View>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          role="row"
          aria-label={row.map((text, index) => `${header[index]} ${text}`.trim()).join(', ')}
          style={[styles.row, styles.dividedRow]}
        >
          {row.map((text, columnIndex) => renderCell(text, rowIndex, columnIndex))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { overflow: 'hidden', borderWidth: 1, borderRadius: RADII.sm, borderColor: colors.border },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceMuted },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
  cell: { justifyContent: 'center', paddingVertical: SPACING.sm },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.border },
  highlightedCell: { backgroundColor: colors.primarySoft },
}));
