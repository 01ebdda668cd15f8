import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/days';
import { getCurrentDayMinutes } from '../../domain/reminders/currentDay';
import { planReminders, type ReminderSettings } from '../../domain/reminders/plan';
import { usePlanningContext } from '../../hooks/classes/useClassPlan';
import { useCurrentGoal } from '../../hooks/goals/useGoals';
import { useFormats, useLanguage } from '../../i18n/I18nProvider';
import { joinFacts } from '../../i18n/joinFacts';
import { formatReminder } from '../../i18n/reminderText';
import { useAppSelector } from '../../state/hooks';
import { selectRestSec } from '../../state/selectors/classes';
import { selectNow, selectTimeZone, selectToday } from '../../state/selectors/deviceStatus';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

/** Indexed by the number of days from today. */
const RELATIVE_DAY_KEYS = ['reminders.today', 'reminders.tomorrow'] as const;

/** Previews the first notification that `reminder` would send, or explains why there is none. */
export function NextReminder({ reminder }: { reminder: ReminderSettings }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const language = useLanguage();
  const goal = useCurrentGoal();
  const context = usePlanningContext();
  const restSec = useAppSelector(selectRestSec);
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const { enrollments } = context;
  const [next] = useMemo(
    () => planReminders({ goal, enrollments, reminder, isClassPlaying: false, now, timeZone }),
    [goal, enrollments, reminder, now, timeZone],
  );

  if (goal.status !== 'active') return <Notice tone="muted" message={t('reminders.noGoal')} />;
  if (goal.isLocked)
    return <Notice tone="premium" message={t('reminders.locked', { day: goal.enrollment.currentDay })} />;
  if (!next) return null;

  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, next.date)];
  const minutes = getCurrentDayMinutes(goal, context, restSec);
  return (
    <ListGroup title={t('reminders.next')}>
      <ListRow
        icon="calendar-outline"
        title={joinFacts([
          relativeDayKey ? t(relativeDayKey) : formats.date(next.date, 'short'),
          formats.localTime(next.time),
        ])}
        subtitle={formatReminder(next, { goal, minutes, language }).body}
      />
    </ListGroup>
  );
}
