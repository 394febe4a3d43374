import type { ReactElement } from 'react';

interface SelectFieldProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const isValue = (text: string): text is Value => text in labelsByValue;
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => isValue(target.value) && onChange(target.value)}
      >
        {Object.entries<string>(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
