import { useTranslation } from 'react-i18next';
import { getWeekDates, getWeekday } from '../../domain/progress/weeks';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectFirstWeekday, selectToday } from '../../state/selectors/deviceStatus';
import { MultiChoiceChips } from '../common/Chips';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { Titled } from '../common/Titled';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  /** The number of classes a week that the course advises. */
  advisedCount: number;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, advisedCount, onChange }: WeekdayPickerProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const weekDates = getWeekDates(useAppSelector(selectToday), useAppSelector(selectFirstWeekday));
  return (
    <Titled title={t('reminders.weekdays.title')}>
      <MultiChoiceChips
        label={t('reminders.weekdays.title')}
        options={weekDates.map((date) => ({ value: getWeekday(date), label: formats.date(date, 'weekday') }))}
        values={weekdays}
        onChange={(values) => onChange(values.sort((a, b) => a - b))}
      />
      {weekdays.length === 0 ? (
        <Notice tone="danger" message={t('reminders.weekdays.required')} />
      ) : (
        <Text preset="caption" color="muted">
          {t('reminders.weekdays.advice', { count: advisedCount })}
        </Text>
      )}
    </Titled>
  );
}
