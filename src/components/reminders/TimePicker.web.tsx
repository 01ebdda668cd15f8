import { useTranslation } from 'react-i18next';
import { space } from '../../theme/tokens';
import { useInputElementStyle } from '../common/useInputElementStyle';
import type { TimePickerProps } from './timePickerProps';

/** The browser's time field. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const { t } = useTranslation();
  const style = useInputElementStyle('figure');
  return (
    <input
      type="time"
      aria-label={t('reminders.time')}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...style, alignSelf: 'center', margin: space.lg, paddingBlock: space.md, paddingInline: space.lg }}
    />
  );
}
