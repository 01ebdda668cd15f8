import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sumDurationSec } from '../../domain/catalogue/exercise';
import { addDays } from '../../domain/days';
import { getDaysInRange, getHistoryRange } from '../../domain/progress/trainingDays';
import { DAYS_PER_WEEK, getWeekDates, getWeekStart } from '../../domain/progress/weeks';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectTrainingDays } from '../../state/selectors/progress';
import { selectFirstWeekday, selectToday } from '../../state/selectors/deviceStatus';
import { space } from '../../theme/tokens';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { Column } from '../common/Stack';
import { PeriodPager } from './PeriodPager';
import { WeekChart } from './WeekChart';

export function WeeklyMinutesSection() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const firstWeekday = useAppSelector(selectFirstWeekday);
  const allDays = useAppSelector(selectTrainingDays);
  const [weekOffset, setWeekOffset] = useState(0);

  const { firstDate, lastDate } = getHistoryRange(allDays, today);
  const weekStart = addDays(getWeekStart(today, firstWeekday), weekOffset * DAYS_PER_WEEK);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  const days = getDaysInRange(allDays, weekStart, nextWeekStart);
  const bars = getWeekDates(weekStart, firstWeekday).map(
    (date) => days.find((day) => day.date === date) ?? { date, durationSec: 0 },
  );

  function getTitle() {
    if (weekOffset === 0) return t('progress.week.current');
    if (weekOffset === -1) return t('progress.week.last');
    return `${formats.date(weekStart, 'short')} – ${formats.date(addDays(nextWeekStart, -1), 'medium')}`;
  }

  return (
    <>
      <SectionHeader title={t('progress.week.title')} />
      <Card padded={false}>
        <Column gap="xs" style={styles.content}>
          <PeriodPager
            period="week"
            title={getTitle()}
            subtitle={days.length > 0 ? formats.duration(sumDurationSec(days)) : t('progress.noClasses')}
            hasPrevious={firstDate < weekStart}
            hasNext={lastDate >= nextWeekStart}
            onPage={(offset) => setWeekOffset(weekOffset + offset)}
          />
          <WeekChart bars={bars} today={today} />
        </Column>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.md, paddingBottom: space.lg, paddingHorizontal: space.xs },
});
