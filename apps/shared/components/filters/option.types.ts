export interface Option<Value> {
  /** Unique among the options of one control. */
  label: string;
  /** Undefined for the option that clears the selection. */
  value?: Value;
  description?: string;
  /** Other words that find this option in a searchable sheet. */
  aliases?: readonly string[];
}

export interface SelectionProps<Value> {
  selected: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}
