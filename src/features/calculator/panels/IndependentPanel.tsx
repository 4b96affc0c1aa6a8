import type { ReactElement } from 'react';
import { type IndependentInput, solveIndependent } from '../modes/independent';
import { FieldGrid, FieldHint, NumberField, PROBABILITY_HINT } from '../NumberField';
import { PanelLayout, type PanelProps } from '../PanelLayout';
import { UnitSquareCard } from '../pictures/UnitSquareCard';
import { ProbabilityAnswerCard } from '../ProbabilityAnswerCard';

export function IndependentPanel({ input, onChange }: PanelProps<IndependentInput>): ReactElement {
  const { messages, result } = solveIndependent(input);
  return (
    <PanelLayout
      form={
        <>
          <FieldGrid>
            <NumberField
              label="Chance of A"
              keypad="fraction"
              value={input.probabilityA}
              errorMessage={messages.probabilityA}
              onChangeText={probabilityA => onChange({ probabilityA })}
            />
            <NumberField
              label="Chance of B"
              keypad="fraction"
              value={input.probabilityB}
              errorMessage={messages.probabilityB}
              onChangeText={probabilityB => onChange({ probabilityB })}
            />
          </FieldGrid>
          <FieldHint
            text={`${PROBABILITY_HINT} A and B must be independent; if not, use Two events.`}
          />
        </>
      }
      answer={result && <ProbabilityAnswerCard answer={result.answer} />}
      pictures={result && <UnitSquareCard result={result} />}
    />
  );
}
