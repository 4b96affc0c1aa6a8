import type { ReactElement } from 'react';
import { FieldError } from '../../../ui/controls/FieldError';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import type { TwoEventsInput } from '../modes/twoEvents';
import { FieldGrid, FieldHint, NumberField, PROBABILITY_HINT } from '../NumberField';
import type { PanelProps } from '../PanelLayout';

const SOURCE_OPTIONS = [
  { value: 'counts', label: 'Counts' },
  { value: 'intersection', label: 'Probabilities' },
  { value: 'conditionals', label: 'Conditionals' },
] as const;

interface TwoEventsFormProps extends PanelProps<TwoEventsInput> {
  messages: Partial<Record<keyof TwoEventsInput | 'total', string>>;
}

export function TwoEventsForm({ input, messages, onChange }: TwoEventsFormProps): ReactElement {
  function renderField(
    field: Exclude<keyof TwoEventsInput, 'source'>,
    label: string,
  ): ReactElement {
    return (
      <NumberField
        label={label}
        keypad={input.source === 'counts' ? 'integer' : 'fraction'}
        value={input[field]}
        errorMessage={messages[field]}
        onChangeText={text => onChange({ [field]: text })}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label="What you know"
        options={SOURCE_OPTIONS}
        selectedValue={input.source}
        onSelect={source => onChange({ source })}
      />
      {input.source === 'counts' && (
        <FieldGrid>
          {renderField('both', 'Both A and B')}
          {renderField('onlyA', 'A but not B')}
          {renderField('onlyB', 'B but not A')}
          {renderField('neither', 'Neither A nor B')}
        </FieldGrid>
      )}
      {input.source === 'intersection' && (
        <>
          <FieldGrid>
            {renderField('probabilityA', 'P(A)')}
            {renderField('probabilityB', 'P(B)')}
          </FieldGrid>
          {renderField('probabilityBoth', 'P(A and B)')}
        </>
      )}
      {input.source === 'conditionals' && (
        <>
          {renderField('probabilityA', 'P(A)')}
          <FieldGrid>
            {renderField('probabilityBGivenA', 'P(B given A)')}
            {renderField('probabilityBGivenNotA', 'P(B given not A)')}
          </FieldGrid>
        </>
      )}
      <FieldError message={messages.total} />
      <FieldHint
        text={
          input.source === 'counts'
            ? 'Copy a 2×2 table: A is its first row, B its first column.'
            : PROBABILITY_HINT
        }
      />
    </>
  );
}
