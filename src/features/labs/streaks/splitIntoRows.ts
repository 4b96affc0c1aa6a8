export interface CellRange {
  startIndex: number;
  cellCount: number;
}

interface RowSegment {
  rowIndex: number;
  columnIndex: number;
  cellCount: number;
}

/** Clips `cellRange` to a grid of `gridCellCount` cells, and returns its part of each row. */
export function splitIntoRows(
  cellRange: CellRange,
  gridCellCount: number,
  columnCount: number,
): RowSegment[] {
  const endIndex = Math.min(cellRange.startIndex + cellRange.cellCount, gridCellCount);
  const segments: RowSegment[] = [];
  let index = Math.max(cellRange.startIndex, 0);
  while (index < endIndex) {
    const columnIndex = index % columnCount;
    const cellCount = Math.min(columnCount - columnIndex, endIndex - index);
    segments.push({ rowIndex: Math.floor(index / columnCount), columnIndex, cellCount });
    index += cellCount;
  }
  return segments;
}
