import type { ReactElement } from 'react';
import { AnswerCard } from '../AnswerCard';
import { type ExpectedValueInput, solveExpectedValue } from '../modes/expectedValue';
import { PanelLayout, type PanelProps } from '../PanelLayout';
import { BalanceBeamCard } from '../pictures/BalanceBeamCard';
import { Statistic } from '../Statistic';
import { ExpectedValueForm } from './ExpectedValueForm';

export function ExpectedValuePanel({
  input,
  onChange,
}: PanelProps<ExpectedValueInput>): ReactElement {
  const { messages, result } = solveExpectedValue(input);
  return (
    <PanelLayout
      form={<ExpectedValueForm input={input} messages={messages} onChange={onChange} />}
      answer={
        result && (
          <AnswerCard
            title="Expected value"
            summary={`${result.meanText}, with a standard deviation of ${result.standardDeviationText}`}
            workingLines={result.workingLines}
          >
            <Statistic label="Mean" text={result.meanText} isMainAnswer />
            <Statistic
              label="Standard deviation"
              text={result.standardDeviationText}
              isMainAnswer
            />
          </AnswerCard>
        )
      }
      pictures={result && <BalanceBeamCard result={result} />}
    />
  );
}
