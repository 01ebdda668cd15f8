import { getWallClock } from '../../domain/days';
import type { LocalDate } from '../../domain/values';

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  /** In a browser, `value` is empty while the field is incomplete, and a typed date can be out of range. */
  onChange: (value: string) => void;
}

const toUtcNoon = (date: LocalDate) => new Date(`${date}T12:00:00Z`);

/** The native pickers run in UTC, because Hermes' own time zone goes stale when a phone travels. */
export function getNativePickerProps({ value, minDate, maxDate, onChange }: DatePickerProps) {
  return {
    mode: 'date' as const,
    timeZoneName: 'UTC',
    value: toUtcNoon(value),
    minimumDate: toUtcNoon(minDate),
    maximumDate: toUtcNoon(maxDate),
    onValueChange: (_event: unknown, date: Date) => onChange(getWallClock(date.getTime(), 'UTC').date),
  };
}
