import { type ReactElement, useState } from 'react';
import type { BallBagParams } from '../../../../experiments/labs/ballBag';
import { capitalizeText } from '../../../../experiments/wording';
import { ChipGroup } from '../../../../ui/controls/ChipGroup';
import { SegmentedControl } from '../../../../ui/controls/SegmentedControl';
import { Card } from '../../../../ui/layout/Card';
import { ObjectPanel } from '../../ObjectPanel';
import { COMPARISON_OPTIONS, REPLACEMENT_OPTIONS } from '../choiceOptions';
import { CountField } from '../CountField';
import { EventField } from '../EventField';
import { SetupForm } from '../SetupForm';
import { BagDiagram } from './BagDiagram';
import { type BallBagDraft, createBallBagDraft, validateBallBagDraft } from './ballBagDraft';
import { BallGroupFields } from './BallGroupFields';

const EVENT_TYPE_OPTIONS = [
  { value: 'count', label: 'Count a colour' },
  { value: 'sameColor', label: 'All the same colour' },
] as const;

export function BallBagSetup({ initialParams }: { initialParams: BallBagParams }): ReactElement {
  const [draft, setDraft] = useState(() => createBallBagDraft(initialParams));
  const { lab, errors, balls, maxDrawCount, maxTargetCount } = validateBallBagDraft(draft);

  function updateDraft(changes: Partial<BallBagDraft>): void {
    setDraft({ ...draft, ...changes });
  }

  return (
    <SetupForm lab={lab}>
      <Card>
        <ObjectPanel labType="ballBag">
          <BagDiagram balls={balls} />
        </ObjectPanel>
        <BallGroupFields
          groups={draft.groups}
          errors={errors}
          onChange={groups => updateDraft({ groups })}
        />
      </Card>
      <Card>
        <CountField
          label="Balls drawn"
          text={draft.drawCountText}
          onChangeText={drawCountText => updateDraft({ drawCountText })}
          minValue={1}
          maxValue={maxDrawCount}
          // An empty bag has its own message.
          errorMessage={errors.balls === undefined ? errors.drawCount : undefined}
        />
        <SegmentedControl
          label="Replacement"
          options={REPLACEMENT_OPTIONS}
          selectedValue={draft.withReplacement}
          onSelect={withReplacement => updateDraft({ withReplacement })}
        />
        <EventField lab={lab} errorMessage={errors.event ?? errors['event.count']}>
          <SegmentedControl
            label="Kind of event"
            options={EVENT_TYPE_OPTIONS}
            selectedValue={draft.eventType}
            onSelect={eventType => updateDraft({ eventType })}
          />
          {draft.eventType === 'count' && (
            <>
              <ChipGroup
                label="Colour that counts"
                columnCount={Math.min(3, draft.groups.length)}
                options={draft.groups.map(({ color }) => ({
                  value: color,
                  label: capitalizeText(color),
                }))}
                selectedValue={draft.targetColor}
                onSelect={targetColor => updateDraft({ targetColor })}
              />
              <CountField
                label="How many"
                text={draft.targetCountText}
                onChangeText={targetCountText => updateDraft({ targetCountText })}
                minValue={0}
                maxValue={maxTargetCount}
              />
              <SegmentedControl
                label="Comparison"
                options={COMPARISON_OPTIONS}
                selectedValue={draft.comparison}
                onSelect={comparison => updateDraft({ comparison })}
              />
            </>
          )}
        </EventField>
      </Card>
    </SetupForm>
  );
}
