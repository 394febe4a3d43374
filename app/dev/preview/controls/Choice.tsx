import type { ReactElement } from 'react';

interface ChoiceProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
