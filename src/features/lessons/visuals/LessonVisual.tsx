import type { ComponentType, ReactElement } from 'react';
import type { VisualId } from '../../../content/stepSchema';
import { AtLeastOneCurveVisual } from './AtLeastOneCurveVisual';
import { BalanceBeamVisual } from './BalanceBeamVisual';
import { CardVennVisual } from './CardVennVisual';
import { ConditionDotsVisual } from './ConditionDotsVisual';
import { DiceSumsVisual } from './DiceSumsVisual';
import { DieEventVisual } from './DieEventVisual';
import { DrawTreeVisual } from './DrawTreeVisual';
import { GaltonBoardVisual } from './galtonBoard/GaltonBoardVisual';
import { RunningProportionsVisual } from './RunningProportionsVisual';
import { SequenceComparisonVisual } from './sequenceComparison/SequenceComparisonVisual';
import { TrialGridVisual } from './TrialGridVisual';
import { UnitSquareVisual } from './UnitSquareVisual';

const VISUALS: Record<VisualId, ComponentType> = {
  trialGrid: TrialGridVisual,
  dieEvent: DieEventVisual,
  diceSums: DiceSumsVisual,
  cardVenn: CardVennVisual,
  unitSquare: UnitSquareVisual,
  atLeastOneCurve: AtLeastOneCurveVisual,
  drawTree: DrawTreeVisual,
  conditionDots: ConditionDotsVisual,
  galtonBoard: GaltonBoardVisual,
  balanceBeam: BalanceBeamVisual,
  runningProportions: RunningProportionsVisual,
  sequenceComparison: SequenceComparisonVisual,
};

export function LessonVisual({ visualId }: { visualId: VisualId }): ReactElement {
  const Visual = VISUALS[visualId];
  return <Visual />;
}
