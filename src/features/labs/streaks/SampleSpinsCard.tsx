import { type ReactElement, useState } from 'react';
import { createRouletteExperiment, type RouletteParams } from '../../../experiments/labs/roulette';
import { createStreakTracker } from '../../../experiments/streakTracker';
import { useServices } from '../../../services/ServicesProvider';
import { Badge } from '../../../ui/feedback/Badge';
import { Card } from '../../../ui/layout/Card';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { describeEvent } from '../roulette/describeEvent';
import { SpinStrip } from './SpinStrip';

const SPIN_COUNT = 60;

/** A short sequence, generated once, in which the event's runs are marked as it is edited. */
export function SampleSpinsCard({ params }: { params: RouletteParams }): ReactElement {
  const { generateRandomNumber } = useServices();
  const columnCount = useWindowClass().isTablet ? 10 : 15;
  const { outcomes, sampleOutcomeIndex } = createRouletteExperiment(params);
  const [spins] = useState(() =>
    Array.from({ length: SPIN_COUNT }, () => sampleOutcomeIndex(generateRandomNumber)),
  );

  const { label, pockets } = describeEvent(params);
  const tracker = createStreakTracker(outcomes.map(outcome => outcome.isSuccess));
  tracker.recordSpins(spins);
  const { longestRun, longestRunStartIndex } = tracker.getTally();

  return (
    <Card
      title={`${SPIN_COUNT} example spins`}
      titleAccessory={<Badge tone="observed" label={`Longest: ${longestRun}`} />}
    >
      <SpinStrip
        description={`${SPIN_COUNT} example spins. ${label}: the longest run is ${longestRun}.`}
        spins={spins}
        eventPockets={pockets}
        longestRunRange={{ startIndex: longestRunStartIndex, cellCount: longestRun }}
        columnCount={columnCount}
        rowCount={SPIN_COUNT / columnCount}
      />
    </Card>
  );
}
