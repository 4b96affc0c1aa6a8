export interface SelectionOption<Value> {
  value: Value;
  label: string;
}

/** Props shared by the single-choice controls. */
export interface SelectionProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectionOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}
