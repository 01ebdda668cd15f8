import { getCurrentDayMinutes } from '../../domain/reminders/currentDay';
import { planReminders } from '../../domain/reminders/plan';
import { formatReminder } from '../../i18n/reminderText';
import type { ScheduledReminder } from '../../services/PushService';
import { selectRestSec } from '../selectors/classes';
import { selectIsClassPlaying } from '../selectors/deviceStatus';
import { selectCurrentGoal } from '../selectors/goals';
import { selectLanguage, selectReminder } from '../selectors/learner';
import { selectNotificationPermission } from '../selectors/notifications';
import type { AppThunk } from '../types';
import { getPlanningContext } from './planningContext';

/** Makes the device's schedule equal to `planReminders`, touching only the notifications that differ. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    if (!push) return;
    const scheduled = await push.listScheduled();
    const permission = selectNotificationPermission(getState());
    const expected = permission === 'denied' ? [] : dispatch(getExpectedReminders());

    // Cancelling comes first, so that the count never passes the system's limit.
    const obsolete = scheduled.filter(({ id }) => !expected.some((reminder) => reminder.id === id));
    await Promise.all(obsolete.map(({ id }) => push.cancel(id)));
    if (permission !== 'granted') return;

    const missing = expected.filter((reminder) => !scheduled.some((other) => isSameReminder(reminder, other)));
    for (const reminder of missing) await push.schedule(reminder);
  };
}

function getExpectedReminders(): AppThunk<ScheduledReminder[]> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const context = dispatch(getPlanningContext());
    const goal = selectCurrentGoal(state, context);
    if (goal.status !== 'active') return [];

    const minutes = getCurrentDayMinutes(goal, context, selectRestSec(state));
    const textInputs = { goal, minutes, language: selectLanguage(state) };
    const planned = planReminders({
      goal,
      enrollments: context.enrollments,
      reminder: selectReminder(state),
      isClassPlaying: selectIsClassPlaying(state),
      now: clock.now(),
      timeZone: clock.timeZone(),
    });
    return planned.map((reminder) => ({ id: reminder.id, at: reminder.at, ...formatReminder(reminder, textInputs) }));
  };
}

function isSameReminder(a: ScheduledReminder, b: ScheduledReminder): boolean {
  return a.id === b.id && a.at === b.at && a.title === b.title && a.body === b.body;
}
