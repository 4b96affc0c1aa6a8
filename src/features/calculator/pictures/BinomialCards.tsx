import type { ReactElement } from 'react';
import { ColumnChart } from '../../../ui/charts/ColumnChart';
import { Card } from '../../../ui/layout/Card';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { indentWorking } from '../indentWorking';
import type { BinomialResult } from '../modes/binomial';
import { Statistic, StatisticRow } from '../Statistic';
import { createBinomialChart } from './binomialChart';
import { PictureCard } from './PictureCard';
import { usePlotHeight } from './usePlotHeight';

export function BinomialCards({ result }: { result: BinomialResult }): ReactElement {
  const { answer, meanText, standardDeviationText } = result;
  const { columns, yTicks, caption } = createBinomialChart(result);
  const plotHeight = usePlotHeight();
  return (
    <>
      <PictureCard title="The whole distribution" caption={caption}>
        <ColumnChart
          description={`Chance of each number of successes, with a mean of ${meanText}. ${answer.title}: ${answer.percentText}.`}
          columns={columns}
          plotHeight={plotHeight}
          yTicks={yTicks}
          xAxisTitle="Number of successes"
        />
      </PictureCard>
      <Card title="Centre and spread">
        <StatisticRow>
          <Statistic label="Mean" text={meanText} />
          <Statistic label="Standard deviation" text={standardDeviationText} />
        </StatisticRow>
        <FormulaBlock lines={indentWorking(result.momentWorkingLines)} />
      </Card>
    </>
  );
}
