import type { CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../context/ThemeContext';
import { typography } from '../../theme/tokens';
import type { TimePickerProps } from './timePickerProps';

/** The browser's time field. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme, space, radius } = useTheme();
  const style: CSSProperties = {
    alignSelf: 'center',
    margin: space.lg,
    paddingBlock: space.md,
    paddingInline: space.lg,
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.md,
    outlineColor: colors.accent,
    backgroundColor: colors.card,
    color: colors.accent,
    colorScheme: scheme,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
  };
  return (
    <input
      type="time"
      aria-label={t('reminders.time')}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
