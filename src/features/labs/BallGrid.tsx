import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Use } from 'react-native-svg';
import type { BallColor } from '../../experiments/labs/balls';
import { BallShape } from '../../ui/illustrations/Ball';
import { getBallAppearance } from '../../ui/illustrations/objectAppearance';
import { useMeasuredWidth } from '../../ui/layout/useMeasuredWidth';

const MAX_CELL_SIZE = 56;

interface BallGridProps {
  /** 1 to 300 balls. */
  ballColors: readonly BallColor[];
  height: number;
}

/** Every ball, shrunk to fit a fixed height so that the controls around them never move. */
export function BallGrid({ ballColors, height }: BallGridProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const idPrefix = useId();
  const cellSize = findCellSize(ballColors.length, width, height);
  const rowCount = Math.ceil(ballColors.length / Math.floor(width / cellSize));
  const columnCount = Math.ceil(ballColors.length / rowCount);

  return (
    <View style={[styles.grid, { height }]} onLayout={onLayout}>
      <Svg width={columnCount * cellSize} height={rowCount * cellSize}>
        {/* One definition per color: 300 full drawings would be 1,500 native views. */}
        <Defs>
          {[...new Set(ballColors)].map(color => (
            <G key={color} id={`${idPrefix}${color}`}>
              <BallShape {...getBallAppearance(color)} x={0} y={0} size={cellSize * 0.88} />
            </G>
          ))}
        </Defs>
        {ballColors.map((color, index) => (
          <Use
            key={index}
            href={`#${idPrefix}${color}`}
            x={((index % columnCount) + 0.5) * cellSize}
            y={(Math.floor(index / columnCount) + 0.5) * cellSize}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The largest whole size at which `cellCount` squares fit. */
function findCellSize(cellCount: number, width: number, height: number): number {
  let cellSize = MAX_CELL_SIZE;
  while (Math.floor(width / cellSize) * Math.floor(height / cellSize) < cellCount) {
    cellSize--;
  }
  return cellSize;
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
