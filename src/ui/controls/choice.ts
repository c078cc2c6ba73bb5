import type { MenuItem } from '../system-controls/system-controls';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of a few options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function getSelectedLabel<Value>({ options, value }: ChoiceProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

export function toMenuItems<Value>({ options, value, onChange }: ChoiceProps<Value>): MenuItem[] {
  return options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onSelect: () => onChange(option.value),
  }));
}
