import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { AnswerCard } from '../AnswerCard';
import { type CountingInput, type CountingResult, solveCounting } from '../modes/counting';
import { FieldGrid, FieldHint, NumberField } from '../NumberField';
import { PanelLayout, type PanelProps } from '../PanelLayout';
import { ChoicesCard } from '../pictures/ChoicesCard';
import { Statistic } from '../Statistic';

const OPERATION_OPTIONS = [
  { value: 'combinations', label: 'Combinations' },
  { value: 'permutations', label: 'Permutations' },
] as const;

const OPERATION_HINTS = {
  combinations: 'Order does not matter, as in picking a team.',
  permutations: 'Order matters, as in the places of a race.',
};

function CountAnswerCard({ result }: { result: CountingResult }): ReactElement {
  const { title, countText, scientificText, workingLines } = result;
  const isLong = scientificText !== null;
  // Grouping with spaces lets a long count wrap between groups.
  const digitText = isLong ? countText.replace(/,/g, ' ') : countText;
  return (
    <AnswerCard
      title={title}
      summary={isLong ? `about ${scientificText}` : countText}
      workingLines={workingLines}
    >
      <Statistic label="Exactly" text={digitText} isMainAnswer />
    </AnswerCard>
  );
}

export function CountingPanel({ input, onChange }: PanelProps<CountingInput>): ReactElement {
  const { messages, result } = solveCounting(input);
  return (
    <PanelLayout
      form={
        <>
          <SegmentedControl
            label="What to count"
            options={OPERATION_OPTIONS}
            selectedValue={input.operation}
            onSelect={operation => onChange({ operation })}
          />
          <FieldGrid>
            <NumberField
              label="Items in all (n)"
              keypad="integer"
              value={input.itemCount}
              errorMessage={messages.itemCount}
              onChangeText={itemCount => onChange({ itemCount })}
            />
            <NumberField
              label="Items picked (r)"
              keypad="integer"
              value={input.selectionCount}
              errorMessage={messages.selectionCount}
              onChangeText={selectionCount => onChange({ selectionCount })}
            />
          </FieldGrid>
          <FieldHint text={OPERATION_HINTS[input.operation]} />
        </>
      }
      answer={result && <CountAnswerCard result={result} />}
      pictures={
        result && <ChoicesCard result={result} isOrdered={input.operation === 'permutations'} />
      }
    />
  );
}
