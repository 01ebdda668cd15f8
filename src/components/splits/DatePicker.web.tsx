import { useTheme } from '../../context/ThemeContext';
import { ListRow } from '../common/ListRow';
import { useInputElementStyle } from '../common/useInputElementStyle';
import type { DatePickerProps } from './datePickerProps';

/** A row with the browser's date field. */
export function DatePicker({ label, value, minDate, maxDate, onChange }: DatePickerProps) {
  const { space, size } = useTheme();
  const style = useInputElementStyle('strong');
  return (
    <ListRow
      icon="calendar-outline"
      title={label}
      badge={
        <input
          type="date"
          aria-label={label}
          value={value}
          min={minDate}
          max={maxDate}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...style, maxWidth: '100%', minHeight: size.touch, paddingInline: space.sm }}
        />
      }
    />
  );
}
