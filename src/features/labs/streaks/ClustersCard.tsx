import type { ReactElement } from 'react';
import { getEventPockets } from '../../../experiments/labs/roulette';
import { POCKET_COUNT } from '../../../experiments/labs/rouletteWheel';
import type { StreakAnalysis } from '../../../experiments/streakAnalysis';
import type { StreakRun } from '../../../experiments/streakRun';
import { formatMeanRunLength } from '../../../experiments/streakWording';
import { formatInteger } from '../../../format/formatNumber';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';

interface ClustersCardProps {
  run: StreakRun;
  analysis: StreakAnalysis;
}

export function ClustersCard({ run, analysis }: ClustersCardProps): ReactElement {
  const { approximation, distribution } = analysis;
  const pocketCount = getEventPockets(run.config.params).length;
  const formulaLines = [
    'log base 1/p of n·(1 − p)',
    `n = ${formatInteger(run.sampleSize)}, p = ${pocketCount}/${POCKET_COUNT}`,
    approximation === null ? 'gives less than 1' : `gives ${formatMeanRunLength(approximation)}`,
  ];

  return (
    <Card title="Why clusters happen">
      <AppText>
        A long run is unlikely to start at any one spin. But a sequence has many places for a run to
        start, so clusters are normal. More spins bring longer runs, as this approximation shows:
      </AppText>
      <FormulaBlock lines={formulaLines} />
      <AppText preset="caption" color="textMuted">
        {approximation === null &&
          'The approximation needs more spins, so it does not apply here. '}
        {`The expected longest run, ${formatMeanRunLength(distribution.mean)}, is the exact mean over all possible sequences of this length.`}
      </AppText>
    </Card>
  );
}
