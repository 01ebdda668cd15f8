import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import type { TrainingDay } from '../../domain/progress/trainingDays';
import { getWeekDates } from '../../domain/progress/weeks';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectFirstWeekday } from '../../state/selectors/deviceStatus';
import { space } from '../../theme/tokens';
import { Text } from '../common/Text';
import { CalendarDay, MAX_WEEKDAY_FONT_SCALE } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthGridProps {
  monthStart: LocalDate;
  /** The training days of this month. */
  days: readonly TrainingDay[];
  today: LocalDate;
  selectedDate: LocalDate | undefined;
  onSelect: (date: LocalDate) => void;
}

// `Calendar` passes only its own props to `dayComponent`, so the grid's props reach each cell through a context.
const MonthGridContext = createContext<MonthGridProps | null>(null);

/**
 * The library lays out the weeks. Its header and day cell are replaced, because they take their words from a global
 * locale table and "today" from the JavaScript engine's time zone.
 */
export function MonthGrid(props: MonthGridProps) {
  const formats = useFormats();
  const firstWeekday = useAppSelector(selectFirstWeekday);
  const { monthStart } = props;
  return (
    <View role="radiogroup" aria-label={formats.date(monthStart, 'month')}>
      <View aria-hidden style={styles.weekdays}>
        {getWeekDates(monthStart, firstWeekday).map((date) => (
          <Text
            key={date}
            preset="small"
            color="muted"
            centered
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            style={styles.weekday}
          >
            {formats.date(date, 'weekday')}
          </Text>
        ))}
      </View>
      <MonthGridContext value={props}>
        {/* `current` is read only on mount. */}
        <Calendar
          key={monthStart}
          current={monthStart}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </MonthGridContext>
    </View>
  );
}

function EmptyHeader() {
  return null;
}

function DayCell({ date }: { date?: DateData }) {
  const grid = use(MonthGridContext);
  if (!grid || !date) return null;
  return (
    <CalendarDay
      date={date.dateString}
      dayOfMonth={date.day}
      trainingDay={grid.days.find((day) => day.date === date.dateString)}
      today={grid.today}
      isSelected={date.dateString === grid.selectedDate}
      onSelect={grid.onSelect}
    />
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingTop: space.md, paddingBottom: space.xs },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
