import type Fraction from 'fraction.js';
import { type ReactElement, useMemo } from 'react';
import type { ExperimentRun } from '../../../experiments/experimentRun';
import { LegendItem } from '../../../ui/charts/LegendItem';
import { LineChart } from '../../../ui/charts/LineChart';
import type { ReferenceLine } from '../../../ui/charts/lineChartLayout';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { describeCheckpoint, describeUsualRange } from './resultWording';
import { calculateRunningProportion } from './runningProportion';

interface RunningProportionCardProps {
  run: ExperimentRun;
  theoretical: Fraction;
}

export function RunningProportionCard({
  run,
  theoretical,
}: RunningProportionCardProps): ReactElement {
  const { checkpoints, points, usualRanges, axes } = useMemo(
    () => calculateRunningProportion(run),
    [run],
  );
  const labeledCheckpoints = checkpoints.filter((_, index) =>
    axes.xTicks.some(tick => tick.value === points[index].x),
  );
  const referenceLines: ReferenceLine[] = [
    { label: 'Theoretical', value: run.config.theoreticalP, color: 'primary', pattern: 'dashed' },
  ];
  if (run.estimate !== null) {
    referenceLines.push({
      label: 'Estimate',
      value: run.estimate,
      color: 'estimate',
      pattern: 'dotted',
    });
  }

  return (
    <Card
      title="Running proportion"
      titleAccessory={<LegendItem label="Observed" color="observed" swatch="horizontalMark" />}
    >
      <LineChart
        // A new run draws its line from the start.
        key={run.id}
        description={`Running proportion. ${labeledCheckpoints.map(describeCheckpoint).join('. ')}.`}
        {...axes}
        points={points}
        describePoint={pointIndex => describeCheckpoint(checkpoints[pointIndex])}
        color="observed"
        band={{ color: 'primarySoft', ranges: usualRanges }}
        referenceLines={referenceLines}
        xAxisTitle="Trials so far (log scale)"
      />
      <LegendItem
        label="Usual range: about 95% of runs that size"
        color="primaryMuted"
        swatch="area"
      />
      <AppText preset="caption" color="textMuted">
        {describeUsualRange(run, theoretical)} Touch and hold the chart to read any point.
      </AppText>
    </Card>
  );
}
