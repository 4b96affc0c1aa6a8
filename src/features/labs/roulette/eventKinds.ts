import { getEventPockets, type RouletteParams } from '../../../experiments/labs/roulette';
import type { PocketGroupName } from '../../../experiments/labs/rouletteWheel';
import type { SelectionOption } from '../../../ui/controls/selection';

const DEFAULT_SINGLE_POCKET = 17;

export type EventKind = 'single' | 'color' | 'parity' | 'range' | 'dozen' | 'column' | 'custom';

export const EVENT_KIND_OPTIONS: readonly SelectionOption<EventKind>[] = [
  { value: 'single', label: 'Single' },
  { value: 'color', label: 'Colour' },
  { value: 'parity', label: 'Odd/even' },
  { value: 'range', label: 'Range' },
  { value: 'dozen', label: 'Dozen' },
  { value: 'column', label: 'Column' },
  { value: 'custom', label: 'Custom' },
];

export const KIND_BY_EVENT: Record<RouletteParams['event'], EventKind> = {
  single: 'single',
  red: 'color',
  black: 'color',
  odd: 'parity',
  even: 'parity',
  low: 'range',
  high: 'range',
  dozen1: 'dozen',
  dozen2: 'dozen',
  dozen3: 'dozen',
  column1: 'column',
  column2: 'column',
  column3: 'column',
  custom: 'custom',
};

const GROUP_OPTIONS: readonly SelectionOption<PocketGroupName>[] = [
  { value: 'red', label: 'Red' },
  { value: 'black', label: 'Black' },
  { value: 'odd', label: 'Odd' },
  { value: 'even', label: 'Even' },
  { value: 'low', label: '1–18' },
  { value: 'high', label: '19–36' },
  { value: 'dozen1', label: '1–12' },
  { value: 'dozen2', label: '13–24' },
  { value: 'dozen3', label: '25–36' },
  { value: 'column1', label: '1, 4 … 34' },
  { value: 'column2', label: '2, 5 … 35' },
  { value: 'column3', label: '3, 6 … 36' },
];

/** Empty for the kinds whose pockets are picked one by one. */
export function getGroupOptions(kind: EventKind): SelectionOption<PocketGroupName>[] {
  return GROUP_OPTIONS.filter(option => KIND_BY_EVENT[option.value] === kind);
}

/** The event that `kind` opens with. A custom event starts from the pockets of `currentParams`. */
export function getInitialParams(kind: EventKind, currentParams: RouletteParams): RouletteParams {
  switch (kind) {
    case 'single':
      return { event: 'single', pockets: [DEFAULT_SINGLE_POCKET] };
    case 'custom':
      return { event: 'custom', pockets: [...getEventPockets(currentParams)] };
    default:
      return { event: getGroupOptions(kind)[0].value };
  }
}
