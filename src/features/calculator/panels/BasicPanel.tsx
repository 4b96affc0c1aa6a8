import type { ReactElement } from 'react';
import { type BasicInput, solveBasic } from '../modes/basic';
import { FieldGrid, FieldHint, NumberField } from '../NumberField';
import { PanelLayout, type PanelProps } from '../PanelLayout';
import { OutcomeDotsCard } from '../pictures/OutcomeDotsCard';
import { ProbabilityAnswerCard } from '../ProbabilityAnswerCard';

export function BasicPanel({ input, onChange }: PanelProps<BasicInput>): ReactElement {
  const { messages, result } = solveBasic(input);
  return (
    <PanelLayout
      form={
        <>
          <FieldGrid>
            <NumberField
              label="Favourable"
              keypad="integer"
              value={input.favourable}
              errorMessage={messages.favourable}
              onChangeText={favourable => onChange({ favourable })}
            />
            <NumberField
              label="Total outcomes"
              keypad="integer"
              value={input.total}
              errorMessage={messages.total}
              onChangeText={total => onChange({ total })}
            />
          </FieldGrid>
          <FieldHint text="For outcomes that are all equally likely." />
        </>
      }
      answer={result && <ProbabilityAnswerCard answer={result.answer} />}
      pictures={result && <OutcomeDotsCard result={result} />}
    />
  );
}
