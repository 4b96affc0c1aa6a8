import type { ReactElement } from 'react';
import { formatInteger } from '../../../format/formatNumber';
import { type ChartColumn, ColumnChart } from '../../../ui/charts/ColumnChart';
import type { AtLeastOneResult } from '../modes/atLeastOne';
import { formatTryCount, MAX_TRIAL_COUNT } from '../modes/calculation';
import { PictureCard } from './PictureCard';
import { usePlotHeight } from './usePlotHeight';

const Y_TICKS = [
  { value: 0, label: '0%' },
  { value: 0.5, label: '50%' },
  { value: 1, label: '100%' },
];

function describeCurve({ probability, trialCountAboveHalf }: AtLeastOneResult): {
  title: string;
  caption: string;
} {
  if (probability.equals(0)) {
    return {
      title: 'Impossible, however many tries',
      caption: 'No try can succeed, so more tries add nothing.',
    };
  }
  if (probability.equals(1)) {
    return {
      title: 'Certain from the first try',
      caption: 'Every try succeeds, so one is enough.',
    };
  }
  return {
    title: 'More tries, never certain',
    caption:
      trialCountAboveHalf === null
        ? `The chance is still below 50% after ${formatTryCount(MAX_TRIAL_COUNT)}.`
        : `The chance first passes 50% at ${formatTryCount(trialCountAboveHalf)}, and never reaches 100%.`,
  };
}

export function AtLeastOneChartCard({ result }: { result: AtLeastOneResult }): ReactElement {
  const plotHeight = usePlotHeight();
  const columns = result.curve.map(({ trialCount, probability }): ChartColumn => {
    const column = { label: formatInteger(trialCount), value: probability };
    return trialCount === result.trialCount
      ? { ...column, color: 'primary', labelColor: 'primary' }
      : { ...column, color: 'primaryMuted' };
  });
  return (
    <PictureCard {...describeCurve(result)}>
      <ColumnChart
        description={`Chance of at least one success by number of tries: ${result.answer.percentText} at ${formatTryCount(result.trialCount)}.`}
        columns={columns}
        plotHeight={plotHeight}
        yTicks={Y_TICKS}
        xAxisTitle="Number of tries"
      />
    </PictureCard>
  );
}
