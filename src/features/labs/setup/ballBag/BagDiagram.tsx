import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Use } from 'react-native-svg';
import {
  type BallGroup,
  formatBallGroups,
  listBallColors,
} from '../../../../experiments/labs/balls';
import { AccessibleImage } from '../../../../ui/diagrams/AccessibleImage';
import { BallShape } from '../../../../ui/illustrations/Ball';
import { useMeasuredWidth } from '../../../../ui/layout/useMeasuredWidth';
import { useWindowClass } from '../../../../ui/layout/useWindowClass';
import { AppText } from '../../../../ui/text/AppText';
import { getBallAppearance } from '../../../../ui/illustrations/objectAppearance';

const MAX_CELL_SIZE = 56;

/** Every ball. They shrink to fit a fixed height, so that the steppers below never move. */
export function BagDiagram({ balls }: { balls: readonly BallGroup[] }): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const height = useWindowClass().isTablet ? 150 : 96;
  const ballColors = listBallColors(balls);
  const cellSize = findCellSize(ballColors.length, width, height);
  const rowCount = Math.ceil(ballColors.length / Math.floor(width / cellSize));
  const columnCount = Math.ceil(ballColors.length / rowCount);

  return (
    <AccessibleImage
      description={`In the bag: ${formatBallGroups(balls) || 'nothing'}`}
      style={[styles.diagram, { height }]}
      onLayout={onLayout}
    >
      {ballColors.length === 0 ? (
        <AppText preset="label">The bag is empty</AppText>
      ) : (
        <Svg width={columnCount * cellSize} height={rowCount * cellSize}>
          {/* One definition per colour: 300 full drawings would be 1,500 native views. */}
          <Defs>
            {balls.map(({ color }) => (
              <G key={color} id={`ball-${color}`}>
                <BallShape {...getBallAppearance(color)} x={0} y={0} size={cellSize * 0.88} />
              </G>
            ))}
          </Defs>
          {ballColors.map((color, index) => (
            <Use
              key={index}
              href={`#ball-${color}`}
              x={((index % columnCount) + 0.5) * cellSize}
              y={(Math.floor(index / columnCount) + 0.5) * cellSize}
            />
          ))}
        </Svg>
      )}
    </AccessibleImage>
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
  diagram: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
