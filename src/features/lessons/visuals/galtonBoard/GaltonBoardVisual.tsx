import { range, sum } from 'd3-array';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { BALL_NOUN } from '../../../../experiments/labs/balls';
import { inflectNoun } from '../../../../experiments/wording';
import { formatInteger } from '../../../../format/formatNumber';
import { useServices } from '../../../../services/ServicesProvider';
import { ChartLabel } from '../../../../ui/charts/ChartLabel';
import { Button } from '../../../../ui/controls/Button';
import { ButtonRow } from '../../../../ui/controls/ButtonRow';
import { IconButton } from '../../../../ui/controls/IconButton';
import { FormulaBlock } from '../../../../ui/text/FormulaBlock';
import { SPACING } from '../../../../ui/theme/dimensions';
import { VisualFrame } from '../VisualFrame';
import {
  type BallPath,
  EMPTY_BOARD,
  ROW_COUNT,
  generatePath,
  getBinIndex,
  reduceBoard,
} from './boardState';
import { GaltonBoard } from './GaltonBoard';

const DROP_COUNTS = [1, 10, 100];

function formatBallCount(ballCount: number): string {
  return `${formatInteger(ballCount)} ${inflectNoun(BALL_NOUN, ballCount)}`;
}

function formatPath(path: BallPath): string {
  return `${path.map(bounce => (bounce === 0 ? 'L' : 'R')).join(' ')} → bin ${getBinIndex(path)}`;
}

function describeBins(binCounts: readonly number[]): string {
  if (sum(binCounts) === 0) {
    return 'The outline is the shape that theory expects.';
  }
  const middleText = formatInteger(binCounts[ROW_COUNT / 2]);
  const endsText = formatInteger(binCounts[0] + binCounts[ROW_COUNT]);
  return `${formatBallCount(sum(binCounts))}: ${middleText} in the middle bin, ${endsText} at the ends.`;
}

export function GaltonBoardVisual(): ReactElement {
  const { generateRandomNumber } = useServices();
  const [board, dispatch] = useReducer(reduceBoard, EMPTY_BOARD);
  const { binCounts, fallingBalls, lastLandedPath } = board;
  const landBall = useCallback((ballId: number) => dispatch({ type: 'land', ballId }), []);
  const isFalling = fallingBalls.length > 0;
  const formula = lastLandedPath
    ? formatPath(lastLandedPath)
    : `2^${ROW_COUNT} = ${2 ** ROW_COUNT} possible paths`;

  function dropBalls(ballCount: number): void {
    dispatch({
      type: 'drop',
      paths: range(ballCount).map(() => generatePath(generateRandomNumber)),
    });
  }

  return (
    <VisualFrame
      readout={<FormulaBlock lines={[formula]} />}
      summary={describeBins(binCounts)}
      isBusy={isFalling}
    >
      <View style={styles.board}>
        <GaltonBoard binCounts={binCounts} fallingBalls={fallingBalls} onLand={landBall} />
      </View>
      <View style={styles.header}>
        <ChartLabel preset="heading" color="text">
          {formatBallCount(sum(binCounts))}
        </ChartLabel>
        <IconButton
          icon={Trash}
          aria-label="Empty the board"
          isDisabled={lastLandedPath === null && !isFalling}
          onPress={() => dispatch({ type: 'clear' })}
        />
      </View>
      <ButtonRow>
        {DROP_COUNTS.map(ballCount => (
          <Button
            key={ballCount}
            label={ballCount === 1 ? 'Drop 1' : `+${ballCount}`}
            aria-label={`Drop ${formatBallCount(ballCount)}`}
            variant="secondary"
            flexGrow={1}
            onPress={() => dropBalls(ballCount)}
          />
        ))}
      </ButtonRow>
    </VisualFrame>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'center', width: '100%', maxWidth: 400 },
  // Fills the empty corners beside the first rows of pegs.
  header: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.lg,
    right: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
