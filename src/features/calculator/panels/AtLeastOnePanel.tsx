import type { ReactElement } from 'react';
import { type AtLeastOneInput, solveAtLeastOne } from '../modes/atLeastOne';
import { FieldHint, PROBABILITY_HINT } from '../NumberField';
import { PanelLayout, type PanelProps } from '../PanelLayout';
import { AtLeastOneChartCard } from '../pictures/AtLeastOneChartCard';
import { ProbabilityAnswerCard } from '../ProbabilityAnswerCard';
import { TrialFields } from './TrialFields';

export function AtLeastOnePanel({ input, onChange }: PanelProps<AtLeastOneInput>): ReactElement {
  const { messages, result } = solveAtLeastOne(input);
  return (
    <PanelLayout
      form={
        <>
          <TrialFields input={input} messages={messages} onChange={onChange} />
          <FieldHint text={PROBABILITY_HINT} />
        </>
      }
      answer={result && <ProbabilityAnswerCard answer={result.answer} />}
      pictures={result && <AtLeastOneChartCard result={result} />}
    />
  );
}
