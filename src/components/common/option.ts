export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface SingleChoiceProps<Value> {
  /** Names the group for the screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
