import type { ComponentProps } from 'react';
import type { Names } from '../../src/domain/admin/valueNames';

interface SelectProps extends Omit<ComponentProps<'select'>, 'value' | 'onChange'> {
  options: Names;
  /** The label of the null option, if there is one. */
  nullLabel?: string;
  value: string | null;
  onChange: (value: string | null) => void;
}

export function Select({ options, nullLabel, value, onChange, ...rest }: SelectProps) {
  return (
    <select {...rest} value={value ?? ''} onChange={({ target }) => onChange(target.value || null)}>
      {nullLabel && <option value="">{nullLabel}</option>}
      {Object.entries(options).map(([option, name]) => (
        <option key={option} value={option}>
          {name}
        </option>
      ))}
    </select>
  );
}
