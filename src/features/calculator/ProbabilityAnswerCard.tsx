import type { ReactElement } from 'react';
import { StackedFraction } from '../../ui/text/StackedFraction';
import { AnswerCard } from './AnswerCard';
import type { ProbabilityAnswer } from './modes/calculation';
import { Statistic, StatisticRow, useAnswerPreset } from './Statistic';

function ExactValue({ fractionText }: { fractionText: string }): ReactElement {
  const [numerator, denominator = ''] = fractionText.split('/');
  const preset = useAnswerPreset(denominator);
  return denominator === '' ? (
    <Statistic label="In words" text={numerator === '0' ? 'Impossible' : 'Certain'} />
  ) : (
    <StackedFraction numerator={numerator} denominator={denominator} preset={preset} />
  );
}

export function ProbabilityAnswerCard({ answer }: { answer: ProbabilityAnswer }): ReactElement {
  const { title, fractionText, decimalText, percentText, workingLines } = answer;
  const summary = fractionText === null ? percentText : `${fractionText}, ${percentText}`;
  return (
    <AnswerCard title={title} summary={summary} workingLines={workingLines}>
      {fractionText !== null && <ExactValue fractionText={fractionText} />}
      <StatisticRow>
        <Statistic label="Decimal" text={decimalText} isMainAnswer={fractionText === null} />
        <Statistic label="Percentage" text={percentText} isMainAnswer={fractionText === null} />
      </StatisticRow>
    </AnswerCard>
  );
}
