import { useRunCommand } from './Group';

interface ActionProps {
  label: string;
  onRun(): unknown;
}

export const Action = ({ label, onRun }: ActionProps) => {
  const runCommand = useRunCommand();
  return (
    <button type="button" onClick={() => runCommand({ label, run: onRun })}>
      {label}
    </button>
  );
};

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): unknown;
}

export const Toggle = ({ label, value, onChange }: InputProps<boolean>) => {
  const runCommand = useRunCommand();
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={() => runCommand({ label, run: () => onChange(!value) })}
      />
    </label>
  );
};

interface ChoiceProps<Value> extends InputProps<Value> {
  options: readonly (readonly [value: Value, label: string])[];
}

export const Choice = <Value,>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) => {
  const runCommand = useRunCommand();

  const selectOption = (index: number) => {
    const option = options[index];
    if (option) {
      runCommand({ label, run: () => onChange(option[0]) });
    }
  };

  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={event => selectOption(event.target.selectedIndex)}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
};
