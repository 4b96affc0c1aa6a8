import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Trial } from '../../../experiments/experiment';
import { Ball } from '../../../ui/illustrations/Ball';
import { getBallAppearance, getCardAppearance } from '../../../ui/illustrations/objectAppearance';
import { PlayingCard } from '../../../ui/illustrations/PlayingCard';
import { useMeasuredWidth } from '../../../ui/layout/useMeasuredWidth';
import { Flip } from '../../../ui/motion/Flip';
import { Reveal } from '../../../ui/motion/Reveal';
import { Tumble } from '../../../ui/motion/Tumble';
import { DURATIONS_MS } from '../../../ui/motion/useAnimatedNumber';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import { BallGrid } from '../BallGrid';

const MAX_BALLS_IN_ROW = 6;

interface DrawnObjectsProps<LabType> {
  trial: Extract<Trial, { labType: LabType }>;
  height: number;
}

export function DrawnCards({ trial, height }: DrawnObjectsProps<'cards'>): ReactElement {
  return (
    <DrawRow
      draws={trial.cards}
      maxObjectWidth={height * 0.62}
      renderObject={(card, width, durationMs) => (
        <Flip
          front={<PlayingCard {...getCardAppearance(card)} width={width} />}
          back={<PlayingCard width={width} />}
          halfTurnCount={1}
          durationMs={durationMs}
        />
      )}
    />
  );
}

export function DrawnBalls({
  trial: { balls },
  height,
}: DrawnObjectsProps<'ballBag'>): ReactElement {
  const styles = useStyles();
  if (balls.length > MAX_BALLS_IN_ROW) {
    return (
      <Reveal offsetY={-16} style={styles.fullWidth}>
        <BallGrid ballColors={balls.map(ball => ball.color)} height={height} />
      </Reveal>
    );
  }
  return (
    <DrawRow
      draws={balls}
      maxObjectWidth={height * 0.7}
      renderObject={(ball, width, durationMs) => (
        <Tumble startDegrees={-180} durationMs={durationMs}>
          <Ball {...getBallAppearance(ball.color)} size={width} />
        </Tumble>
      )}
    />
  );
}

interface DrawRowProps<Draw> {
  draws: readonly Draw[];
  maxObjectWidth: number;
  /** `durationMs` grows along the row, so that the objects come to rest in the order drawn. */
  renderObject: (draw: Draw, width: number, durationMs: number) => ReactNode;
}

/** The draws of one trial, with a mark under each that the event counts. */
function DrawRow<Draw extends { isTarget: boolean }>({
  draws,
  maxObjectWidth,
  renderObject,
}: DrawRowProps<Draw>): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const objectWidth = Math.min(maxObjectWidth, width / draws.length - SPACING.sm);
  const durationStepMs = (DURATIONS_MS.long - DURATIONS_MS.short) / draws.length;

  return (
    <View style={[styles.fullWidth, styles.row]} onLayout={onLayout}>
      {draws.map((draw, index) => (
        <View key={index} style={styles.draw}>
          {renderObject(draw, objectWidth, DURATIONS_MS.short + (index + 1) * durationStepMs)}
          <View style={[styles.mark, draw.isTarget && styles.targetMark]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fullWidth: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  draw: { alignItems: 'center', gap: 6 },
  mark: { width: '50%', height: 4, borderRadius: RADII.full },
  targetMark: { backgroundColor: colors.observed },
}));
