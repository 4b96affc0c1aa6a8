import type Fraction from 'fraction.js';
import type { ReactElement } from 'react';
import { formatNumber, formatPercentage } from '../../../format/formatNumber';
import { convertToNumber } from '../../../probability/ratio';
import { BalanceBeam } from '../../../ui/diagrams/BalanceBeam';
import type { ExpectedValueResult } from '../modes/expectedValue';
import { PictureCard } from './PictureCard';
import { usePlotHeight } from './usePlotHeight';

function convertToSignedNumber(value: Fraction): number {
  return Number(value.s) * convertToNumber(value);
}

export function BalanceBeamCard({ result }: { result: ExpectedValueResult }): ReactElement {
  const { distribution, mean, meanText, standardDeviation } = result;
  const plotHeight = usePlotHeight();
  const barTexts = distribution.map(
    ({ value, probability }) => `${formatPercentage(probability)} at ${formatNumber(value)}`,
  );
  return (
    <PictureCard
      title="Where it balances"
      caption="A likelier value is a heavier bar. The beam balances at the mean."
    >
      <BalanceBeam
        description={`A beam that carries ${barTexts.join(', ')}. It balances at ${meanText}.`}
        bars={distribution.map(({ value, probability }) => ({
          value: convertToSignedNumber(value),
          weight: convertToNumber(probability),
          label: formatNumber(value),
        }))}
        mean={{ value: convertToSignedNumber(mean), label: `Mean ${meanText}` }}
        standardDeviation={{
          value: convertToNumber(standardDeviation),
          label: 'One standard deviation each side',
        }}
        plotHeight={plotHeight}
      />
    </PictureCard>
  );
}
