import type { ReactElement } from 'react';

interface Props {
  label: string;
  options: readonly string[];
  initial: string;
  onChange: (value: string) => void;
}

export function Select({
  label,
  options,
  initial,
  onChange,
}: Props): ReactElement {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        defaultValue={initial}
        onChange={({ target }) => onChange(target.value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
