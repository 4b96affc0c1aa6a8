import { COMPARISON_LABELS, COMPARISONS } from '../../../experiments/comparison';

export const COMPARISON_OPTIONS = COMPARISONS.map(value => ({
  value,
  label: COMPARISON_LABELS[value],
}));

export const REPLACEMENT_OPTIONS = [
  { value: false, label: 'Without replacement' },
  { value: true, label: 'With replacement' },
];
