import { type ReactElement, useState } from 'react';
import type { RouletteParams } from '../../../experiments/labs/roulette';
import { ChipGroup } from '../../../ui/controls/ChipGroup';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { announceMessage } from '../../../ui/feedback/useAnnouncement';
import { Card } from '../../../ui/layout/Card';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { AppText } from '../../../ui/text/AppText';
import { CustomPocketsField } from './CustomPocketsField';
import { describeEvent } from './describeEvent';
import {
  EVENT_KIND_OPTIONS,
  type EventKind,
  getGroupOptions,
  getInitialParams,
  KIND_BY_EVENT,
} from './eventKinds';
import { PocketGrid } from './PocketGrid';

interface EventPickerProps {
  params: RouletteParams;
  onChange: (params: RouletteParams) => void;
}

export function EventPicker({ params, onChange }: EventPickerProps): ReactElement {
  // Each kind keeps its last event, so that a look at another kind loses no custom pockets.
  const [paramsByKind, setParamsByKind] = useState<Partial<Record<EventKind, RouletteParams>>>({});
  const { isTablet } = useWindowClass();
  const kind = KIND_BY_EVENT[params.event];

  function changeEvent(nextParams: RouletteParams): void {
    const { label, probabilityText } = describeEvent(nextParams);
    announceMessage(`${label}: ${probabilityText}`);
    onChange(nextParams);
  }

  function selectKind(nextKind: EventKind): void {
    const nextParamsByKind = { ...paramsByKind, [kind]: params };
    setParamsByKind(nextParamsByKind);
    changeEvent(nextParamsByKind[nextKind] ?? getInitialParams(nextKind, params));
  }

  return (
    <Card
      title="Event"
      titleAccessory={
        <AppText preset="label" color="primary">
          {describeEvent(params).probabilityText}
        </AppText>
      }
    >
      <ChipGroup
        label="Event type"
        options={EVENT_KIND_OPTIONS}
        selectedValue={kind}
        onSelect={selectKind}
        columnCount={isTablet ? 4 : undefined}
      />
      <EventChoice params={params} onChange={changeEvent} />
    </Card>
  );
}

/** Chooses among the events of the current kind. */
function EventChoice({ params, onChange }: EventPickerProps): ReactElement {
  if (params.event === 'single') {
    return (
      <PocketGrid
        selectedPockets={params.pockets}
        allowsMultiple={false}
        onPress={pocket => onChange({ event: 'single', pockets: [pocket] })}
      />
    );
  }
  if (params.event === 'custom') {
    return (
      <CustomPocketsField
        pockets={params.pockets}
        onChange={pockets => onChange({ event: 'custom', pockets })}
      />
    );
  }
  return (
    <SegmentedControl
      label="Event"
      options={getGroupOptions(KIND_BY_EVENT[params.event])}
      selectedValue={params.event}
      onSelect={event => onChange({ event })}
    />
  );
}
