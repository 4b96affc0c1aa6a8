import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type BallGroup,
  formatBallGroups,
  listBallColors,
} from '../../../../experiments/labs/balls';
import { AccessibleImage } from '../../../../ui/diagrams/AccessibleImage';
import { useWindowClass } from '../../../../ui/layout/useWindowClass';
import { AppText } from '../../../../ui/text/AppText';
import { BallGrid } from '../../BallGrid';

export function BagDiagram({ balls }: { balls: readonly BallGroup[] }): ReactElement {
  const height = useWindowClass().isTablet ? 150 : 96;
  const ballColors = listBallColors(balls);
  return (
    <AccessibleImage
      description={`In the bag: ${formatBallGroups(balls) || 'nothing'}`}
      style={[styles.diagram, { minHeight: height }]}
    >
      {ballColors.length === 0 ? (
        <AppText preset="label">The bag is empty</AppText>
      ) : (
        <BallGrid ballColors={ballColors} height={height} />
      )}
    </AccessibleImage>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
