import { type ReactElement, useState } from 'react';
import {
  CARD_PATTERN_LABELS,
  CARD_PATTERNS,
  PATTERN_DRAW_COUNT,
} from '../../../../experiments/labs/cardPatterns';
import {
  type CardsParams,
  DEFAULT_CARDS_PARAMS,
  MAX_CARD_DRAW_COUNT,
} from '../../../../experiments/labs/cards';
import { ChipGroup } from '../../../../ui/controls/ChipGroup';
import { FieldRow } from '../../../../ui/controls/FieldRow';
import { SegmentedControl } from '../../../../ui/controls/SegmentedControl';
import { Stepper } from '../../../../ui/controls/Stepper';
import { Card } from '../../../../ui/layout/Card';
import { ObjectPanel } from '../../ObjectPanel';
import { COMPARISON_OPTIONS, REPLACEMENT_OPTIONS } from '../choiceOptions';
import { EventField } from '../EventField';
import { SetupForm } from '../SetupForm';
import { validateSetup } from '../validateSetup';
import { CardTargetPicker } from './CardTargetPicker';
import { DeckDiagram } from './DeckDiagram';
import { PatternExample } from './PatternExample';

const EVENT_TYPE_OPTIONS = [
  { value: 'count', label: 'Count cards' },
  { value: 'pattern', label: 'Five-card pattern' },
] as const;

const DEFAULT_PATTERN_PARAMS: CardsParams = {
  drawCount: PATTERN_DRAW_COUNT,
  withReplacement: false,
  event: { type: 'pattern', pattern: 'onePair' },
};

const PATTERN_OPTIONS = CARD_PATTERNS.map(value => ({ value, label: CARD_PATTERN_LABELS[value] }));

export function CardsSetup({ initialParams }: { initialParams: CardsParams }): ReactElement {
  const [params, setParams] = useState(initialParams);
  const { lab, errors } = validateSetup({ labType: 'cards', params });
  const { event } = params;

  function updateParams(changes: Partial<CardsParams>): void {
    setParams({ ...params, ...changes });
  }

  function selectEventType(type: CardsParams['event']['type']): void {
    if (type !== event.type) {
      updateParams(
        type === 'pattern' ? DEFAULT_PATTERN_PARAMS : { event: DEFAULT_CARDS_PARAMS.event },
      );
    }
  }

  return (
    <SetupForm lab={lab}>
      <Card>
        <ObjectPanel labType="cards">
          {event.type === 'count' ? (
            <DeckDiagram target={event.target} />
          ) : (
            <PatternExample pattern={event.pattern} />
          )}
        </ObjectPanel>
        <FieldRow label="Cards drawn">
          <Stepper
            label="Cards drawn"
            value={params.drawCount}
            minValue={1}
            maxValue={MAX_CARD_DRAW_COUNT}
            onChange={drawCount => updateParams({ drawCount })}
          />
        </FieldRow>
        <SegmentedControl
          label="Replacement"
          options={REPLACEMENT_OPTIONS}
          selectedValue={params.withReplacement}
          onSelect={withReplacement => updateParams({ withReplacement })}
        />
      </Card>
      <Card>
        <EventField lab={lab} errorMessage={errors.event}>
          <SegmentedControl
            label="Kind of event"
            options={EVENT_TYPE_OPTIONS}
            selectedValue={event.type}
            onSelect={selectEventType}
          />
          {event.type === 'pattern' ? (
            <ChipGroup
              label="Pattern"
              columnCount={2}
              options={PATTERN_OPTIONS}
              selectedValue={event.pattern}
              onSelect={pattern => updateParams({ event: { ...event, pattern } })}
            />
          ) : (
            <>
              <CardTargetPicker
                target={event.target}
                onSelect={target => updateParams({ event: { ...event, target } })}
              />
              <FieldRow label="How many">
                <Stepper
                  label="How many"
                  value={event.count}
                  minValue={0}
                  maxValue={params.drawCount}
                  onChange={count => updateParams({ event: { ...event, count } })}
                />
              </FieldRow>
              <SegmentedControl
                label="Comparison"
                options={COMPARISON_OPTIONS}
                selectedValue={event.comparison}
                onSelect={comparison => updateParams({ event: { ...event, comparison } })}
              />
            </>
          )}
        </EventField>
      </Card>
    </SetupForm>
  );
}
