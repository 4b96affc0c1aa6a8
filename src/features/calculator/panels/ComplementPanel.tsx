import type { ReactElement } from 'react';
import { type ComplementInput, solveComplement } from '../modes/complement';
import { FieldHint, NumberField, PROBABILITY_HINT } from '../NumberField';
import { PanelLayout, type PanelProps } from '../PanelLayout';
import { ComplementBarCard } from '../pictures/ComplementBarCard';
import { ProbabilityAnswerCard } from '../ProbabilityAnswerCard';

export function ComplementPanel({ input, onChange }: PanelProps<ComplementInput>): ReactElement {
  const { messages, result } = solveComplement(input);
  return (
    <PanelLayout
      form={
        <>
          <NumberField
            label="Chance of A"
            keypad="fraction"
            value={input.probability}
            errorMessage={messages.probability}
            onChangeText={probability => onChange({ probability })}
          />
          <FieldHint text={PROBABILITY_HINT} />
        </>
      }
      answer={result && <ProbabilityAnswerCard answer={result.answer} />}
      pictures={result && <ComplementBarCard result={result} />}
    />
  );
}
