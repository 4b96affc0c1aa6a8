import { max, ticks } from 'd3-array';
import type { ReactElement } from 'react';
import type { StreakAnalysis } from '../../../experiments/streakAnalysis';
import { describeRunRarity, formatLongestRunProbability } from '../../../experiments/streakWording';
import { formatInteger } from '../../../format/formatNumber';
import { type ChartColumn, ColumnChart } from '../../../ui/charts/ColumnChart';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { binRunLengths, type RunLengthBin } from './binRunLengths';

export function RunDistributionCard({ analysis }: { analysis: StreakAnalysis }): ReactElement {
  const { longestRun } = analysis;
  const { probabilities, lowerBound, upperBound, coverage } = analysis.distribution;
  const bins = binRunLengths(probabilities, longestRun);
  const binWidth = bins[0].maxLength - bins[0].minLength + 1;
  const columns = bins.map(createColumn);
  const percentageTicks = ticks(0, max(columns, column => column.value) ?? 0, 3);
  const binDescriptions = bins.map(
    bin =>
      `${formatLengthRange(bin.minLength, bin.maxLength)}: ${formatLongestRunProbability(bin.probability)}`,
  );

  return (
    <Card
      title={
        longestRun === 0
          ? 'Is it unusual to have no run?'
          : `Is a run of ${formatInteger(longestRun)} unusual?`
      }
    >
      <AppText>{describeRunRarity(analysis)}</AppText>
      <ColumnChart
        description={`Chance of each longest run. ${binDescriptions.join('. ')}.`}
        columns={columns}
        plotHeight={88}
        yTicks={percentageTicks.map(value => ({ value, label: `${value}%` }))}
        xAxisTitle={binWidth === 1 ? 'Longest run' : `Longest run, in groups of ${binWidth}`}
      />
      <AppText preset="caption" color="textMuted">
        {`The longest run is ${formatLengthRange(lowerBound, upperBound)} in ${formatLongestRunProbability(coverage)} of sequences. The highlighted bar holds yours.`}
      </AppText>
    </Card>
  );
}

function createColumn({ minLength, probability, hasObservedRun }: RunLengthBin): ChartColumn {
  return {
    label: formatInteger(minLength),
    value: probability * 100,
    color: hasObservedRun ? 'observed' : 'primaryMuted',
    labelColor: hasObservedRun ? 'observed' : undefined,
  };
}

function formatLengthRange(minLength: number, maxLength: number): string {
  return minLength === maxLength
    ? formatInteger(minLength)
    : `${formatInteger(minLength)} to ${formatInteger(maxLength)}`;
}
