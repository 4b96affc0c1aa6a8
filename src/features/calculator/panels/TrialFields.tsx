import type { ReactElement } from 'react';
import { FieldGrid, NumberField } from '../NumberField';
import type { PanelProps } from '../PanelLayout';

type TrialTexts = Record<'probability' | 'trialCount', string>;

interface TrialFieldsProps extends PanelProps<TrialTexts> {
  messages: Partial<TrialTexts>;
}

export function TrialFields({ input, messages, onChange }: TrialFieldsProps): ReactElement {
  return (
    <FieldGrid>
      <NumberField
        label="Chance each try (p)"
        keypad="fraction"
        value={input.probability}
        errorMessage={messages.probability}
        onChangeText={probability => onChange({ probability })}
      />
      <NumberField
        label="Number of tries (n)"
        keypad="integer"
        value={input.trialCount}
        errorMessage={messages.trialCount}
        onChangeText={trialCount => onChange({ trialCount })}
      />
    </FieldGrid>
  );
}
