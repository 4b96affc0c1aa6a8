import { range } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { matchesComparison } from '../../../experiments/comparison';
import { MAX_DICE_SUM, MIN_DICE_SUM, type TwoDiceParams } from '../../../experiments/labs/twoDice';
import { formatList } from '../../../experiments/wording';
import { FieldRow } from '../../../ui/controls/FieldRow';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Stepper } from '../../../ui/controls/Stepper';
import { TwoDiceGrid } from '../../../ui/diagrams/TwoDiceGrid';
import { Card } from '../../../ui/layout/Card';
import { COMPARISON_OPTIONS } from './choiceOptions';
import { EventField } from './EventField';
import { SetupForm } from './SetupForm';
import { validateSetup } from './validateSetup';

export function TwoDiceSetup({ initialParams }: { initialParams: TwoDiceParams }): ReactElement {
  const [comparison, setComparison] = useState(initialParams.comparison);
  const [targetSum, setTargetSum] = useState(initialParams.sum);
  const { lab } = validateSetup({ labType: 'twoDice', params: { comparison, sum: targetSum } });
  const eventSums = range(MIN_DICE_SUM, MAX_DICE_SUM + 1).filter(sum =>
    matchesComparison(sum, comparison, targetSum),
  );

  return (
    <SetupForm lab={lab}>
      <Card>
        <TwoDiceGrid
          description={`The 36 outcomes of two dice. Those with a sum of ${formatList(eventSums, 'or')} are marked.`}
          highlightedSums={eventSums}
          onSelectSum={setTargetSum}
        />
        <SegmentedControl
          label="Comparison"
          options={COMPARISON_OPTIONS}
          selectedValue={comparison}
          onSelect={setComparison}
        />
        <FieldRow label="Target sum">
          <Stepper
            label="Target sum"
            value={targetSum}
            minValue={MIN_DICE_SUM}
            maxValue={MAX_DICE_SUM}
            onChange={setTargetSum}
          />
        </FieldRow>
        <EventField lab={lab} />
      </Card>
    </SetupForm>
  );
}
