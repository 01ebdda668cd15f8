import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumDurationSec } from '../../domain/catalogue/exercise';
import { getMonthStart } from '../../domain/days';
import { getDaysInRange, getHistoryRange } from '../../domain/progress/trainingDays';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { joinFacts } from '../../i18n/joinFacts';
import { useAppSelector } from '../../state/hooks';
import { selectTrainingDays } from '../../state/selectors/progress';
import { selectToday } from '../../state/selectors/deviceStatus';
import { space } from '../../theme/tokens';
import { Card } from '../common/Card';
import { DayClasses } from './DayClasses';
import { MonthGrid } from './MonthGrid';
import { PeriodPager } from './PeriodPager';

export function CalendarCard() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const allDays = useAppSelector(selectTrainingDays);
  const [monthOffset, setMonthOffset] = useState(0);
  const [tappedDate, setTappedDate] = useState<LocalDate>();

  const { firstDate, lastDate } = getHistoryRange(allDays, today);
  const monthStart = getMonthStart(today, monthOffset);
  const nextMonthStart = getMonthStart(monthStart, 1);
  const days = getDaysInRange(allDays, monthStart, nextMonthStart);
  const classCount = days.flatMap((day) => day.logs).length;
  const totals = [t('progress.calendar.classes', { count: classCount }), formats.duration(sumDurationSec(days))];
  const selectedDate = tappedDate ?? (monthOffset === 0 ? today : days.at(-1)?.date);

  function changeMonth(offset: number) {
    setMonthOffset(monthOffset + offset);
    setTappedDate(undefined);
  }

  return (
    <Card padded={false}>
      <View style={styles.month}>
        <PeriodPager
          period="calendar"
          title={formats.month(monthStart)}
          subtitle={classCount > 0 ? joinFacts(totals) : t('progress.noClasses')}
          hasPrevious={firstDate < monthStart}
          hasNext={lastDate >= nextMonthStart}
          onPage={changeMonth}
        />
        <MonthGrid
          monthStart={monthStart}
          days={days}
          today={today}
          selectedDate={selectedDate}
          onSelect={setTappedDate}
        />
      </View>
      {selectedDate && (
        <DayClasses
          key={selectedDate}
          date={selectedDate}
          isToday={selectedDate === today}
          logs={days.find((day) => day.date === selectedDate)?.logs ?? []}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ month: { paddingVertical: space.md, paddingHorizontal: space.xs } });
