import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Trial } from '../../../experiments/experiment';
import type { LabSetup } from '../../../experiments/labSetup';
import { Coin } from '../../../ui/illustrations/Coin';
import { Die } from '../../../ui/illustrations/Die';
import { Illustration } from '../../../ui/illustrations/Illustration';
import { LAB_APPEARANCES } from '../../../ui/illustrations/labAppearances';
import { Spinner } from '../../../ui/illustrations/Spinner';
import { Flip } from '../../../ui/motion/Flip';
import { Tumble } from '../../../ui/motion/Tumble';
import { DURATIONS_MS } from '../../../ui/motion/useAnimatedNumber';
import { AppText } from '../../../ui/text/AppText';
import { SPACING } from '../../../ui/theme/dimensions';
import { getSectorLetter } from '../../../ui/illustrations/objectAppearance';
import { EventWheel } from '../roulette/EventWheel';
import { DrawnBalls, DrawnCards } from './DrawnObjects';

const NEEDLE_TURNS_PER_STEP = 2;

interface TrialObjectsProps {
  setup: LabSetup;
  /** undefined before the first trial. */
  trial: Trial | undefined;
  /** Replays the animation when it changes, even if the outcome repeats. */
  stepCount: number;
  height: number;
}

export function TrialObjects({ setup, trial, stepCount, height }: TrialObjectsProps): ReactElement {
  if (setup.labType === 'weighted') {
    const sectors = setup.params.outcomes.map(({ weight }, index) => ({
      weight: Number(weight),
      label: getSectorLetter(index),
    }));
    const position = trial?.labType === 'weighted' ? trial.position : 0;
    return (
      <Spinner
        sectors={sectors}
        size={height}
        needleTurns={stepCount * NEEDLE_TURNS_PER_STEP + position}
      />
    );
  }
  if (setup.labType === 'roulette') {
    const pocket = trial?.labType === 'roulette' ? trial.pocket : undefined;
    return (
      <EventWheel
        key={stepCount}
        params={setup.params}
        size={height}
        description="The wheel"
        latestPocket={pocket}
      >
        <AppText preset="hero" allowFontScaling={false}>
          {pocket}
        </AppText>
      </EventWheel>
    );
  }

  switch (trial?.labType) {
    case 'binary':
      return <FlippedCoin key={stepCount} isSuccess={trial.isSuccess} size={height * 0.9} />;
    case 'die':
      return (
        <Tumble key={stepCount} startDegrees={-540} endDegrees={-6} durationMs={DURATIONS_MS.long}>
          <Die face={trial.face} size={height * 0.85} />
        </Tumble>
      );
    case 'twoDice':
      return <RolledDice key={stepCount} faces={trial.faces} size={height * 0.8} />;
    case 'cards':
      return <DrawnCards key={stepCount} trial={trial} height={height} />;
    case 'ballBag':
      return <DrawnBalls key={stepCount} trial={trial} height={height} />;
    default:
      return <Illustration name={LAB_APPEARANCES[setup.labType].illustration} size={height} />;
  }
}

function FlippedCoin({ isSuccess, size }: { isSuccess: boolean; size: number }): ReactElement {
  const successSide = <Coin letter="S" color="indigo" size={size} />;
  const failureSide = <Coin letter="F" color="teal" size={size} />;
  return (
    <Flip
      front={isSuccess ? successSide : failureSide}
      back={isSuccess ? failureSide : successSide}
      halfTurnCount={5}
      durationMs={DURATIONS_MS.long}
    />
  );
}

function RolledDice({
  faces,
  size,
}: {
  faces: readonly [number, number];
  size: number;
}): ReactElement {
  return (
    <View style={styles.dice}>
      <Tumble startDegrees={-450} endDegrees={-8} durationMs={DURATIONS_MS.long}>
        <Die face={faces[0]} color="teal" size={size} />
      </Tumble>
      <Tumble startDegrees={540} endDegrees={7} durationMs={DURATIONS_MS.long}>
        <Die face={faces[1]} color="amber" size={size} />
      </Tumble>
    </View>
  );
}

const styles = StyleSheet.create({ dice: { flexDirection: 'row', gap: SPACING.lg } });
