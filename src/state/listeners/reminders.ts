import { CLASS_QUIET_PERIOD_MS } from '../../domain/reminders/plan';
import { getPlanningContext } from '../actions/planningContext';
import { readNotificationPermission, requestNotificationPermission } from '../actions/reminders';
import type { RootState } from '../rootReducer';
import {
  selectActiveGoal,
  selectEnrollmentRecords,
  selectHiddenExerciseIds,
  selectLanguage,
  selectLogs,
  selectPreferences,
  selectReminder,
} from '../selectors/learner';
import { selectNotificationPermission } from '../selectors/notifications';
import {
  selectInForeground,
  selectIsClassPlaying,
  selectNow,
  selectTimeZone,
  selectToday,
} from '../selectors/deviceStatus';
import { syncResponseReceived } from '../slices/learners';
import type { AppThunk, StartListening } from '../types';
import { createBecomesTruePredicate, createChangePredicate } from './predicates';

const selectIsReminderEnabled = (state: RootState) => selectReminder(state)?.enabled ?? false;

/** Changes twice in each quiet period while a class plays, so that the period is renewed before it ends. */
const selectQuietPeriodIndex = (state: RootState) =>
  selectIsClassPlaying(state) && Math.floor((2 * selectNow(state)) / CLASS_QUIET_PERIOD_MS);

/** Reschedules the reminders whenever one of their inputs changes. Returns the unsubscribe function for the query cache. */
export function startReminderScheduler(startListening: StartListening): AppThunk<() => void> {
  return (dispatch, _, { serverData, scheduleReminders }) => {
    startListening({
      predicate: createChangePredicate(
        selectReminder,
        selectActiveGoal,
        selectEnrollmentRecords,
        selectLogs,
        selectPreferences,
        selectHiddenExerciseIds,
        selectLanguage,
        selectToday,
        selectTimeZone,
        selectInForeground,
        selectNotificationPermission,
        selectQuietPeriodIndex,
      ),
      effect: () => void scheduleReminders(),
    });

    startListening({
      predicate: createBecomesTruePredicate(selectInForeground),
      effect: () => dispatch(readNotificationPermission()),
    });
    // A reminder that was enabled on another device, or before a reinstall, bypasses the screen that requests this.
    startListening({
      predicate: (action, state, previousState) =>
        syncResponseReceived.match(action) && selectIsReminderEnabled(state) && !selectIsReminderEnabled(previousState),
      effect: () => dispatch(requestNotificationPermission()),
    });

    // The permission starts as null, so this first read also triggers the first scheduling.
    void dispatch(readNotificationPermission());

    // The catalogue and the entitlement change in the query cache, which dispatches no action.
    let previous = dispatch(getPlanningContext());
    return serverData.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const current = dispatch(getPlanningContext());
      if (current !== previous) void scheduleReminders();
      previous = current;
    });
  };
}
