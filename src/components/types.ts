import type { IconComponent } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
  /** The accessible name, when `label` alone is unclear. */
  accessibilityLabel?: string;
}

export interface SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export interface Action {
  label: string;
  onPress(): void;
  isLoading?: boolean;
}
