import { getWallClock } from '../../domain/days';

export interface TimePickerProps {
  /** HH:mm. */
  value: string;
  /** In a browser, `value` is empty while the field is incomplete. */
  onChange: (value: string) => void;
}

/** The native pickers run in UTC, which has no DST gaps. Hermes' own time zone also goes stale when a phone travels. */
export function getNativePickerProps({ value, onChange }: TimePickerProps) {
  return {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(getWallClock(date.getTime(), 'UTC').time),
  };
}
