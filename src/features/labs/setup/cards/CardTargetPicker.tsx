import type { ReactElement } from 'react';
import {
  CARD_COLORS,
  CARD_RANKS,
  CARD_SUITS,
  type CardTarget,
  getCardTargetNoun,
} from '../../../../experiments/labs/deck';
import { capitalizeText } from '../../../../experiments/wording';
import { ChipGroup } from '../../../../ui/controls/ChipGroup';
import { SegmentedControl } from '../../../../ui/controls/SegmentedControl';
import type { SelectionOption } from '../../../../ui/controls/selection';
import { AppText } from '../../../../ui/text/AppText';

const GROUP_OPTIONS: readonly SelectionOption<readonly CardTarget[]>[] = [
  { label: 'Suit', value: CARD_SUITS },
  { label: 'Colour', value: CARD_COLORS },
  { label: 'Rank', value: CARD_RANKS },
  { label: 'Face cards', value: ['face'] },
];

interface CardTargetPickerProps {
  target: CardTarget;
  onSelect: (target: CardTarget) => void;
}

export function CardTargetPicker({ target, onSelect }: CardTargetPickerProps): ReactElement {
  const groupTargets = GROUP_OPTIONS.find(({ value }) => value.includes(target))?.value ?? [];
  return (
    <>
      <AppText preset="bodyStrong">Which cards</AppText>
      <SegmentedControl
        label="Kind of card"
        options={GROUP_OPTIONS}
        selectedValue={groupTargets}
        onSelect={targets => onSelect(targets.includes(target) ? target : targets[0])}
      />
      {groupTargets.length > 1 && (
        <ChipGroup
          label="Cards that count"
          columnCount={groupTargets === CARD_RANKS ? 4 : 2}
          options={groupTargets.map(value => ({
            value,
            label: capitalizeText(getCardTargetNoun(value).plural),
          }))}
          selectedValue={target}
          onSelect={onSelect}
        />
      )}
    </>
  );
}
