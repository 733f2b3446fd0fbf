import { Chip } from './Chip';
import { Rail } from './Rail';
import type { SingleChoiceProps } from './types';

export const ChipRow = <Value extends string | number | null>({
  label,
  options,
  value,
  isDisabled,
  onChange,
}: SingleChoiceProps<Value> & { isDisabled?: boolean }) => (
  <Rail role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        aria-label={option.accessibilityLabel}
        icon={option.icon}
        isSelected={option.value === value}
        isDisabled={isDisabled}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Rail>
);
